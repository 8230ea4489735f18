// Boots index.js with the real native adapters; only the libraries' native sides are replaced.
import { act, render, screen } from '@testing-library/react-native';
import { AppRegistry, Platform } from 'react-native';
import { getGenericPassword } from 'react-native-keychain';

import { t } from '../../src/strings';
import { installFakeServer, SERVER_URL } from '../support/fakeServer';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  jest.requireActual('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('@react-native-community/geolocation', () => ({ setRNConfiguration: jest.fn() }));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-webview', () => ({}));

// Outside the test, whose timeout would otherwise include compiling the whole app.
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../../index');

test(`index.js opens the sign-in screen on ${Platform.OS}`, async () => {
  installFakeServer({});
  jest.mocked(getGenericPassword).mockResolvedValue(false);

  const [name, getComponent] = registerComponent.mock.lastCall!;
  const PhoneApp = getComponent();
  render(<PhoneApp serverUrl={SERVER_URL} />);
  await act(() => jest.advanceTimersByTimeAsync(0));

  expect(name).toBe('Maqadi');
  expect(screen.getByLabelText(t('auth.phone.label'))).toBeOnTheScreen();
});
