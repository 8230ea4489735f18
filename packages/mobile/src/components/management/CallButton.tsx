// A round button that opens the dialer with a person's number.
import Phone from 'lucide-react-native/icons/phone';

import { useDialer } from '../../hooks/useDialer';
import { t } from '../../strings';
import { IconButton } from '../ui';

interface CallButtonProps {
  name: string;
  /** Nothing is rendered without a number, as for a deleted account. */
  phone: string | null;
  variant?: 'surface' | 'plain';
}

export function CallButton({ name, phone, variant }: CallButtonProps) {
  const openDialer = useDialer();
  return (
    !!phone && (
      <IconButton
        icon={Phone}
        label={t('common.labelWithValue', { label: t('common.call'), value: name })}
        variant={variant}
        onPress={() => openDialer(phone)}
      />
    )
  );
}
