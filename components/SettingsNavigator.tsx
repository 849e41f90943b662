import { Stack } from 'expo-router';

export function SettingsNavigator() {
  return <Stack screenOptions={{ headerShown: false }} />;
}
