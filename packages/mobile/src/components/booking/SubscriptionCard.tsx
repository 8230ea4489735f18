// The hero card of a paid period: its line, seat and remaining days.
import type { Subscription } from '../../api';
import { countDaysBetween, formatDate, formatRelativeDate } from '../../helpers/dates';
import { countRemainingDays } from '../../helpers/periods';
import { formatScheduleTimes } from '../../helpers/rideDays';
import { t } from '../../strings';
import { radius, spacing } from '../../theme';
import { AppText, Column, createThemedStyles, HeroCard, ProgressBar, Row } from '../ui';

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
  return (
    <HeroCard onPress={onPress}>
      <Row align="flex-start">
        <Column flex={1} gap="none">
          <AppText variant="caption" color="onHeroSecondary">
            {t(isForStaff ? 'riders.detail.subscription' : 'subscription.monthly')}
          </AppText>
          <AppText variant="title" color="onFill">
            {line.name}
          </AppText>
          <AppText variant="caption" color="onHeroSecondary">
            {formatScheduleTimes(line)}
          </AppText>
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
          {t('subscription.endsOn', { date: formatDate(endDate) })}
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
