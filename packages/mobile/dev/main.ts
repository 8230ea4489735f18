// Preview entry point: the app alone in a phone-sized window, and otherwise the dev panel,
// which loads this page again in a phone-sized frame.
import './base.css';

import { signInAs } from './devApi';

const MAX_PHONE_WIDTH = 600;

const loginPhone = new URLSearchParams(location.search).get('login');
if (loginPhone) {
  await signInAs(loginPhone);
  history.replaceState(null, '', location.pathname);
}

const rootElement = document.getElementById('root')!;
if (matchMedia(`(max-width: ${MAX_PHONE_WIDTH}px)`).matches) {
  const { renderPhone } = await import('./renderPhone');
  renderPhone(rootElement);
} else {
  const { renderPanel } = await import('./panel/renderPanel');
  renderPanel(rootElement);
}
