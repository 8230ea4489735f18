// Share sheet adapter.
import Share from 'react-native-share';

import type { ShareAdapter } from '../services/device';

export const share: ShareAdapter = {
  async shareLink({ message, url }) {
    await Share.open({ message, url, failOnCancel: false });
  },
};
