import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
// Metro bundles the source, whose gesture callbacks become worklets. Those of the build do not.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));
jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(() => [{ timeZone: 'America/New_York', uses24hourClock: false }]),
  getLocales: jest.fn(() => [{ languageTag: 'en-US', languageCode: 'en', regionCode: 'US' }]),
}));

/** Wednesday, March 10, 2027, 9:00 in New York. */
const START_TIME = new Date('2027-03-10T14:00:00Z');

configure({ asyncUtilTimeout: 5000 });

beforeEach(async () => {
  // Testing Library's async queries advance these timers, so no test waits in real time.
  jest.useFakeTimers({ now: START_TIME, doNotFake: ['nextTick', 'queueMicrotask'] });
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  await AsyncStorage.clear();
});

// Otherwise the modules of finished files fill a worker with 1 GB of garbage, and freeing that can
// take longer than the 500 ms that Jest allows for the exit. `npm run test:app` exposes `gc`.
afterAll(() => globalThis.gc?.());
