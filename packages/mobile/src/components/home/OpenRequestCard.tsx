// An open request on Home: its review status or, once a seat is held, the way to pay.
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Search from 'lucide-react-native/icons/search';

import type { AssignedSeat, SeatRequest } from '../../api';
import { formatCityDateTime } from '../../helpers/cityTime';
import { formatMoney } from '../../helpers/numbers';
import { t } from '../../strings';
import { Button, Card, ListRow, Notice } from '../ui';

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

export function OpenRequestCard(props: OpenRequestCardProps) {
  const { assignment } = props.request;
  return assignment ? (
    <PayPrompt {...props} assignment={assignment} />
  ) : (
    <ReviewStatus {...props} />
  );
}
