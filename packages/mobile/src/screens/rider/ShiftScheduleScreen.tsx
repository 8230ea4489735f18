// Sets one shift, which overwrites all seven weekdays after a confirmation.
import { zodResolver } from '@hookform/resolvers/zod';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import type { ScheduleLine, Shift } from '../../api';
import { LineTimesNotice } from '../../components/schedule/LineTimesNotice';
import { RideTimesFields } from '../../components/schedule/RideTimesFields';
import { UnsavedChangesSheet } from '../../components/shell/UnsavedChangesSheet';
import {
  Button,
  ConfirmationSheet,
  FormWeekdayPicker,
  ListCard,
  ListRow,
  Screen,
} from '../../components/ui';
import { formatShiftTimes } from '../../helpers/rideDays';
import { shiftSchema } from '../../helpers/scheduleSchemas';
import { formatWeekdays } from '../../helpers/weekdays';
import { useEditorExit } from '../../hooks/useEditorExit';
import { useRevalidation } from '../../hooks/useRevalidation';
import { useSaveShift } from '../../hooks/useSchedule';
import { showFormError } from '../../services/errorMessages';
import { t } from '../../strings';
import { ScheduleFormLoader } from './ScheduleFormLoader';

interface ShiftFormProps {
  shift: Shift | null;
  line: ScheduleLine;
}

function ShiftForm({ shift, line }: ShiftFormProps) {
  const form = useForm({
    resolver: zodResolver(shiftSchema),
    defaultValues: shift ?? {
      startTime: line.arrivalTime,
      endTime: line.returnTime,
      endsNextDay: line.endsNextDay,
      weekdays: line.operatingDays,
    },
  });
  useRevalidation(form);
  const { guard, exitAfterSave } = useEditorExit(form.formState.isDirty, t('schedule.shift.saved'));
  const [shiftToConfirm, setShiftToConfirm] = useState<Shift | null>(null);
  const save = useSaveShift({
    onSuccess: exitAfterSave,
    onError: error => {
      setShiftToConfirm(null);
      showFormError(form, error);
    },
  });

  return (
    <Screen
      title={t('schedule.shift.title')}
      footer={
        <Button label={t('schedule.shift.submit')} onPress={form.handleSubmit(setShiftToConfirm)} />
      }
    >
      <RideTimesFields
        control={form.control}
        mode="shift"
        startName="startTime"
        endName="endTime"
        nextDayName="endsNextDay"
      />
      <FormWeekdayPicker
        control={form.control}
        name="weekdays"
        label={t('schedule.shift.weekdays')}
        allowedWeekdays={line.operatingDays}
      />
      <LineTimesNotice line={line} />
      {shiftToConfirm && (
        <ConfirmationSheet
          isOpen
          onClose={() => setShiftToConfirm(null)}
          onConfirm={() => save.mutate({ body: shiftToConfirm })}
          isLoading={save.isPending}
          title={t('schedule.shift.confirmTitle')}
          message={t('schedule.shift.confirmMessage')}
          confirmLabel={t('schedule.shift.confirm')}
        >
          <ListCard>
            <ListRow
              icon={Repeat}
              tone="accent"
              title={formatShiftTimes(shiftToConfirm)}
              subtitle={formatWeekdays(shiftToConfirm.weekdays)}
            />
          </ListCard>
        </ConfirmationSheet>
      )}
      <UnsavedChangesSheet guard={guard} />
    </Screen>
  );
}

export function ShiftScheduleScreen() {
  return (
    <ScheduleFormLoader title={t('schedule.shift.title')}>
      {(schedule, line) => <ShiftForm shift={schedule.shift} line={line} />}
    </ScheduleFormLoader>
  );
}
