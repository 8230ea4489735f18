// Opens the dialer, a navigation app, the system settings and other apps' links.
import { Linking, Platform } from 'react-native';

import type { LinksAdapter } from '../services/device';

const INTENT_URL_PATTERN = /^intent:(.*)#Intent;(?:.*;)?scheme=([^;]+);/;

/** Pages link to Android apps with Chrome's `intent:` syntax, which Linking does not parse. */
function convertIntentUrl(url: string): string {
  const match = INTENT_URL_PATTERN.exec(url);
  return match ? `${match[2]}:${match[1]}` : url;
}

export const links: LinksAdapter = {
  openDialer: phoneNumber => Linking.openURL(`tel:${phoneNumber}`),

  openUrl: url => Linking.openURL(convertIntentUrl(url)),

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
