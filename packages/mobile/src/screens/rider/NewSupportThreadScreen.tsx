// The form that opens a support thread.
import { zodResolver } from '@hookform/resolvers/zod';
import Siren from 'lucide-react-native/icons/siren';
import { Controller, useForm } from 'react-hook-form';
import type { z } from 'zod';

import { UnsavedChangesSheet } from '../../components/shell/UnsavedChangesSheet';
import {
  Button,
  Field,
  FormTextField,
  Notice,
  Screen,
  SegmentedControl,
} from '../../components/ui';
import { newThreadSchema, SUPPORT_CATEGORIES } from '../../helpers/supportMessages';
import { generateUuid } from '../../helpers/uuid';
import { useCreateSupportThread } from '../../hooks/useSupport';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { RiderScreenProps } from '../../navigation/parameters';
import { showFormError } from '../../services/errorMessages';
import { t } from '../../strings';

type ThreadValues = z.infer<typeof newThreadSchema>;

const DEFAULT_VALUES: ThreadValues = { category: 'question', subject: '', text: '' };
const CATEGORY_OPTIONS = SUPPORT_CATEGORIES.map(value => ({
  value,
  label: t(`support.categories.${value}`),
}));

export function NewSupportThreadScreen({ navigation }: RiderScreenProps<'NewSupportThread'>) {
  const form = useForm({ resolver: zodResolver(newThreadSchema), defaultValues: DEFAULT_VALUES });
  const { subject: hasSubject, text: hasText } = form.formState.dirtyFields;
  const guard = useUnsavedChangesGuard(Boolean(hasSubject || hasText));
  const create = useCreateSupportThread({
    onSuccess: thread => {
      guard.allowLeaving();
      navigation.replace('SupportThread', { threadId: thread.id });
    },
    onError: error => showFormError(form, error),
  });

  function submitThread(values: ThreadValues): void {
    // An unchanged text keeps its id, so a retry after a lost response opens no second thread.
    const previousBody = create.variables?.body;
    const clientId = previousBody?.text === values.text ? previousBody.clientId : generateUuid();
    create.mutate({ body: { ...values, clientId } });
  }

  return (
    <Screen
      title={t('support.newThread')}
      footer={
        <Button
          label={t('support.form.submit')}
          isLoading={create.isPending}
          onPress={form.handleSubmit(submitThread)}
        />
      }
    >
      <Field label={t('support.form.category')}>
        <Controller
          control={form.control}
          name="category"
          render={({ field }) => (
            <SegmentedControl
              label={t('support.form.category')}
              options={CATEGORY_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Field>
      <FormTextField
        control={form.control}
        name="subject"
        label={t('support.form.subject')}
        placeholder={t('support.form.subjectPlaceholder')}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('text')}
      />
      <FormTextField
        control={form.control}
        name="text"
        label={t('support.form.text')}
        placeholder={t('support.form.textPlaceholder')}
        multiline
      />
      <Notice
        tone="neutral"
        icon={Siren}
        title={t('support.form.emergencyTitle')}
        message={t('support.form.emergencyMessage')}
        actionLabel={t('support.form.emergencyAction')}
        onAction={() => navigation.navigate('Emergency')}
      />
      <UnsavedChangesSheet guard={guard} />
    </Screen>
  );
}
