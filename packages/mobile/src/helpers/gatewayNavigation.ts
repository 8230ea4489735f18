// Decides who handles a URL to which the gateway's page navigates.

const WEB_VIEW_URL_PATTERN = /^(https?|about|blob|data|javascript):/i;

/** 'return' ends the payment page; 'external' is another app's link, such as a bank's. */
export function classifyGatewayUrl(url: string, returnUrl: string): 'return' | 'page' | 'external' {
  if (url.split(/[?#]/)[0] === returnUrl) {
    return 'return';
  }
  return WEB_VIEW_URL_PATTERN.test(url) ? 'page' : 'external';
}
