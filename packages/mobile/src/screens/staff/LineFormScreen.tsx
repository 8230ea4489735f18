// Creates a line, or edits one.
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { FormProvider, useForm } from 'react-hook-form';

import type { StaffLine } from '../../api';
import { QueryScreen } from '../../components/management/QueryScreen';
import { UnsavedChangesSheet } from '../../components/shell/UnsavedChangesSheet';
import { Button, Notice, Screen, showToast } from '../../components/ui';
import { buildLineFormValues, lineSchema, NEW_LINE_VALUES } from '../../helpers/lineSchema';
import { useEditorExit } from '../../hooks/useEditorExit';
import { useCreateLine, useLine, useUpdateLine } from '../../hooks/useLines';
import type { StaffNavigation, StaffScreenProps } from '../../navigation/parameters';
import { showFormError } from '../../services/errorMessages';
import { t } from '../../strings';
import { AssignmentSection, PlacesSection, TimesSection } from './management/LineFormSections';

export function LineFormScreen({ route }: StaffScreenProps<'LineForm'>) {
  const lineId = route.params?.lineId;
  const query = useLine(lineId);
  if (!lineId) {
    return <LineForm />;
  }
  return (
    <QueryScreen title={t('lines.form.editTitle')} query={query}>
      {line => <LineForm line={line} />}
    </QueryScreen>
  );
}

function LineForm({ line }: { line?: StaffLine }) {
  const navigation = useNavigation<StaffNavigation>();
  const form = useForm({
    resolver: zodResolver(lineSchema),
    defaultValues: line ? buildLineFormValues(line) : NEW_LINE_VALUES,
  });
  const { guard, exitAfterSave } = useEditorExit(form.formState.isDirty);
  const onError = (error: unknown) => showFormError(form, error);
  const update = useUpdateLine({ onSuccess: exitAfterSave, onError });
  const create = useCreateLine({
    onSuccess: ({ id }) => {
      showToast(t('lines.form.created'));
      guard.allowLeaving();
      navigation.replace('LineDetail', { lineId: id });
    },
    onError,
  });
  const submit = form.handleSubmit(body =>
    line ? update.mutate({ path: { lineId: line.id }, body }) : create.mutate({ body }),
  );
  const hasRiders = !!line?.occupiedSeatCount;

  return (
    <Screen
      title={t(line ? 'lines.form.editTitle' : 'lines.add')}
      overline={line?.name}
      footer={
        <>
          {Object.keys(form.formState.errors).length > 0 && (
            <Notice tone="danger" message={t('lines.form.hasErrors')} />
          )}
          <Button
            label={t(line ? 'common.save' : 'lines.form.create')}
            isLoading={create.isPending || update.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <FormProvider {...form}>
        <PlacesSection />
        <TimesSection hasRiders={hasRiders} />
        <AssignmentSection hasRiders={hasRiders} />
      </FormProvider>
      <UnsavedChangesSheet guard={guard} />
    </Screen>
  );
}
