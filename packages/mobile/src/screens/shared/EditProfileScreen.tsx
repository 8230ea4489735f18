// Edits the account's name and rider type.
import { ProfileFields } from '../../components/account/ProfileFields';
import { UnsavedChangesSheet } from '../../components/shell/UnsavedChangesSheet';
import { Button, Screen } from '../../components/ui';
import { useProfileForm } from '../../hooks/useProfile';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { SharedScreenProps } from '../../navigation/parameters';
import { showToast } from '../../services/toast';
import { t } from '../../strings';

export function EditProfileScreen({ navigation }: SharedScreenProps<'EditProfile'>) {
  const { form, isRider, submit, isSaving } = useProfileForm(handleSaved);
  const guard = useUnsavedChangesGuard(form.formState.isDirty);

  function handleSaved(): void {
    showToast(t('common.saved'));
    guard.allowLeaving();
    navigation.goBack();
  }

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
