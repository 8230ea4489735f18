// The hero card of a line for staff: name, times, days, price and how full it is.
import type { StaffLine } from '../../api';
import { formatMoney } from '../../helpers/numbers';
import { formatRideTimes } from '../../helpers/rideTimes';
import { joinDetails } from '../../helpers/text';
import { formatWeekdays } from '../../helpers/weekdays';
import { t } from '../../strings';
import { AppText, Column, HeroCard, ProgressBar, Row } from '../ui';

export function LineHero({ line }: { line: StaffLine }) {
  const { occupiedSeatCount: occupied, capacity } = line;
  return (
    <HeroCard>
      <Column gap="none">
        <AppText variant="title" color="onFill">
          {line.name}
        </AppText>
        <AppText variant="caption" color="onHeroSecondary">
          {joinDetails(formatRideTimes(line), formatWeekdays(line.operatingDays))}
        </AppText>
      </Column>
      <ProgressBar isOnHero progress={occupied / capacity} label={t('lines.occupancyLabel')} />
      <Row justify="space-between" gap="xs" isWrapping>
        <AppText variant="caption" weight="bold" color="onFill">
          {t('lines.detail.occupancy', { occupied, capacity })}
        </AppText>
        <AppText variant="caption" color="onHeroSecondary">
          {t('lines.detail.monthlyPrice', { price: formatMoney(line.priceIqd) })}
        </AppText>
      </Row>
    </HeroCard>
  );
}
