// The phone's implementation of every device interface.
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { DeviceAdapters } from '../services/device';
import { clipboard } from './clipboard';
import { keychain } from './keychain';
import { links } from './links';
import { location } from './location';
import { NativeMap } from './map/NativeMap';
import { NativeWebView } from './NativeWebView';
import { network } from './network';
import { notifications } from './notifications';
import { photo } from './photo';
import { share } from './share';

export const nativeAdapters: DeviceAdapters = {
  clipboard,
  keychain,
  links,
  location,
  network,
  notifications,
  photo,
  share,
  storage: AsyncStorage,
  Map: NativeMap,
  WebView: NativeWebView,
};
