import { useFocusEffect } from 'expo-router';

import { navigateBack } from '@/components/design-system';

/**
 * Android also delivers the auth browser's return URL as a deep link. `useOAuth` has read that URL
 * already, so this screen only returns to the one that started the flow.
 */
export function OAuthReturnScreen() {
  useFocusEffect(navigateBack);
  return null;
}
