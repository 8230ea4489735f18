// A rider or driver with their phone number and a button that calls it.
import Phone from 'lucide-react-native/icons/phone';

import { formatPhone } from '../../helpers/text';
import { useDialer } from '../../hooks/useDialer';
import { t } from '../../strings';
import { Avatar, IconButton, ListRow } from '../ui';

interface PersonRowProps {
  /** `name` and `phone` are empty for a deleted account. */
  name: string;
  phone: string;
  detail?: string | null;
}

export function PersonRow({ name, phone, detail }: PersonRowProps) {
  const dial = useDialer();
  const title = name || t('riders.deletedAccount');
  return (
    <ListRow
      leading={<Avatar name={title} />}
      title={title}
      subtitle={[detail, phone && formatPhone(phone)].filter(Boolean).join('\n')}
      trailing={
        !!phone && <IconButton icon={Phone} label={t('common.call')} onPress={() => dial(phone)} />
      }
    />
  );
}
