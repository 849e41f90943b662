import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { avatarColors, radii, sizes, type ToneColors } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { getApiUrl } from '@/lib/api/client';
import { formatList } from '@/lib/format';

import { Text } from './Text';

interface AvatarPerson {
  id: string;
  /** Selects the tint in preference to `id`, so that a member has the same one everywhere. */
  userId?: string | null;
  name: string;
  photoPath?: string | null;
}

const RING_WIDTH = 2;

/** The tint for the person's id, or the next one if `takenColors` includes it. */
function selectAvatarColors(person: AvatarPerson, takenColors: ToneColors[] = []): ToneColors {
  const id = person.userId ?? person.id;
  const checksum = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const index = checksum % avatarColors.length;
  const candidates = [...avatarColors.slice(index), ...avatarColors];
  return candidates.find((colors) => !takenColors.includes(colors)) ?? avatarColors[0];
}

/** The first letter of `name`, or "#" for a name without one, such as a phone number. */
function getInitial(name: string): string {
  return name.match(/\p{L}/u)?.[0].toUpperCase() ?? '#';
}

interface CircleProps {
  text: string;
  colors: ToneColors;
  size: number;
  photoPath?: string | null;
}

function Circle({ text, colors, size, photoPath }: CircleProps) {
  const fontSize = Math.round(size * (text.length > 2 ? 0.36 : 0.42));
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: colors.tint }]}
    >
      <Text
        variant="heading"
        allowFontScaling={false}
        style={{ color: colors.text, fontSize, lineHeight: fontSize * 1.3 }}
      >
        {text}
      </Text>
      {photoPath ? (
        <Image
          source={getApiUrl(photoPath)}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

export function Avatar(props: AvatarPerson & { size?: number }) {
  const { name, photoPath, size = sizes.iconCircle } = props;
  return (
    <Circle text={getInitial(name)} colors={selectAvatarColors(props)} {...{ size, photoPath }} />
  );
}

interface AvatarStackProps {
  people: AvatarPerson[];
  /** The size of the whole group, if `people` is only its start. */
  totalCount?: number;
  size?: number;
  /** The number of circles, including the "+n" circle. */
  maxCount?: number;
  /** The color behind the stack. Defaults to the card color. */
  ringColor?: string;
}

export function AvatarStack(props: AvatarStackProps) {
  const { people, totalCount = people.length, size = 30, maxCount = 4, ringColor } = props;
  const { colors, tones } = useTheme();
  const visiblePeople = totalCount > maxCount ? people.slice(0, maxCount - 1) : people;
  const hiddenCount = totalCount - visiblePeople.length;
  const overlap = Math.round(size * 0.25);
  const ringStyle = [
    styles.ring,
    { backgroundColor: ringColor ?? colors.card, marginLeft: -overlap },
  ];
  const distinctColors: ToneColors[] = [];
  const circles = visiblePeople.map((person) => {
    const circleColors = selectAvatarColors(person, distinctColors);
    distinctColors.push(circleColors);
    return (
      <View key={person.id} style={ringStyle}>
        <Circle
          text={getInitial(person.name)}
          colors={circleColors}
          size={size}
          photoPath={person.photoPath}
        />
      </View>
    );
  });
  if (people.length === 0) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={formatList(people.map((person) => person.name))}
      style={[styles.stack, { paddingLeft: overlap }]}
    >
      {circles}
      {hiddenCount > 0 && (
        <View style={ringStyle}>
          <Circle text={`+${hiddenCount}`} colors={tones.neutral} size={size} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  stack: { flexDirection: 'row' },
  ring: { padding: RING_WIDTH, borderRadius: radii.pill },
});
