import type * as NodeCrypto from 'node:crypto';

import { runCleanups } from './cleanup';

// Registered before the testing library's hook, so that the app unmounts before the next I/O event.
afterEach(runCleanups);

// The default mock returns an empty digest.
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: async (algorithm: string, text: string) =>
    jest
      .requireActual<typeof NodeCrypto>('node:crypto')
      .createHash(algorithm)
      .update(text)
      .digest('hex'),
}));

// The router's testing library installs this mock, which lacks one hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));

jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  __esModule: true,
}));

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
