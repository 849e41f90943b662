export { SettingsNavigator as default } from '@/components/SettingsNavigator';

/** A deep link into the stack keeps the Settings screen below it. */
export const unstable_settings = { anchor: 'index' };
