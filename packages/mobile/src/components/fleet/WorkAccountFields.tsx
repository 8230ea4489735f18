// The name and phone fields of a driver or staff account.
import type { Control, FieldPath } from 'react-hook-form';

import type { WorkAccountValues } from '../../helpers/fleetSchemas';
import { t } from '../../strings';
import { FormNumberField, FormTextField } from '../ui';

interface WorkAccountFieldsProps<Values extends WorkAccountValues> {
  control: Control<Values>;
  phoneHint?: string;
}

export function WorkAccountFields<Values extends WorkAccountValues>({
  control,
  phoneHint = t('fleet.account.phoneHint'),
}: WorkAccountFieldsProps<Values>) {
  return (
    <>
      <FormTextField
        control={control}
        name={'fullName' as FieldPath<Values>}
        label={t('fleet.account.fullName')}
        autoComplete="off"
      />
      <FormNumberField
        control={control}
        name={'phone' as FieldPath<Values>}
        label={t('fleet.account.phone')}
        placeholder={t('auth.phone.placeholder')}
        hint={phoneHint}
        inputMode="tel"
        autoComplete="off"
        isLeftToRight
      />
    </>
  );
}
