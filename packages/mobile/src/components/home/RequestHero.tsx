// The dark summary of an open request, for a rider who has no subscription card.
import type { SeatRequest } from '../../api';
import { formatRequestRoute, REQUEST_STEPS } from '../../helpers/requestProgress';
import { formatRideTimes } from '../../helpers/rideTimes';
import { joinDetails } from '../../helpers/text';
import { formatTimeOfDay } from '../../helpers/timeOfDay';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { t } from '../../strings';
import { AppText, Column, HeroCard, ProgressBar, Row } from '../ui';

export function RequestHero({ request, onPress }: { request: SeatRequest; onPress: () => void }) {
  const isNarrow = useIsNarrowWindow();
  const { assignment } = request;
  const stepCount = REQUEST_STEPS.length;
  const step = REQUEST_STEPS.findIndex(name => name === request.status) + 1;
  const progressLabel = t('home.request.progress', { step, stepCount });
  return (
    <HeroCard onPress={onPress}>
      <Column gap="xs">
        <AppText variant="caption" color="onHeroSecondary">
          {t('home.request.overline')}
        </AppText>
        <AppText variant={isNarrow ? 'heading' : 'title'} weight="bold" color="onFill">
          {assignment?.line.name ?? formatRequestRoute(request)}
        </AppText>
        <AppText variant="caption" color="onHeroSecondary">
          {assignment
            ? joinDetails(
                t('common.seats.label', { number: assignment.seatNumber }),
                t('home.trips.pickup', { time: formatTimeOfDay(assignment.pickup.time) }),
              )
            : formatRideTimes(request)}
        </AppText>
      </Column>
      <ProgressBar progress={step / stepCount} label={progressLabel} isOnHero />
      <Row justify="space-between">
        <AppText variant="caption" weight="semibold" color="onFill">
          {t(`requests.statuses.${request.status}`)}
        </AppText>
        <AppText variant="caption" color="onHeroSecondary">
          {progressLabel}
        </AppText>
      </Row>
    </HeroCard>
  );
}
