// Reminds the rider that the vehicle keeps the line's times, whatever the form says.
import Clock from 'lucide-react-native/icons/clock';

import type { ScheduleLine } from '../../api';
import { formatScheduleTimes } from '../../helpers/rideDays';
import { t } from '../../strings';
import { Notice } from '../ui';

export function LineTimesNotice({ line }: { line: ScheduleLine }) {
  return (
    <Notice
      icon={Clock}
      title={t('schedule.lineTimesTitle')}
      message={t('schedule.lineTimesMessage', { times: formatScheduleTimes(line) })}
    />
  );
}
