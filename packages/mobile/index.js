// Phone entry point: renders App with the native adapters.
import { AppRegistry } from 'react-native';

import { App } from './App';
import { name as appName } from './app.json';
import { nativeAdapters } from './src/native';
import { registerNotificationHandlers } from './src/native/notifications';

/** MainActivity and AppDelegate pass `serverUrl` from the build's configuration. */
function PhoneApp({ serverUrl }) {
  return <App adapters={nativeAdapters} serverUrl={serverUrl} />;
}

registerNotificationHandlers();
AppRegistry.registerComponent(appName, () => PhoneApp);
