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
      // The system may end the page's process while the payer is in a bank's app.
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      // Card details and the gateway's cookies do not outlive the page.
      incognito
      saveFormDataDisabled
    />
  );
}
