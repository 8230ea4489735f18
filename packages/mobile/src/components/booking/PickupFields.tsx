// The inputs of a pickup: its time, its landmark and its point on the map.
import type { AssignedPickup, LineSummary } from '../../api';
import { findPickupTimeError, MAX_PICKUP_NOTE_LENGTH } from '../../helpers/pickup';
import { t } from '../../strings';
import { Field, TextField, TimeField } from '../ui';
import { PinPicker } from './PinPicker';

const MAP_HEIGHT = 220;

interface PickupFieldsProps {
  line: Pick<LineSummary, 'arrivalTime' | 'start'>;
  value: AssignedPickup;
  onChange: (pickup: AssignedPickup) => void;
}

export function PickupFields({ line, value, onChange }: PickupFieldsProps) {
  return (
    <>
      <TimeField
        label={t('requests.pickup.time')}
        minuteStep={1}
        value={value.time}
        error={findPickupTimeError(value.time, line.arrivalTime)}
        onChange={time => onChange({ ...value, time })}
      />
      <TextField
        label={t('requests.pickup.note')}
        placeholder={t('requests.pickup.notePlaceholder')}
        maxLength={MAX_PICKUP_NOTE_LENGTH}
        value={value.note}
        onChangeText={note => onChange({ ...value, note })}
      />
      <Field label={t('requests.pickup.point')}>
        <PinPicker
          label={t('requests.pickup.point')}
          height={MAP_HEIGHT}
          markers={[{ id: 'lineStart', kind: 'vehicle', position: line.start }]}
          value={value.point}
          onChange={point => onChange({ ...value, point })}
        />
      </Field>
    </>
  );
}
