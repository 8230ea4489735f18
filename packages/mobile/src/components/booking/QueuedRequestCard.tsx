// A request in the staff's queue.
import type { StaffSeatRequest } from '../../api';
import { formatRequestRoute } from '../../helpers/requestProgress';
import { formatRideTimes } from '../../helpers/rideTimes';
import { joinDetails } from '../../helpers/text';
import { t } from '../../strings';
import { PillHeading } from '../management/PillHeading';
import { AppText, Avatar, Card, Row, StatusPill } from '../ui';
import { useDateTimeFormatter } from './useDateTimeFormatter';

function QueueStatus({ request }: { request: StaffSeatRequest }) {
  if (request.status === 'submitted') {
    return <StatusPill label={t('requests.queue.isNew')} tone="accent" />;
  }
  if (request.holdReleasedAt) {
    return <StatusPill label={t('requests.queue.holdReleased')} tone="warning" />;
  }
  return request.status === 'under_review' ? (
    <StatusPill label={t('requests.statuses.under_review')} />
  ) : null;
}

interface QueuedRequestCardProps {
  request: StaffSeatRequest;
  onPress: () => void;
}

export function QueuedRequestCard({ request, onPress }: QueuedRequestCardProps) {
  const formatDateTime = useDateTimeFormatter();
  const { rider, assignment, holdExpiresAt } = request;
  return (
    <Card gap="sm" onPress={onPress}>
      <Row>
        <Avatar name={rider.fullName} />
        <PillHeading
          title={rider.fullName}
          detail={formatDateTime(request.createdAt)}
          pill={<QueueStatus request={request} />}
        />
      </Row>
      <AppText variant="caption">
        {joinDetails(
          assignment?.line.name ?? formatRequestRoute(request),
          formatRideTimes(request),
        )}
      </AppText>
      {assignment && holdExpiresAt && (
        <AppText variant="caption" color="warning">
          {t('requests.queue.heldSeat', {
            number: assignment.seatNumber,
            deadline: formatDateTime(holdExpiresAt),
          })}
        </AppText>
      )}
    </Card>
  );
}
