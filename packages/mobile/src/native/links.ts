// Opens the dialer, a navigation app, the system settings and other apps' links.
import { Linking, Platform } from 'react-native';

import type { LinksAdapter } from '../services/device';

export const links: LinksAdapter = {
  openDialer: phoneNumber => Linking.openURL(`tel:${phoneNumber}`),

  openUrl: url => Linking.openURL(url),

  // Android offers every installed navigation app for geo:. On iOS the Google Maps link opens that
  // app, or its web page when it is not installed.
  openNavigation: ({ lat, lng }) =>
    Linking.openURL(
      Platform.OS === 'android'
        ? `geo:${lat},${lng}?q=${lat},${lng}`
        : `https://www.google.com/maps/dir/?api=1&travelmode=driving&destination=${lat},${lng}`,
    ),

  openSettings: () => Linking.openSettings(),
};
