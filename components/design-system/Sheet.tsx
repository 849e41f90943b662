import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durations, radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { IconButton } from './Button';
import { ButtonPair, type ButtonPairProps } from './Footer';
import { Text } from './Text';
import { useTransitionValue } from './useTransitionValue';

const ENTRY_DISTANCE = 320;
const DISMISS_DISTANCE = 80;

interface SheetProps extends Partial<ButtonPairProps> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  children: ReactNode;
  /** Takes the full height and does not scroll, for children that hold a FlatList. */
  hasList?: boolean;
}

/** A bottom sheet. Its children are mounted only while it is open. */
export function Sheet(props: SheetProps) {
  if (!props.isOpen) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <SheetContent {...props} />
    </Modal>
  );
}

function SheetContent({ onClose, title, children, hasList, primary, secondary }: SheetProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const entryProgress = useTransitionValue(1, 0);
  const dragDistance = useSharedValue(0);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => dragDistance.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) onClose();
      dragDistance.set(withTiming(0, { duration: durations.fast }));
    });
  const fadeStyle = useAnimatedStyle(() => ({ opacity: entryProgress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - entryProgress.get()) * ENTRY_DISTANCE + dragDistance.get() }],
  }));
  const panelStyle = {
    backgroundColor: colors.page,
    // In the dark scheme, the scrim alone does not set the panel apart.
    boxShadow: `0 0 0 1px ${colors.subtle}`,
    marginTop: insets.top + spacing.xl,
    paddingBottom: Math.max(insets.bottom, spacing.lg),
  };

  return (
    <GestureHandlerRootView style={styles.fill}>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, fadeStyle]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.fill} />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.panel, hasList && styles.fullHeight, panelStyle, slideStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View>
              <View style={[styles.handle, { backgroundColor: colors.border }]} />
              <View style={styles.header}>
                <Text role="heading" variant="heading" style={styles.title}>
                  {title}
                </Text>
                <IconButton icon="x" label="Close" color="muted" onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          {hasList ? (
            <View style={[styles.fill, styles.content]}>{children}</View>
          ) : (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          {primary && (
            <View style={styles.buttons}>
              <ButtonPair primary={primary} secondary={secondary} />
            </View>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: { flexShrink: 1, borderTopLeftRadius: 24, borderTopRightRadius: 24 },
  fullHeight: { flexGrow: 1, flexBasis: 0 },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  buttons: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
});
