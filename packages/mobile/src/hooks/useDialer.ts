// Opens the phone's dialer, and shows the number when the device has none.

import { useDevice } from '../context/DeviceContext';
import { formatPhone } from '../helpers/text';
import { showToast } from '../services/toast';
import { t } from '../strings';

export function useDialer(): (phoneNumber: string) => void {
  const { links } = useDevice();
  return phoneNumber => {
    links
      .openDialer(phoneNumber)
      .catch(() =>
        showToast(t('common.dialerFailed', { phone: formatPhone(phoneNumber) }), 'danger'),
      );
  };
}
