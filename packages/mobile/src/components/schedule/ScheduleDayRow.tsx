// One weekday of the schedule: its times, which open the editor, and its on/off switch.
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet } from 'react-native';

import type { ScheduleDay, ScheduleLine } from '../../api';
import { formatScheduleTimes } from '../../helpers/rideDays';
import { formatWeekday } from '../../helpers/weekdays';
import { t } from '../../strings';
import { touchTarget } from '../../theme';
import { AppText, Icon, Row, SwitchRow, Touchable } from '../ui';

interface ScheduleDayRowProps {
  day: ScheduleDay;
  line: ScheduleLine;
  onEdit: () => void;
  onToggle: (isEnabled: boolean) => void;
}

export function ScheduleDayRow({ day, line, onEdit, onToggle }: ScheduleDayRowProps) {
  const dayName = formatWeekday(day.weekday);
  const offReason = t(day.isOperatingDay ? 'schedule.dayOff' : 'schedule.notOperating');
  const summary = day.isEnabled ? formatScheduleTimes(day) : offReason;
  return (
    <Row>
      <Touchable
        aria-label={t('schedule.editDay', { day: dayName, summary })}
        disabled={!day.isOperatingDay}
        onPress={onEdit}
        style={styles.summary}
      >
        <Row gap="sm">
          <AppText variant="label" color={day.isEnabled ? 'text' : 'textSecondary'}>
            {dayName}
          </AppText>
          {day.isOperatingDay && <Icon icon={Pencil} size={13} color="textSecondary" />}
        </Row>
        <AppText variant="caption" color="textSecondary">
          {summary}
        </AppText>
        {day.isEnabled && day.differsFromLine && (
          <AppText variant="caption" color="warning">
            {t('schedule.lineTimes', { times: formatScheduleTimes(line) })}
          </AppText>
        )}
      </Touchable>
      <SwitchRow
        label={t('schedule.rideOnDay', { day: dayName })}
        isLabelHidden
        value={day.isEnabled}
        isDisabled={!day.isOperatingDay}
        onChange={onToggle}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, minHeight: touchTarget.minimum, justifyContent: 'center' },
});
