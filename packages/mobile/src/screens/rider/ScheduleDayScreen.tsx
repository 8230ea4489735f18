// Edits one weekday of the schedule and leaves the other six unchanged.
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import type { ScheduleDay, ScheduleLine } from '../../api';
import { LineTimesNotice } from '../../components/schedule/LineTimesNotice';
import { RideTimesFields } from '../../components/schedule/RideTimesFields';
import { UnsavedChangesSheet } from '../../components/shell/UnsavedChangesSheet';
import { Button, FormSwitchRow, ListCard, Screen } from '../../components/ui';
import { scheduleDaySchema } from '../../helpers/scheduleSchemas';
import { formatWeekday } from '../../helpers/weekdays';
import { useEditorExit } from '../../hooks/useEditorExit';
import { useRevalidation } from '../../hooks/useRevalidation';
import { useUpdateScheduleDay } from '../../hooks/useSchedule';
import type { RiderScreenProps } from '../../navigation/parameters';
import { showFormError } from '../../services/errorMessages';
import { t } from '../../strings';
import { ScheduleFormLoader } from './ScheduleFormLoader';

interface ScheduleDayFormProps {
  title: string;
  day: ScheduleDay;
  line: ScheduleLine;
}

function ScheduleDayForm({ title, day, line }: ScheduleDayFormProps) {
  const { weekday, isEnabled, arrivalTime, returnTime, endsNextDay } = day;
  const dayName = formatWeekday(weekday);
  const form = useForm({
    resolver: zodResolver(scheduleDaySchema),
    defaultValues: { isEnabled, arrivalTime, returnTime, endsNextDay },
  });
  useRevalidation(form);
  const { guard, exitAfterSave } = useEditorExit(
    form.formState.isDirty,
    t('schedule.daySaved', { day: dayName }),
  );
  const update = useUpdateScheduleDay({
    onSuccess: exitAfterSave,
    onError: error => showFormError(form, error),
  });
  const submit = form.handleSubmit(body => update.mutate({ path: { weekday }, body }));

  return (
    <Screen
      title={title}
      footer={<Button label={t('common.save')} isLoading={update.isPending} onPress={submit} />}
    >
      <ListCard>
        <FormSwitchRow
          control={form.control}
          name="isEnabled"
          label={t('schedule.rideOnDay', { day: dayName })}
          description={t('schedule.day.description')}
        />
      </ListCard>
      <RideTimesFields
        control={form.control}
        mode="weekly"
        startName="arrivalTime"
        endName="returnTime"
        nextDayName="endsNextDay"
      />
      <LineTimesNotice line={line} />
      <UnsavedChangesSheet guard={guard} />
    </Screen>
  );
}

export function ScheduleDayScreen({ route }: RiderScreenProps<'ScheduleDay'>) {
  const { weekday } = route.params;
  const title = t('schedule.day.title', { day: formatWeekday(weekday) });
  return (
    <ScheduleFormLoader title={title}>
      {(schedule, line) => {
        const day = schedule.days.find(item => item.weekday === weekday);
        return day && <ScheduleDayForm title={title} day={day} line={line} />;
      }}
    </ScheduleFormLoader>
  );
}
