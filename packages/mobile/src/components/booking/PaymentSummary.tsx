// What a month costs and covers, before it is paid.
import type { AssignedPickup, PaymentTerms } from '../../api';
import { addOneMonth, formatCalendarDate } from '../../helpers/dates';
import { formatMoney } from '../../helpers/numbers';
import { getLastRidingDate } from '../../helpers/periods';
import { formatPickup } from '../../helpers/pickup';
import { formatRideTimes } from '../../helpers/rideTimes';
import { joinDetails } from '../../helpers/text';
import { formatWeekdays } from '../../helpers/weekdays';
import { t } from '../../strings';
import { Card, Divider, ValueRow } from '../ui';

interface PaymentSummaryProps {
  terms: PaymentTerms;
  /** Undefined while the request loads. */
  pickup: AssignedPickup | undefined;
  startDate: string;
}

export function PaymentSummary({ terms, pickup, startDate }: PaymentSummaryProps) {
  const { line, seatNumber, amountIqd } = terms;
  const endDate = addOneMonth(startDate);
  const formatDay = (date: string) => formatCalendarDate(date, { withWeekday: true });
  return (
    <Card gap="sm">
      <ValueRow
        label={t('payments.line')}
        value={joinDetails(line.name, t('common.seats.label', { number: seatNumber }))}
      />
      {pickup && <ValueRow label={t('requests.detail.pickup')} value={formatPickup(pickup)} />}
      <ValueRow
        label={t('requests.detail.times')}
        value={joinDetails(formatWeekdays(line.operatingDays), formatRideTimes(line))}
      />
      <ValueRow label={t('payments.starts')} value={formatDay(startDate)} />
      <ValueRow label={t('payments.ends')} value={formatDay(endDate)} />
      <ValueRow
        label={t('payments.lastRidingDay')}
        value={formatDay(getLastRidingDate(endDate, line.operatingDays))}
      />
      <Divider />
      <ValueRow isEmphasized label={t('payments.total')} value={formatMoney(amountIqd)} />
    </Card>
  );
}
