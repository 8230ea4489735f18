// Runs before every test file: installs the test doubles that the libraries ship.
import { AppState } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

import { FakeSocket } from './fakeSocket';

setUpTests();

Object.assign(globalThis, { WebSocket: FakeSocket });
// React Native has no MessageEvent, so the app's polyfill must be the one under test.
Reflect.deleteProperty(globalThis, 'MessageEvent');

beforeEach(() => {
  FakeSocket.instances = [];
  jest.mocked(AppState.addEventListener).mockClear();
});

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The test renderer has no native views, and the bottom sheet warns about a view without a handle.
jest.spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);
