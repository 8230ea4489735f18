// The stand-ins that the preview passes to App.
import type { DeviceAdapters } from '../../src/services/device';
import { LeafletMap } from '../map/LeafletMap';
import { IframeWebView } from './IframeWebView';
import { location } from './location';
import { notifications } from './notifications';
import { keychain, storage } from './persistence';
import { photo } from './photo';
import { getDeviceState, recordDeviceEvent, watchDeviceField } from './state';

export const previewAdapters: DeviceAdapters = {
  location,
  keychain,
  storage,
  notifications,
  photo,
  network: {
    subscribe(listener) {
      listener(getDeviceState().network !== 'offline');
      return watchDeviceField('network', network => listener(network !== 'offline'));
    },
  },
  share: { shareLink: async content => recordDeviceEvent({ kind: 'share', ...content }) },
  clipboard: {
    copyText(text) {
      recordDeviceEvent({ kind: 'copy', text });
      void navigator.clipboard.writeText(text);
    },
  },
  links: {
    openDialer: async phoneNumber => recordDeviceEvent({ kind: 'dial', phoneNumber }),
    openUrl: async url => recordDeviceEvent({ kind: 'openUrl', url }),
    openNavigation: async ({ lat, lng }) => recordDeviceEvent({ kind: 'openNavigation', lat, lng }),
    openSettings: async () => recordDeviceEvent({ kind: 'openSettings' }),
  },
  Map: LeafletMap,
  WebView: IframeWebView,
};
