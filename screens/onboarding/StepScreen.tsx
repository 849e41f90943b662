import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  Button,
  type ButtonProps,
  Footer,
  Screen,
  ScreenTitle,
  Text,
} from '@/components/design-system';
import { FieldError } from '@/components/form';
import { OfflineBanner } from '@/components/OfflineBanner';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useSignOut } from '@/hooks/useSignOut';

import { STEP_COUNT, type StepNavigation } from './useOnboardingStep';

function StepHeader({ stepNumber, badge }: { stepNumber: number; badge?: string }) {
  const { colors } = useTheme();
  const signOut = useSignOut();
  return (
    <View style={styles.header}>
      <View aria-hidden style={styles.progress}>
        {Array.from({ length: STEP_COUNT }, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              { backgroundColor: index < stepNumber ? colors.primary : colors.border },
            ]}
          />
        ))}
      </View>
      <View style={styles.labels}>
        <Text variant="label" color="secondary" aria-live="polite">
          Step {stepNumber} of {STEP_COUNT}
        </Text>
        {badge ? <Badge tone="success" label={badge} /> : null}
        <Button variant="link" label="Sign out" onPress={signOut} style={styles.signOut} />
      </View>
    </View>
  );
}

interface StepScreenProps {
  navigation: StepNavigation;
  title: string;
  subtitle: string;
  badge?: string;
  primary: ButtonProps;
  /** Shown above the footer's buttons. */
  error?: string;
  children: ReactNode;
}

export function StepScreen(props: StepScreenProps) {
  const { navigation, title, subtitle, badge, primary, error, children } = props;
  const backButton = {
    label: 'Back',
    disabled: primary.isLoading,
    onPress: navigation.showPreviousStep,
  };
  return (
    <Screen
      header={<StepHeader stepNumber={navigation.stepNumber} badge={badge} />}
      contentStyle={styles.content}
      footer={
        <Footer primary={primary} secondary={navigation.stepNumber > 1 ? backButton : undefined}>
          <FieldError message={error} />
        </Footer>
      }
    >
      <View style={styles.title}>
        <ScreenTitle title={title} subtitle={subtitle} />
      </View>
      <OfflineBanner message="You need a connection to finish setting up." />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingTop: spacing.gutter, gap: spacing.sm },
  progress: { flexDirection: 'row', gap: 6 },
  segment: { flex: 1, height: 6, borderRadius: radii.pill },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  signOut: { marginLeft: 'auto' },
  content: { paddingTop: 0 },
  title: { marginBottom: spacing.sm },
});
