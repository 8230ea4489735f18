// In-app browser for the payment gateway's page.
import { WebView } from 'react-native-webview';

import type { WebViewProps } from '../services/device';

// The library handles URLs outside this list itself, without calling shouldLoadUrl.
const ALL_ORIGINS = ['*'];

export function NativeWebView({ url, shouldLoadUrl, onLoadEnd, onError }: WebViewProps) {
  return (
    <WebView
      source={{ uri: url }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={request => shouldLoadUrl(request.url)}
      onLoadEnd={onLoadEnd}
      onError={onError}
      // Card details and the gateway's cookies do not outlive the page.
      incognito
      saveFormDataDisabled
    />
  );
}
