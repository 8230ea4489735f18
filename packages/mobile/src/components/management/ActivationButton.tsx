// Deactivates a line, driver or vehicle after a confirmation, or reactivates it at once.
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import { useState } from 'react';

import { t } from '../../strings';
import { Button, ConfirmationSheet } from '../ui';

interface ActivationButtonProps {
  subject: 'lines' | 'fleet.drivers' | 'fleet.vehicles';
  isActive: boolean;
  isLoading: boolean;
  /** The reason why deactivation is not possible at present. */
  blockerMessage?: string;
  onChange: (isActive: boolean) => void;
}

export function ActivationButton({
  subject,
  isActive,
  isLoading,
  blockerMessage,
  onChange,
}: ActivationButtonProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t(`${subject}.activation.${isActive ? 'deactivate' : 'activate'}`)}
        icon={isActive ? CirclePause : CirclePlay}
        variant={isActive ? 'dangerTinted' : 'tinted'}
        isLoading={isLoading}
        onPress={() => (isActive ? setIsConfirming(true) : onChange(true))}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon={CirclePause}
        title={t(`${subject}.activation.title`)}
        message={t(`${subject}.activation.message`)}
        confirmLabel={t(`${subject}.activation.deactivate`)}
        isDestructive
        error={blockerMessage}
        isConfirmDisabled={!!blockerMessage}
        onConfirm={() => {
          setIsConfirming(false);
          onChange(false);
        }}
      />
    </>
  );
}
