// The hero card of a paid period: its line, seat and remaining days.
import type { Subscription } from '../../api';
import { countDaysBetween, formatCalendarDate, formatRelativeDate } from '../../helpers/dates';
import { countRemainingDays } from '../../helpers/periods';
import { formatScheduleTimes } from '../../helpers/rideDays';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { t } from '../../strings';
import { radius, spacing } from '../../theme';
import { AppText, Column, createThemedStyles, HeroCard, ProgressBar, Row } from '../ui';

/** A longer line name takes three lines at the title's size. */
const MAX_TITLE_LENGTH = 36;

interface SubscriptionCardProps {
  subscription: Pick<Subscription, 'line' | 'seatNumber' | 'startDate' | 'endDate'>;
  today: string;
  onPress?: () => void;
  /** Uses labels that do not address the rider. */
  isForStaff?: boolean;
}

export function SubscriptionCard({
  subscription,
  today,
  onPress,
  isForStaff,
}: SubscriptionCardProps) {
  const styles = useStyles();
  const { line, seatNumber, startDate, endDate } = subscription;
  const remainingDayCount = countRemainingDays(subscription, today);
  const isCompact = useIsNarrowWindow() || line.name.length > MAX_TITLE_LENGTH;
  const hasTimesRow = isCompact || line.endsNextDay;
  const times = (
    <AppText variant="caption" color="onHeroSecondary">
      {formatScheduleTimes(line)}
    </AppText>
  );
  return (
    <HeroCard onPress={onPress}>
      <Row align="flex-start">
        <Column flex={1} gap="none">
          <AppText variant="caption" color="onHeroSecondary">
            {t(isForStaff ? 'riders.detail.subscription' : 'subscription.monthly')}
          </AppText>
          <AppText variant={isCompact ? 'heading' : 'title'} weight="bold" color="onFill">
            {line.name}
          </AppText>
          {!hasTimesRow && times}
        </Column>
        <Column gap="none" align="center" style={styles.seat}>
          <AppText variant="micro" color="onFill">
            {t(isForStaff ? 'riders.detail.seat' : 'subscription.yourSeat')}
          </AppText>
          <AppText variant="display" color="onFill">
            {seatNumber}
          </AppText>
        </Column>
      </Row>
      {hasTimesRow && times}
      <ProgressBar
        isOnHero
        label={t('subscription.progress')}
        progress={remainingDayCount / countDaysBetween(startDate, endDate)}
      />
      <Row justify="space-between" gap="xs" isWrapping>
        <AppText variant="caption" weight="bold" color="onFill">
          {today < startDate
            ? t('subscription.startsOn', { date: formatRelativeDate(startDate, today) })
            : t('subscription.daysLeft', { count: remainingDayCount })}
        </AppText>
        <AppText variant="caption" color="onHeroSecondary">
          {t('subscription.endsOn', { date: formatCalendarDate(endDate) })}
        </AppText>
      </Row>
    </HeroCard>
  );
}

const useStyles = createThemedStyles(colors => ({
  seat: {
    minWidth: 64,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.sm,
    borderRadius: radius.lg,
    backgroundColor: colors.accentFill,
  },
}));
