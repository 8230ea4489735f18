// A succeeded payment as a list row, as a full receipt, and with its refund.
import ReceiptText from 'lucide-react-native/icons/receipt-text';

import type { Payment } from '../../api';
import { useCity } from '../../context/CityContext';
import { formatCityTime, getCityDate } from '../../helpers/cityTime';
import { formatCalendarDate } from '../../helpers/dates';
import { formatMoney } from '../../helpers/numbers';
import { formatPeriod } from '../../helpers/periods';
import { isolateLeftToRight, joinDetails } from '../../helpers/text';
import { t } from '../../strings';
import { Card, Divider, ListRow, Notice, StatusPill, ValueRow } from '../ui';

export function ReceiptStatus({ payment }: { payment: Payment }) {
  if (!payment.refundReason) {
    return <StatusPill label={t('payments.receipt.statuses.paid')} tone="success" />;
  }
  return payment.refundSettledAt ? (
    <StatusPill label={t('payments.receipt.statuses.refunded')} />
  ) : (
    <StatusPill label={t('payments.receipt.statuses.refundPending')} tone="warning" />
  );
}

export function ReceiptRow({ payment, onPress }: { payment: Payment; onPress: () => void }) {
  return (
    <Card onPress={onPress}>
      <ListRow
        icon={ReceiptText}
        title={formatMoney(payment.amountIqd)}
        subtitle={formatPeriod(payment)}
        trailing={<ReceiptStatus payment={payment} />}
      />
    </Card>
  );
}

export function ReceiptCard({ payment }: { payment: Payment }) {
  const { timeZone } = useCity();
  const paidAt = payment.paidAt ?? payment.createdAt;
  return (
    <Card>
      <ValueRow label={t('payments.line')} value={payment.lineName} />
      <ValueRow label={t('payments.receipt.seat')} value={String(payment.seatNumber)} />
      <ValueRow label={t('payments.receipt.period')} value={formatPeriod(payment)} />
      <ValueRow
        label={t('payments.receipt.paidAt')}
        value={joinDetails(
          formatCalendarDate(getCityDate(paidAt, timeZone), { withYear: true }),
          formatCityTime(paidAt, timeZone),
        )}
      />
      <ValueRow
        label={t('payments.receipt.reference')}
        value={isolateLeftToRight(payment.reference)}
      />
      <Divider />
      <ValueRow isEmphasized label={t('payments.total')} value={formatMoney(payment.amountIqd)} />
    </Card>
  );
}

export function RefundNotice({ payment }: { payment: Payment }) {
  if (!payment.refundReason) {
    return null;
  }
  const reason = t(`payments.refund.reasons.${payment.refundReason}`);
  return payment.refundSettledAt ? (
    <Notice tone="success" title={t('payments.refund.settledTitle')} message={reason} />
  ) : (
    <Notice
      tone="warning"
      title={t('payments.refund.pendingTitle')}
      message={`${reason} ${t('payments.refund.nextStep')}`}
    />
  );
}
