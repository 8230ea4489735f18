// Opens the form that closes a range of dates. Closing the sheet keeps what was typed.
import { zodResolver } from '@hookform/resolvers/zod';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { LineScopeField } from '../../../components/lines/LineScopeField';
import {
  Button,
  DateField,
  FormDateField,
  FormTextField,
  Sheet,
  showToast,
} from '../../../components/ui';
import { useCity } from '../../../context/CityContext';
import { addDays } from '../../../helpers/dates';
import {
  closureSchema,
  type LineScope,
  MAX_CLOSURE_DAY_COUNT,
  MAX_CLOSURE_LEAD_DAYS,
} from '../../../helpers/lineNoticeSchemas';
import { useCreateClosures } from '../../../hooks/useClosures';
import { showFormError } from '../../../services/errorMessages';
import { t } from '../../../strings';

export function AddClosureButton({ initialScope }: { initialScope: LineScope }) {
  const { today } = useCity();
  const tomorrow = addDays(today, 1);
  const [isOpen, setIsOpen] = useState(false);
  const form = useForm({
    resolver: zodResolver(closureSchema),
    defaultValues: { line: initialScope, firstDate: tomorrow, lastDate: tomorrow, reason: '' },
  });
  const { control, setValue } = form;
  const [scope, firstDate] = useWatch({ control, name: ['line', 'firstDate'] });
  const create = useCreateClosures({
    onSuccess: () => {
      setIsOpen(false);
      form.reset();
      showToast(t('lines.closures.created'));
    },
    onError: error => showFormError(form, error),
  });
  const submit = form.handleSubmit(({ line, ...closure }) =>
    create.mutate({ body: { ...closure, lineId: line?.id ?? null } }),
  );

  function selectFirstDate(date: string): void {
    setValue('firstDate', date, { shouldValidate: true });
    setValue('lastDate', date);
  }

  return (
    <>
      <Button label={t('lines.closures.add')} icon={Plus} onPress={() => setIsOpen(true)} />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('lines.closures.formTitle')}
        message={t('lines.closures.formMessage')}
      >
        <LineScopeField value={scope} onChange={line => setValue('line', line)} />
        <DateField
          label={t('lines.closures.firstDate')}
          value={firstDate}
          onChange={selectFirstDate}
          minDate={today}
          maxDate={addDays(today, MAX_CLOSURE_LEAD_DAYS)}
          error={form.formState.errors.firstDate?.message}
        />
        <FormDateField
          control={control}
          name="lastDate"
          label={t('lines.closures.lastDate')}
          minDate={firstDate}
          maxDate={addDays(firstDate, MAX_CLOSURE_DAY_COUNT - 1)}
        />
        <FormTextField
          control={control}
          name="reason"
          label={t('lines.closures.reason')}
          placeholder={t('lines.closures.reasonPlaceholder')}
        />
        <Button label={t('lines.closures.submit')} isLoading={create.isPending} onPress={submit} />
      </Sheet>
    </>
  );
}
