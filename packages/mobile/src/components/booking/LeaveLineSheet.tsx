// Confirms leaving a line, with every paid period that is lost.
import DoorOpen from 'lucide-react-native/icons/door-open';

import type { PaidPeriod } from '../../api';
import { countRemainingDays, formatPeriod } from '../../helpers/periods';
import { t } from '../../strings';
import { ConfirmationSheet, ListCard, ListRow, Notice } from '../ui';

interface LeaveLineSheetProps {
  lostPeriods: readonly PaidPeriod[];
  today: string;
  isLoading: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function LeaveLineSheet({ lostPeriods, today, ...sheetProps }: LeaveLineSheetProps) {
  return (
    <ConfirmationSheet
      {...sheetProps}
      isOpen
      isDestructive
      icon={DoorOpen}
      title={t('subscription.leave.title')}
      message={t('subscription.leave.message', { number: lostPeriods[0]?.seatNumber })}
      confirmLabel={t('subscription.leave.confirm')}
      cancelLabel={t('subscription.leave.keep')}
    >
      <ListCard>
        {lostPeriods.map(period => (
          <ListRow
            key={period.id}
            title={formatPeriod(period)}
            subtitle={t('subscription.leave.lostDays', {
              count: countRemainingDays(period, today),
            })}
          />
        ))}
      </ListCard>
      <Notice tone="warning" title={t('subscription.leave.noRefund')} />
    </ConfirmationSheet>
  );
}
