// An open request on Home: its progress and, once a seat is held, the way to pay.
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Search from 'lucide-react-native/icons/search';

import type { AssignedSeat, SeatRequest } from '../../api';
import { formatCityDateTime } from '../../helpers/cityTime';
import { formatMoney } from '../../helpers/numbers';
import { formatRequestRoute, REQUEST_STEPS } from '../../helpers/requestProgress';
import { formatRideTimes } from '../../helpers/rideTimes';
import { joinDetails } from '../../helpers/text';
import { formatTimeOfDay } from '../../helpers/timeOfDay';
import { t } from '../../strings';
import { AppText, Button, Card, Column, HeroCard, ListRow, Notice, ProgressBar, Row } from '../ui';

interface OpenRequestCardProps {
  request: SeatRequest;
  now: number;
  timeZone: string;
  onOpen: () => void;
  onPay: () => void;
}

function PayPrompt({
  request,
  assignment,
  now,
  timeZone,
  onPay,
}: OpenRequestCardProps & { assignment: AssignedSeat }) {
  const { holdExpiresAt } = request;
  return (
    <Card>
      <ListRow
        icon={Hourglass}
        tone="warning"
        title={t('home.request.ready')}
        subtitle={
          holdExpiresAt &&
          t('home.request.holdDeadline', {
            dateTime: formatCityDateTime(holdExpiresAt, now, timeZone),
          })
        }
      />
      <Button
        label={t('payments.pay', { amount: formatMoney(assignment.line.priceIqd) })}
        icon={Lock}
        onPress={onPay}
      />
    </Card>
  );
}

function ReviewStatus({ request, onOpen }: OpenRequestCardProps) {
  const status = request.status === 'submitted' ? 'submitted' : 'under_review';
  return (
    <Card>
      <ListRow
        icon={Search}
        tone="accent"
        title={t(`home.request.${status}.title`)}
        subtitle={t(`home.request.${status}.message`)}
      />
      {request.staffNote !== '' && (
        <Notice tone="neutral" icon={MessageSquareText} message={request.staffNote} />
      )}
      <Button label={t('home.request.details')} variant="tinted" onPress={onOpen} />
    </Card>
  );
}

/** The dark summary card, for a rider who has no subscription card to take that position. */
export function RequestHero({ request, onPress }: { request: SeatRequest; onPress: () => void }) {
  const { assignment } = request;
  const stepCount = REQUEST_STEPS.length;
  const step = REQUEST_STEPS.findIndex(name => name === request.status) + 1;
  const progressLabel = t('home.request.progress', { step, stepCount });
  return (
    <HeroCard onPress={onPress}>
      <Column gap="xs">
        <AppText variant="caption" color="onHeroSecondary">
          {t('home.request.eyebrow')}
        </AppText>
        <AppText variant="title" color="onFill">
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

export function OpenRequestCard(props: OpenRequestCardProps) {
  const { assignment } = props.request;
  return assignment ? (
    <PayPrompt {...props} assignment={assignment} />
  ) : (
    <ReviewStatus {...props} />
  );
}
