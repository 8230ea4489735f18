// Writes an entry of the change history as Arabic sentences.
import type { FieldChange, HistoryEntry, HistoryField } from '../api';
import { t } from '../strings';
import { formatMoney } from './numbers';
import { isolateLeftToRight } from './text';
import { formatTimeOfDay } from './timeOfDay';
import { formatWeekdays } from './weekdays';

function formatValue(field: HistoryField, value: string | null): string {
  if (value === null) {
    return '';
  }
  switch (field) {
    case 'price_iqd':
      return formatMoney(Number(value));
    case 'arrival_time':
    case 'return_time':
      return formatTimeOfDay(value.slice(0, 'HH:MM'.length));
    case 'operating_days':
      return `(${formatWeekdays(value.split(',').map(Number))})`;
    case 'plate':
    case 'vehicle_id':
      return isolateLeftToRight(value);
    default:
      return value;
  }
}

function describeChange({ field, previousValue, value }: FieldChange, seatNumber: number | null) {
  switch (field) {
    case 'rider_id':
      return t(value === null ? 'lines.history.seatFreed' : 'lines.history.seatAssigned', {
        number: seatNumber ?? '',
        name: (value ?? previousValue) || t('riders.deletedAccount'),
      });
    case 'is_active':
      return t(value === 'true' ? 'lines.history.activated' : 'lines.history.deactivated');
    case 'is_verified':
      return t(value === 'true' ? 'lines.history.verified' : 'lines.history.unverified');
    case 'refund_settled_at':
      return t('lines.history.refundSettled');
    case 'status':
      return t(
        value === 'closed'
          ? 'lines.history.emergencyClosed'
          : 'lines.history.emergencyAcknowledged',
      );
    default:
      return t('lines.history.changed', {
        label: t(`lines.history.fields.${field}`),
        previous: formatValue(field, previousValue),
        value: formatValue(field, value),
      });
  }
}

/** Returns one line per changed field. */
export function describeHistoryEntry({
  changes,
  seatNumber,
}: Pick<HistoryEntry, 'changes' | 'seatNumber'>): string {
  return (
    changes.map(change => describeChange(change, seatNumber)).join('\n') ||
    t('lines.history.created')
  );
}
