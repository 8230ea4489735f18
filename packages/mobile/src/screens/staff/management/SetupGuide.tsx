// Leads a new installation through its first vehicle, driver and line.
import Plus from 'lucide-react-native/icons/plus';

import type { LineCounts } from '../../../api';
import { Button, Card, EmptyState, Screen, Stepper } from '../../../components/ui';
import { t } from '../../../strings';

interface SetupGuideProps {
  counts: LineCounts;
  onOpenForm: (routeName: 'VehicleForm' | 'DriverForm' | 'LineForm' | 'Fleet') => void;
}

export function SetupGuide({ counts, onOpenForm }: SetupGuideProps) {
  const lineStep = { name: 'line', routeName: 'LineForm', isDone: false } as const;
  const steps = [
    { name: 'vehicle', routeName: 'VehicleForm', isDone: counts.assignableVehicleCount > 0 },
    { name: 'driver', routeName: 'DriverForm', isDone: counts.assignableDriverCount > 0 },
    lineStep,
  ] as const;
  const currentStep = steps.find(step => !step.isDone) ?? lineStep;
  return (
    <Screen
      title={t('lines.title')}
      footer={
        <>
          <Button
            label={t(`lines.setup.${currentStep.name}.title`)}
            icon={Plus}
            onPress={() => onOpenForm(currentStep.routeName)}
          />
          <Button
            label={t('fleet.title')}
            variant="plain"
            size="small"
            onPress={() => onOpenForm('Fleet')}
          />
        </>
      }
    >
      <EmptyState
        illustration="route"
        title={t('lines.setup.title')}
        message={t('lines.setup.message')}
      />
      <Card>
        <Stepper
          steps={steps.map(step => ({
            title: t(`lines.setup.${step.name}.title`),
            detail: t(`lines.setup.${step.name}.detail`),
            state: step === currentStep ? 'current' : step.isDone ? 'done' : 'upcoming',
          }))}
        />
      </Card>
    </Screen>
  );
}
