// Shows a short notice through the mounted ToastHost.
import Toast from 'react-native-toast-message';

import type { Tone } from '../theme';

export function showToast(message: string, tone: Tone = 'success'): void {
  Toast.show({ type: 'notice', text1: message, props: { tone } });
}
