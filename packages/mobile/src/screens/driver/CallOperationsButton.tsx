// Calls the operations team's on-call number, which is cached with the driver's trips.
import Headset from 'lucide-react-native/icons/headset';

import { Button, IconButton } from '../../components/ui';
import { useDialer } from '../../hooks/useDialer';
import { useDriverTrips } from '../../hooks/useDriverTrips';
import { t } from '../../strings';

export function CallOperationsButton({ isIconOnly = false }: { isIconOnly?: boolean }) {
  const phone = useDriverTrips().data?.onCallPhone;
  const openDialer = useDialer();
  if (!phone) {
    return null;
  }
  const props = {
    icon: Headset,
    label: t('driver.actions.callOperations'),
    onPress: () => openDialer(phone),
  };
  return isIconOnly ? (
    <IconButton {...props} />
  ) : (
    <Button {...props} variant="secondary" size="driver" />
  );
}
