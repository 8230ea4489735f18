// How far the user's own report has come: saved on the phone, sent, acknowledged.
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { formatCityTime } from '../../helpers/cityTime';
import { t } from '../../strings';
import { AppText, Card, Column, IconTile, type Step, Stepper } from '../ui';

const STATE_MARKS = {
  queued: { icon: CloudUpload, tone: 'warning' },
  open: { icon: RadioTower, tone: 'accent' },
  acknowledged: { icon: ShieldCheck, tone: 'success' },
} as const;

interface ReportProgressProps {
  /** A report without `createdAt` has not reached the server. */
  report: { reportedAt: string; createdAt?: string; acknowledgedAt?: string | null };
  isOnline: boolean;
  timeZone: string;
}

function buildSteps({ report, isOnline, timeZone }: ReportProgressProps): Step[] {
  const { reportedAt, createdAt, acknowledgedAt } = report;
  const sentStep: Omit<Step, 'title'> = createdAt
    ? { state: 'done', detail: formatCityTime(createdAt, timeZone) }
    : {
        state: 'current',
        detail: t(isOnline ? 'emergencies.steps.sending' : 'emergencies.steps.waitingForNetwork'),
        detailTone: 'warning',
      };
  const acknowledgedStep: Omit<Step, 'title'> = acknowledgedAt
    ? { state: 'done', detail: formatCityTime(acknowledgedAt, timeZone) }
    : {
        state: createdAt ? 'current' : 'upcoming',
        detail: createdAt && t('emergencies.steps.waitingForStaff'),
      };
  return [
    {
      title: t('emergencies.steps.saved'),
      state: 'done',
      detail: formatCityTime(reportedAt, timeZone),
    },
    { title: t('emergencies.steps.sent'), ...sentStep },
    { title: t('emergencies.steps.acknowledged'), ...acknowledgedStep },
  ];
}

export function ReportProgress(props: ReportProgressProps) {
  const { createdAt, acknowledgedAt } = props.report;
  const deliveredState = acknowledgedAt ? 'acknowledged' : 'open';
  const state = createdAt ? deliveredState : 'queued';
  return (
    <>
      <Column align="center" gap="sm" aria-live="assertive">
        <IconTile {...STATE_MARKS[state]} size={72} isRound />
        <AppText role="heading" variant="display" isCentered>
          {t(`emergencies.states.${state}.title`)}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {t(`emergencies.states.${state}.message`)}
        </AppText>
      </Column>
      <Card>
        <Stepper steps={buildSteps(props)} />
      </Card>
    </>
  );
}
