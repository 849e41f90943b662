import { ActivityIndicator } from 'react-native';

import { Text } from '@/components/design-system';
import { useTheme } from '@/contexts/ThemeContext';

/** The trailing text of a card that connects a provider when it is pressed. */
export function ConnectLabel({ isPending }: { isPending: boolean }) {
  const { tones } = useTheme();
  if (isPending) return <ActivityIndicator aria-label="Connecting" color={tones.primary.text} />;
  return (
    <Text variant="bodyStrong" color="primary" maxFontSizeMultiplier={1.3}>
      Connect
    </Text>
  );
}
