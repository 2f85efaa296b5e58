import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';

// React Native loads components on first use, which takes seconds before Babel's cache is warm.
configure({ asyncUtilTimeout: 20_000 });

// React Native has this, but its Jest preset does not.
global.requestIdleCallback = (callback) => setTimeout(callback);

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
// The wait itself is tested in modals.test.tsx.
jest.mock('@/services/device/afterModalCloses', () => ({
  afterModalCloses: (next) => void next(),
}));
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    digest: async (algorithm, bytes) =>
      new Uint8Array(createHash(algorithm).update(bytes).digest()).buffer,
  };
});
