import Feather from '@expo/vector-icons/Feather';
import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, type Tone } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { resolveTextColor, type TextColor } from './Text';

type BrandIconName = 'logo-discord' | 'logo-google' | 'logo-microsoft';
export type IconName = keyof typeof Feather.glyphMap | BrandIconName;

function isBrandIcon(name: IconName): name is BrandIconName {
  return name.startsWith('logo-');
}

interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColor;
}

/** Decorative: the adjacent text or the enclosing control carries the accessible name. */
export function Icon({ name, size = 20, color = 'default' }: IconProps) {
  const glyphProps = { size, color: resolveTextColor(useTheme(), color), 'aria-hidden': true };
  return isBrandIcon(name) ? (
    <Ionicons name={name} {...glyphProps} />
  ) : (
    <Feather name={name} {...glyphProps} />
  );
}

interface IconCircleProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ name, tone = 'primary', size = sizes.iconCircle }: IconCircleProps) {
  const { tones } = useTheme();
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: tones[tone].tint }]}>
      <Icon name={name} color={tone} size={Math.round(size * 0.46)} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
