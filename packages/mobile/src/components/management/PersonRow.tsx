// A rider or driver with their phone number and a button that calls it.
import { formatPhone } from '../../helpers/text';
import { t } from '../../strings';
import { Avatar, Column, ListRow, Row } from '../ui';
import { CallButton } from './CallButton';

interface PersonRowProps {
  /** `name` and `phone` are empty for a deleted account. */
  name: string;
  phone: string;
  detail?: string | null;
  /** Opens the person's record; ignored for a deleted account. */
  onPress?: () => void;
}

export function PersonRow({ name, phone, detail, onPress }: PersonRowProps) {
  const title = name || t('riders.deletedAccount');
  return (
    <Row gap="sm">
      <Column flex={1}>
        <ListRow
          leading={<Avatar name={title} />}
          title={title}
          subtitle={[detail, phone && formatPhone(phone)].filter(Boolean).join('\n')}
          hasChevron={false}
          onPress={phone ? onPress : undefined}
        />
      </Column>
      <CallButton name={title} phone={phone} />
    </Row>
  );
}
