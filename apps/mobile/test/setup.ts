import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

declare global {
  /** Set by environment.js. */
  var nodeNetworking: Pick<typeof globalThis, 'fetch' | 'AbortController' | 'WebSocket'>;
}

// The first test of a file also loads the app's modules, which is slow with a cold cache.
const TEST_TIMEOUT_MS = 180_000;
const QUERY_TIMEOUT_MS = 15_000;
const STACK_FRAME_LIMIT = 12;
const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

jest.mock('react-native-worklets', () =>
  jest.requireActual<object>('react-native-worklets/src/mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual<object>('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => ({
    duration: 0.2,
    playing: false,
    play() {
      this.playing = true;
    },
    pause() {
      this.playing = false;
    },
    seekTo: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  })),
  setAudioModeAsync: jest.fn(),
}));

// jest-expo's fetch and WebSocket are stubs that cannot reach a server.
Object.assign(globalThis, nodeNetworking);

// React captures a stack for each element that it creates, and jest's limit is 100 frames.
Error.stackTraceLimit = STACK_FRAME_LIMIT;

Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });
jest.setTimeout(TEST_TIMEOUT_MS);
configure({ asyncUtilTimeout: QUERY_TIMEOUT_MS });
