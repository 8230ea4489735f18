// The keychain, network, photo, link and web view adapters.
import NetInfo from '@react-native-community/netinfo';
import { render } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { launchCamera } from 'react-native-image-picker';
import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { request } from 'react-native-permissions';
import { WebView } from 'react-native-webview';

import { keychain } from '../../src/native/keychain';
import { links } from '../../src/native/links';
import { NativeWebView } from '../../src/native/NativeWebView';
import { network } from '../../src/native/network';
import { photo } from '../../src/native/photo';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn() }));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));
jest.mock('react-native-permissions', () => ({
  ...jest.requireActual('react-native-permissions/mock'),
  request: jest.fn(),
}));
jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

afterEach(() => jest.restoreAllMocks());

test('an empty keychain has no token', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);
  expect(await keychain.getToken()).toBeNull();
});

test('a token that the keychain did not store is an error', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(false);
  await expect(keychain.setToken('token')).rejects.toThrow('did not store');
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected=%s is reported as %s', (isConnected, expected) => {
  const listener = jest.fn();
  network.subscribe(listener);
  jest.mocked(NetInfo.addEventListener).mock.lastCall![0]({ isConnected } as never);
  expect(listener).toHaveBeenCalledWith(expected);
});

test.each([
  [{ didCancel: true }, { status: 'cancelled' }],
  [{ errorCode: 'permission' as const }, { status: 'denied' }],
  [{ errorCode: 'camera_unavailable' as const }, { status: 'unavailable' }],
  [
    { assets: [{ uri: 'file:///a.png', fileName: 'a.png', type: 'image/png', fileSize: 9 }] },
    {
      status: 'picked',
      photo: { uri: 'file:///a.png', name: 'a.png', type: 'image/png' },
      sizeBytes: 9,
    },
  ],
])('the picker response %j becomes %j', async (response, expected) => {
  jest.mocked(launchCamera).mockResolvedValue(response);
  expect(await photo.pickPhoto({ source: 'camera', maxSidePixels: 1600 })).toEqual(expected);
});

test.each([
  ['android', 'geo:33.3,44.4?q=33.3,44.4'],
  ['ios', 'https://www.google.com/maps/dir/?api=1&travelmode=driving&destination=33.3,44.4'],
] as const)('navigation on %s opens %s', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await links.openNavigation({ lat: 33.3, lng: 44.4 });
  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test("the web view lets the screen decide on a bank app's link", () => {
  render(
    <NativeWebView url="https://gateway.test" shouldLoadUrl={url => url.startsWith('https:')} />,
  );
  const [props] = jest.mocked(WebView).mock.lastCall!;
  expect(props.originWhitelist).toEqual(['*']);
  expect(props.onShouldStartLoadWithRequest!({ url: 'bank://pay' } as never)).toBe(false);
});

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone'] as const)(
  'the web view reports %s as an error',
  eventName => {
    const onError = jest.fn();
    render(
      <NativeWebView url="https://gateway.test" shouldLoadUrl={() => true} onError={onError} />,
    );
    jest.mocked(WebView).mock.lastCall![0][eventName]!({} as never);
    expect(onError).toHaveBeenCalled();
  },
);

test.each([
  ['intent://pay?id=7#Intent;package=iq.bank;scheme=bank;end', 'bank://pay?id=7'],
  ['intent://pay#Intent;scheme=bank;end', 'bank://pay'],
  ['bank://pay?id=7', 'bank://pay?id=7'],
])('the link %s opens %s', async (url, expectedUrl) => {
  await links.openUrl(url);
  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('a blocked camera permission on iOS is reported as denied', async () => {
  jest.mocked(request).mockResolvedValueOnce('blocked');
  const result = await photo.pickPhoto({ source: 'camera', maxSidePixels: 1600 });
  expect(result).toEqual({ status: 'denied' });
});
