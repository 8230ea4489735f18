// The profile form's fields: the full name and, for riders, the rider type.
import Backpack from 'lucide-react-native/icons/backpack';
import Briefcase from 'lucide-react-native/icons/briefcase';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { Controller, type Control } from 'react-hook-form';

import { RIDER_TYPES, type ProfileValues } from '../../helpers/profileSchema';
import { t } from '../../strings';
import { Field, FormTextField, RadioCards } from '../ui';

const RIDER_TYPE_ICONS = { student: GraduationCap, pupil: Backpack, employee: Briefcase };

const RIDER_TYPE_OPTIONS = RIDER_TYPES.map(value => ({
  value,
  label: t(`account.riderTypes.${value}`),
  icon: RIDER_TYPE_ICONS[value],
}));

export function ProfileFields({
  control,
  isRider,
}: {
  control: Control<ProfileValues>;
  isRider: boolean;
}) {
  return (
    <>
      <FormTextField
        control={control}
        name="fullName"
        label={t('account.fullName')}
        autoComplete="name"
        enterKeyHint="done"
      />
      {isRider && (
        <Controller
          control={control}
          name="riderType"
          render={({ field, fieldState }) => (
            <Field label={t('account.riderType')} error={fieldState.error?.message}>
              <RadioCards
                label={t('account.riderType')}
                options={RIDER_TYPE_OPTIONS}
                value={field.value}
                onChange={field.onChange}
              />
            </Field>
          )}
        />
      )}
    </>
  );
}
