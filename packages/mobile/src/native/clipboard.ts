// Clipboard adapter.
import Clipboard from '@react-native-clipboard/clipboard';

import type { ClipboardAdapter } from '../services/device';

export const clipboard: ClipboardAdapter = {
  copyText: text => Clipboard.setString(text),
};
