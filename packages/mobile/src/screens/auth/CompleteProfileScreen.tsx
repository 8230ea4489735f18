// The last step of a new user's sign-in: name and rider type.
import { ProfileFields } from '../../components/account/ProfileFields';
import { AppText, Button, Screen } from '../../components/ui';
import { useProfileForm, useSignOut } from '../../hooks/useProfile';
import { t } from '../../strings';

export function CompleteProfileScreen() {
  const { form, isRider, submit, isSaving } = useProfileForm();
  const signOut = useSignOut();
  return (
    <Screen
      title={t('auth.profile.title')}
      footer={<Button label={t('auth.profile.submit')} isLoading={isSaving} onPress={submit} />}
    >
      <AppText color="textSecondary">{t('auth.profile.message')}</AppText>
      <ProfileFields control={form.control} isRider={isRider} />
      <Button variant="plain" label={t('auth.profile.otherPhone')} onPress={signOut} />
    </Screen>
  );
}
