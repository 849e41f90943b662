import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwipeRowProps {
  action: { label: string; icon: IconName; onPress: () => void };
  /** Set if the child is a Card, and not a row of a RowGroup. */
  isCard?: boolean;
  children: ReactNode;
}

/**
 * Reveals a destructive action on a left swipe. The action is hidden from assistive technology,
 * so the screen must also offer it as a visible control.
 */
export function SwipeRow({ action, isCard, children }: SwipeRowProps) {
  const { colors } = useTheme();

  function renderAction(_progress: unknown, _translation: unknown, swipeable: SwipeableMethods) {
    return (
      <Touchable
        aria-hidden
        tabIndex={-1}
        onPress={() => {
          swipeable.close();
          action.onPress();
        }}
        style={[
          styles.action,
          isCard && styles.cardAction,
          { backgroundColor: colors.destructive },
        ]}
      >
        <Icon name={action.icon} color="onPrimary" />
        <Text variant="badge" color="onPrimary" maxFontSizeMultiplier={1.3}>
          {action.label}
        </Text>
      </Touchable>
    );
  }

  return (
    <Swipeable
      friction={2}
      overshootRight={false}
      renderRightActions={renderAction}
      containerStyle={isCard && styles.cardContainer}
    >
      <View style={[isCard && styles.card, { backgroundColor: colors.card }]}>{children}</View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs, width: 88 },
  cardAction: { margin: 1, marginLeft: spacing.sm, borderRadius: radii.card },
  cardContainer: { overflow: 'visible' },
  card: { borderRadius: radii.card },
});
