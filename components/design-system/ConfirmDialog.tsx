import { useEffect } from 'react';
import { Keyboard, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';

import { radii, shadows, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { Button } from './Button';
import { Text } from './Text';
import { useTransitionValue } from './useTransitionValue';

export interface ConfirmOptions {
  title: string;
  message?: string;
  /** Says what will happen, such as "Delete profile". */
  confirmLabel: string;
  /** null leaves only the confirm button. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

interface ConfirmDialogProps extends ConfirmOptions {
  onResult: (isConfirmed: boolean) => void;
}

export function ConfirmDialog(props: ConfirmDialogProps) {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive, onResult } = props;
  const { colors } = useTheme();
  const entryProgress = useTransitionValue(1, 0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: entryProgress.get() }));
  const cancelDialog = () => onResult(false);
  useEffect(() => Keyboard.dismiss(), []);

  const content = (
    <Animated.View style={[styles.scrim, { backgroundColor: colors.scrim }, fadeStyle]}>
      <View
        onAccessibilityEscape={cancelDialog}
        style={[styles.dialog, { backgroundColor: colors.card }]}
      >
        <ScrollView contentContainerStyle={styles.text}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {message ? <Text color="secondary">{message}</Text> : null}
        </ScrollView>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          onPress={() => onResult(true)}
          style={styles.button}
        />
        {cancelLabel && (
          <Button
            label={cancelLabel}
            variant="secondary"
            onPress={cancelDialog}
            style={styles.button}
          />
        )}
      </View>
    </Animated.View>
  );

  // On iOS a Modal cannot be presented from the root while a sheet or a modal route is open.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={cancelDialog}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  dialog: {
    width: '100%',
    maxWidth: 340,
    maxHeight: '85%',
    gap: spacing.sm,
    padding: spacing.gutter,
    borderRadius: radii.hero,
    boxShadow: shadows.overlay,
  },
  button: { paddingHorizontal: spacing.sm },
  text: { gap: spacing.sm, paddingBottom: spacing.md },
});
