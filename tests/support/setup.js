import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 10_000 });

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-09T10:00:00+02:00') });
});

afterEach(() => {
  jest.clearAllTimers();
});
