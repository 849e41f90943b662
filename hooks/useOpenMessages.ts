import { Linking, Platform } from 'react-native';

import { useFeedback } from '@/contexts/FeedbackContext';

/** Returns a function that opens the device's SMS app with a draft. */
export function useOpenMessages(): (phoneNumber: string, body: string) => void {
  const { showToast } = useFeedback();
  return (phoneNumber, body) => {
    const separator = Platform.OS === 'ios' ? '&' : '?';
    Linking.openURL(`sms:${phoneNumber}${separator}body=${encodeURIComponent(body)}`).catch(() =>
      showToast({ message: 'This device can’t send text messages.', tone: 'warning' }),
    );
  };
}
