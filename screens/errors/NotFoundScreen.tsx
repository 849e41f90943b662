import { router } from 'expo-router';

import { AppBar, EmptyState, Screen } from '@/components/design-system';

export function NotFoundScreen() {
  return (
    <Screen header={<AppBar />}>
      <EmptyState
        icon="compass"
        title="There’s nothing here"
        message="That link may be old or mistyped."
        action={{ label: 'Go to Home', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
