// Writes an entry of the change history as Arabic sentences.
import type { FieldChange, HistoryEntry, HistoryField } from '../api';
import { t } from '../strings';
import { formatMoney } from './numbers';
import { formatPhone, isolateLeftToRight } from './text';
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
    case 'pickup_time':
      return formatTimeOfDay(value.slice(0, 'HH:MM'.length));
    case 'operating_days':
      return `(${formatWeekdays(value.split(',').map(Number))})`;
    case 'phone':
      return formatPhone(value);
    case 'plate':
    case 'vehicle_id':
      return isolateLeftToRight(value);
    default:
      return value;
  }
}

/** A pickup's values are absent before a seat is assigned and after it is released. */
function describePickupChange(
  field: 'pickup_time' | 'pickup_note',
  { previousValue, value }: Pick<FieldChange, 'previousValue' | 'value'>,
): string {
  const label = t(`lines.history.fields.${field}`);
  if (!value) {
    return t('lines.history.cleared', { label });
  }
  return t(previousValue ? 'lines.history.changed' : 'lines.history.set', {
    label,
    previous: formatValue(field, previousValue),
    value: formatValue(field, value),
  });
}

function describeChange({ field, previousValue, value }: FieldChange, seatNumber: number | null) {
  switch (field) {
    case 'rider_id':
      return t(value === null ? 'lines.history.seatFreed' : 'lines.history.seatAssigned', {
        number: seatNumber ?? '',
        name: (value ?? previousValue) || t('riders.deletedAccount'),
      });
    case 'pickup_lat':
    case 'pickup_lng':
      if (value === null) {
        return t('lines.history.pickupPointCleared');
      }
      return t(previousValue ? 'lines.history.pickupPointMoved' : 'lines.history.pickupPointSet');
    case 'pickup_time':
    case 'pickup_note':
      return describePickupChange(field, { previousValue, value });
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
  // A point's latitude and longitude produce the same sentence.
  const sentences = new Set(changes.map(change => describeChange(change, seatNumber)));
  return [...sentences].join('\n') || t('lines.history.created');
}
