// Edits the account's name and rider type.
import { ProfileFields } from '../../components/account/ProfileFields';
import { UnsavedChangesSheet } from '../../components/shell/UnsavedChangesSheet';
import { Button, Screen } from '../../components/ui';
import { useEditorExit } from '../../hooks/useEditorExit';
import { useProfileForm } from '../../hooks/useProfile';
import { t } from '../../strings';

export function EditProfileScreen() {
  const { form, isRider, submit, isSaving } = useProfileForm(() => exitAfterSave());
  const { guard, exitAfterSave } = useEditorExit(form.formState.isDirty);

  return (
    <Screen
      title={t('account.editProfile')}
      footer={<Button label={t('common.save')} isLoading={isSaving} onPress={submit} />}
    >
      <ProfileFields control={form.control} isRider={isRider} />
      <UnsavedChangesSheet guard={guard} />
    </Screen>
  );
}
