// One line in the staff's list: times, driver, price and how full it is.
import type { StaffLine } from '../../api';
import { findMissingAssignment } from '../../helpers/lineStatus';
import { formatMoney } from '../../helpers/numbers';
import { formatRideTimes } from '../../helpers/rideTimes';
import { joinDetails } from '../../helpers/text';
import { formatWeekdays } from '../../helpers/weekdays';
import { t } from '../../strings';
import { PillHeading } from '../management/PillHeading';
import { AppText, Card, Column, ProgressBar, Row, StatusPill } from '../ui';

export function LineCard({ line, onPress }: { line: StaffLine; onPress: () => void }) {
  const { occupiedSeatCount: occupied, capacity } = line;
  return (
    <Card onPress={onPress}>
      <PillHeading
        title={line.name}
        detail={joinDetails(formatRideTimes(line), formatWeekdays(line.operatingDays))}
        pill={<LineStatusPill line={line} />}
      />
      <ProgressBar progress={occupied / capacity} label={t('lines.occupancyLabel')} />
      <Row>
        <Column flex={1}>
          <AppText variant="caption" color="textSecondary">
            {joinDetails(line.driver.displayName, formatMoney(line.priceIqd))}
          </AppText>
        </Column>
        <AppText variant="caption" weight="semibold">
          {t('lines.occupancy', { occupied, capacity })}
        </AppText>
      </Row>
    </Card>
  );
}

function LineStatusPill({ line }: { line: StaffLine }) {
  const missingAssignment = findMissingAssignment(line);
  const freeSeatCount = line.capacity - line.occupiedSeatCount;
  if (!line.isActive) {
    return <StatusPill label={t('lines.status.inactive')} />;
  }
  if (missingAssignment) {
    return <StatusPill label={t(`lines.status.${missingAssignment}`)} tone="danger" />;
  }
  return (
    <StatusPill
      label={t('lines.freeSeats', { count: freeSeatCount })}
      tone={freeSeatCount > 0 ? 'accent' : 'neutral'}
    />
  );
}
