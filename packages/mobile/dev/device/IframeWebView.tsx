// Web view stand-in. It loads pages through the preview's proxy, since only a same-origin frame
// reports its navigations.
import type { SyntheticEvent } from 'react';

import type { WebViewProps } from '../../src/services/device';

interface NavigateEvent extends Event {
  destination: { url: string };
}

export function IframeWebView({ url, shouldLoadUrl, onLoadEnd, onError }: WebViewProps) {
  const { pathname, search } = new URL(url);

  function handleLoad({ currentTarget: frame }: SyntheticEvent<HTMLIFrameElement>) {
    if (!frame.contentDocument) {
      onError?.();
      return;
    }
    // A redirect fires no `navigate` event, so its target is checked after the load.
    const loadedUrl = frame.contentDocument.location;
    if (loadedUrl.pathname !== pathname && !shouldLoadUrl(loadedUrl.href)) {
      return;
    }
    const { navigation } = frame.contentWindow as Window & { navigation: EventTarget };
    navigation.addEventListener('navigate', event => {
      if (!shouldLoadUrl((event as NavigateEvent).destination.url)) {
        event.preventDefault();
      }
    });
    onLoadEnd?.();
  }

  return (
    <iframe
      title="web view"
      src={pathname + search}
      onLoad={handleLoad}
      style={{ flex: 1, width: '100%', height: '100%', border: 0 }}
    />
  );
}
