// Requests a seat in three steps, or explains why the rider cannot request one now.
import { zodResolver } from '@hookform/resolvers/zod';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useForm } from 'react-hook-form';
import { BackHandler } from 'react-native';

import type { RequestEligibility, RiderType } from '../../api';
import { DestinationStep, StartStep, TimesStep } from '../../components/booking/NewRequestSteps';
import { UnsavedChangesSheet } from '../../components/shell/UnsavedChangesSheet';
import {
  Button,
  CardSkeleton,
  EmptyState,
  Notice,
  ProgressBar,
  QueryState,
  Screen,
  showToast,
} from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { formatCalendarDate } from '../../helpers/dates';
import { type RequestFormValues, requestSchema } from '../../helpers/requestSchema';
import { useRequestEligibility, useSubmitRequest } from '../../hooks/useRequests';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { RiderScreenProps } from '../../navigation/parameters';
import { t } from '../../strings';

type Navigation = RiderScreenProps<'NewRequest'>['navigation'];

const STEPS = [
  { name: 'start', fields: ['startLabel', 'start'] },
  { name: 'destination', fields: ['destinationName', 'destination'] },
  { name: 'times', fields: ['returnTime'] },
] as const;

const USUAL_DESTINATION_TYPES = {
  student: 'university',
  pupil: 'school',
  employee: 'work',
} as const;

function buildDefaultValues(riderType: RiderType | null): RequestFormValues {
  return {
    start: null,
    startLabel: '',
    destination: null,
    destinationType: USUAL_DESTINATION_TYPES[riderType ?? 'student'],
    destinationName: '',
    arrivalTime: '08:00',
    returnTime: '14:30',
    endsNextDay: false,
    scheduleMode: 'weekly',
  };
}

export function NewRequestScreen({ navigation }: RiderScreenProps<'NewRequest'>) {
  const query = useRequestEligibility();
  if (query.data?.blocker === null) {
    return <RequestForm navigation={navigation} paidUntilDate={query.data.paidUntilDate} />;
  }
  return (
    <Screen title={t('requests.newRequest')}>
      <QueryState query={query} skeleton={<CardSkeleton height={420} />}>
        {eligibility => <BlockedState navigation={navigation} eligibility={eligibility} />}
      </QueryState>
    </Screen>
  );
}

interface BlockedStateProps {
  navigation: Navigation;
  eligibility: RequestEligibility;
}

function BlockedState({ navigation, eligibility }: BlockedStateProps) {
  const { blocker, openRequestId, allowedFromDate } = eligibility;
  if (openRequestId !== null) {
    return (
      <EmptyState
        illustration="requests"
        title={t('requests.blocked.open_request.title')}
        message={t('requests.blocked.open_request.message')}
        actionLabel={t('requests.viewRequest')}
        onAction={() => navigation.replace('RequestDetail', { requestId: openRequestId })}
      />
    );
  }
  if (blocker === 'paid_period' && allowedFromDate) {
    return (
      <EmptyState
        illustration="seat"
        title={t('requests.blocked.paid_period.title')}
        message={t('requests.blocked.paid_period.message', {
          date: formatCalendarDate(allowedFromDate),
        })}
        actionLabel={t('requests.blocked.paid_period.action')}
        onAction={() => navigation.replace('NewSupportThread')}
      />
    );
  }
  return (
    <EmptyState
      illustration="calendar"
      title={t('requests.blocked.renewal_in_progress.title')}
      message={t('requests.blocked.renewal_in_progress.message')}
      actionLabel={t('requests.blocked.renewal_in_progress.action')}
      onAction={() => navigation.replace('Subscription')}
    />
  );
}

interface RequestFormProps {
  navigation: Navigation;
  paidUntilDate: string | null;
}

function RequestForm({ navigation, paidUntilDate }: RequestFormProps) {
  const { user } = useSession();
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[stepIndex] ?? STEPS[0];
  const form = useForm({
    resolver: zodResolver(requestSchema),
    defaultValues: buildDefaultValues(user.riderType),
  });
  const guard = useUnsavedChangesGuard(form.formState.isDirty);
  const submit = useSubmitRequest({
    onSuccess: () => {
      guard.allowLeaving();
      showToast(t('requests.form.submitted'));
      navigation.popTo('Tabs', { screen: 'MyRequests' });
    },
  });

  const goToPreviousStep = useCallback(() => {
    setStepIndex(Math.max(0, stepIndex - 1));
    return stepIndex > 0;
  }, [stepIndex]);
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', goToPreviousStep);
      return () => subscription.remove();
    }, [goToPreviousStep]),
  );

  async function finishStep(): Promise<void> {
    if (step.name === 'times') {
      await form.handleSubmit(body => submit.mutate({ body }))();
    } else if (await form.trigger(step.fields)) {
      setStepIndex(stepIndex + 1);
    }
  }

  const stepCount = t('requests.form.stepCount', { number: stepIndex + 1, total: STEPS.length });
  return (
    <Screen
      overline={stepCount}
      title={t(`requests.form.titles.${step.name}`)}
      onBack={stepIndex > 0 ? goToPreviousStep : undefined}
      footer={
        <Button
          label={t(`requests.form.actions.${step.name}`)}
          isLoading={submit.isPending}
          onPress={finishStep}
        />
      }
    >
      <ProgressBar label={stepCount} progress={(stepIndex + 1) / STEPS.length} />
      {step.name === 'start' && <StartStep form={form} />}
      {step.name === 'destination' && <DestinationStep form={form} />}
      {step.name === 'times' && (
        <>
          <TimesStep form={form} onEditStep={setStepIndex} />
          <Notice
            message={
              paidUntilDate
                ? t('requests.form.startsAfterPeriod', { date: formatCalendarDate(paidUntilDate) })
                : t('requests.form.noPaymentYet')
            }
          />
        </>
      )}
      <UnsavedChangesSheet guard={guard} />
    </Screen>
  );
}
