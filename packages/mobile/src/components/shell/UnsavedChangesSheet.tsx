// Asks whether to leave a form and discard its input.
import type { UnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { t } from '../../strings';
import { ConfirmationSheet } from '../ui';

export function UnsavedChangesSheet({ guard }: { guard: UnsavedChangesGuard }) {
  return (
    <ConfirmationSheet
      isOpen={guard.isPrompting}
      onClose={guard.keepEditing}
      onConfirm={guard.discardChanges}
      title={t('app.unsavedChanges.title')}
      message={t('app.unsavedChanges.message')}
      confirmLabel={t('app.unsavedChanges.discard')}
      cancelLabel={t('app.unsavedChanges.keepEditing')}
      isDestructive
    />
  );
}
