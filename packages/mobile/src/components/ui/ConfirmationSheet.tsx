// A sheet that names an action's consequence and asks for confirmation.

import { t } from '../../strings';
import { Button } from './Button';
import { type IconComponent, IconTile } from './Icon';
import { Column } from './Layout';
import { Notice } from './Notice';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmationSheetProps extends SheetProps {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => unknown;
  isDestructive?: boolean;
  isLoading?: boolean;
  isConfirmDisabled?: boolean;
  error?: string | null;
  icon?: IconComponent;
  buttonSize?: 'regular' | 'driver';
}

export function ConfirmationSheet({
  confirmLabel,
  cancelLabel = t('common.dismiss'),
  onConfirm,
  isDestructive = false,
  isLoading,
  isConfirmDisabled,
  error,
  icon,
  buttonSize,
  children,
  ...sheetProps
}: ConfirmationSheetProps) {
  return (
    <Sheet
      leading={icon && <IconTile icon={icon} tone={isDestructive ? 'danger' : 'accent'} isRound />}
      {...sheetProps}
    >
      {children}
      {!!error && <Notice tone="danger" message={error} />}
      <Column gap="sm">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          size={buttonSize}
          isLoading={isLoading}
          isDisabled={isConfirmDisabled}
          onPress={onConfirm}
        />
        <Button
          label={cancelLabel}
          variant="secondary"
          size={buttonSize}
          onPress={sheetProps.onClose}
        />
      </Column>
    </Sheet>
  );
}
