// The device adapters that each entry point passes to App.
import type { ComponentType } from 'react';

import type { LocationAdapter } from './location';
import type { MapProps } from './map';
import type { NetworkAdapter } from './network';
import type { NotificationsAdapter } from './notifications';
import type { KeychainAdapter, StorageAdapter } from './persistence';
import type { ClipboardAdapter, LinksAdapter, PhotoAdapter, ShareAdapter } from './system';
import type { WebViewProps } from './webView';

export type * from './location';
export type * from './map';
export type * from './network';
export type * from './notifications';
export type * from './persistence';
export type * from './system';
export type * from './webView';

export interface DeviceAdapters {
  location: LocationAdapter;
  keychain: KeychainAdapter;
  storage: StorageAdapter;
  network: NetworkAdapter;
  notifications: NotificationsAdapter;
  share: ShareAdapter;
  clipboard: ClipboardAdapter;
  photo: PhotoAdapter;
  links: LinksAdapter;
  Map: ComponentType<MapProps>;
  WebView: ComponentType<WebViewProps>;
}
