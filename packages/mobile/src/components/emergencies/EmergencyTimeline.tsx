// When a report arrived, and who acknowledged and closed it.
import type { StaffEmergency } from '../../api';
import { formatCityDateTime } from '../../helpers/cityTime';
import { joinDetails } from '../../helpers/text';
import { t } from '../../strings';
import { Card, type Step, Stepper } from '../ui';

interface EmergencyTimelineProps {
  emergency: StaffEmergency;
  now: number;
  timeZone: string;
}

export function EmergencyTimeline({ emergency, now, timeZone }: EmergencyTimelineProps) {
  const events = [
    {
      key: 'received',
      time: emergency.createdAt,
      detail: emergency.isEscalated && t('emergencies.staff.escalated'),
    },
    { key: 'acknowledged', time: emergency.acknowledgedAt, detail: emergency.acknowledgedByName },
    { key: 'closed', time: emergency.closedAt, detail: emergency.closedByName },
  ] as const;
  const currentIndex = events.findIndex(event => event.time === null);
  const steps = events.map(({ key, time, detail }, index): Step => {
    const title = t(`emergencies.staff.steps.${key}`);
    return time === null
      ? { title, state: index === currentIndex ? 'current' : 'upcoming' }
      : {
          title,
          state: 'done',
          detail: joinDetails(formatCityDateTime(time, now, timeZone), detail),
        };
  });
  return (
    <Card>
      <Stepper steps={steps} />
    </Card>
  );
}
