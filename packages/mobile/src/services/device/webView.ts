// Props of the in-app browser component, which fills its parent.

export interface WebViewProps {
  url: string;
  /** Called before each navigation of the page; returning false cancels it. */
  shouldLoadUrl: (url: string) => boolean;
  onLoadEnd?: () => void;
  /** Called when the page cannot be loaded. */
  onError?: () => void;
}
