import { LinearGradient } from 'expo-linear-gradient';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { radii, shadows, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { playSelectionHaptic } from '@/lib/haptics';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  onPress?: () => void;
  /** Draws the blue outline. */
  isHighlighted?: boolean;
  /** The status stripe on the leading edge. */
  stripe?: 'primary' | 'warning' | 'success' | 'error' | 'neutral';
}

export function Card({ onPress, isHighlighted, stripe, style, children, ...props }: CardProps) {
  const { colors, tones } = useTheme();
  const stripeColors = {
    primary: colors.primary,
    warning: colors.warningStripe,
    success: colors.successStripe,
    error: tones.error.text,
    neutral: colors.border,
  };
  const Container = onPress ? Touchable : View;
  return (
    <Container
      {...(onPress && { onPress })}
      style={[
        styles.card,
        { backgroundColor: colors.card },
        isHighlighted && { boxShadow: `0 0 0 2px ${colors.primary}` },
        style,
      ]}
      {...props}
    >
      {stripe && <View style={[styles.stripe, { backgroundColor: stripeColors[stripe] }]} />}
      {children}
    </Container>
  );
}

export function Divider() {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.subtle }]} />;
}

/** A card with a divider between its direct children. */
export function RowGroup({ children, style, ...props }: ViewProps) {
  return (
    <Card style={[styles.group, style]} {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

interface SelectableCardProps {
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
  role?: 'checkbox' | 'radio';
  /** Replaces the selection indicator. */
  trailing?: ReactNode;
  'aria-label'?: string;
}

export function SelectableCard({
  isSelected,
  onPress,
  children,
  role = 'checkbox',
  trailing,
  ...props
}: SelectableCardProps) {
  const { tones } = useTheme();
  return (
    <Card
      role={role}
      aria-checked={isSelected}
      isHighlighted={isSelected}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={[styles.selectable, isSelected && { backgroundColor: tones.primary.tint }]}
      {...props}
    >
      <View style={styles.selectableContent}>{children}</View>
      {trailing ?? <SelectionIndicator isSelected={isSelected} />}
    </Card>
  );
}

export function SelectionIndicator({ isSelected }: { isSelected: boolean }) {
  const { colors } = useTheme();
  const colorStyle = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.textMuted };
  return (
    <View style={[styles.indicator, colorStyle]}>
      {isSelected && <Icon name="check" size={16} color="onPrimary" />}
    </View>
  );
}

interface HeroCardProps {
  children: ReactNode;
  onPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

/** The gradient card. Its text takes `color="onPrimary"`. */
export function HeroCard({ children, style, ...props }: HeroCardProps) {
  const { colors } = useTheme();
  const decorationColor = { backgroundColor: colors.heroDecoration };
  return (
    <Card style={[styles.hero, { backgroundColor: colors.primary }, style]} {...props}>
      <LinearGradient
        colors={[colors.primary, colors.heroEnd]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.decoration, styles.upperDecoration, decorationColor]} />
      <View style={[styles.decoration, styles.lowerDecoration, decorationColor]} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    overflow: 'hidden',
    boxShadow: shadows.card,
  },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
  divider: { height: 1 },
  group: { padding: 0 },
  selectable: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  selectableContent: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 26,
    height: 26,
    borderWidth: 2,
    borderRadius: radii.pill,
  },
  hero: { padding: spacing.gutter, borderRadius: radii.hero },
  decoration: { position: 'absolute', width: 150, height: 150, borderRadius: radii.pill },
  upperDecoration: { top: -78, right: 34 },
  lowerDecoration: { top: -46, right: -40 },
});
