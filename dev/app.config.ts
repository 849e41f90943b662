import type { ExpoConfig } from 'expo/config';

// Config plugins are omitted: native builds are made from the root project.
const config: ExpoConfig = {
  name: 'Whenabouts',
  slug: 'whenabouts',
  scheme: 'whenabouts',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
};

export default config;
