// A field whose value is a map point, set in a sheet.
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import { useState } from 'react';

import type { GeoPoint } from '../../helpers/geometry';
import { t } from '../../strings';
import { PinPicker } from '../booking/PinPicker';
import { Button, PickerField, Sheet } from '../ui';

const MAP_HEIGHT = 340;

interface PinFieldProps {
  label: string;
  value: GeoPoint | null;
  onChange: (point: GeoPoint) => void;
  error?: string;
}

export function PinField({ label, value, onChange, error }: PinFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  const [draftPoint, setDraftPoint] = useState(value);

  function openSheet(): void {
    setDraftPoint(value);
    setIsOpen(true);
  }

  function confirmPoint(point: GeoPoint): void {
    setIsOpen(false);
    onChange(point);
  }

  return (
    <>
      <PickerField
        label={label}
        error={error && !value ? t('lines.form.pinRequired') : error}
        icon={value ? MapPinCheck : MapPin}
        placeholder={t('lines.form.pinPlaceholder')}
        valueText={value ? t('lines.form.pinSet') : undefined}
        onPress={openSheet}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        isContentDraggable={false}
      >
        <PinPicker label={label} height={MAP_HEIGHT} value={draftPoint} onChange={setDraftPoint} />
        <Button
          label={t('lines.form.confirmPin')}
          isDisabled={!draftPoint}
          onPress={() => draftPoint && confirmPoint(draftPoint)}
        />
      </Sheet>
    </>
  );
}
