// A support thread for staff, with the rider's line beside it.
import Phone from 'lucide-react-native/icons/phone';

import type { SupportRider } from '../../api';
import {
  Button,
  Card,
  Column,
  IconButton,
  ListRow,
  Notice,
  Row,
  showToast,
} from '../../components/ui';
import { joinDetails } from '../../helpers/text';
import { useDialer } from '../../hooks/useDialer';
import {
  useCloseSupportThread,
  useReopenSupportThread,
  useStaffSupportThread,
} from '../../hooks/useSupport';
import type { StaffScreenProps } from '../../navigation/parameters';
import { t } from '../../strings';
import { spacing } from '../../theme';
import { SupportChat } from '../shared/SupportChat';

function RiderSummary({ rider, onPress }: { rider: SupportRider; onPress: () => void }) {
  const openDialer = useDialer();
  const [period] = rider.paidPeriods;
  return (
    <Card style={{ paddingVertical: spacing.sm }}>
      <Row>
        <Column flex={1}>
          <ListRow
            title={rider.fullName}
            subtitle={
              period
                ? [
                    period.lineName,
                    joinDetails(
                      t('common.seats.label', { number: period.seatNumber }),
                      t('support.inbox.driver', { name: period.driverName }),
                    ),
                  ].join('\n')
                : t('support.inbox.noSubscription')
            }
            hasChevron={false}
            onPress={onPress}
          />
        </Column>
        <IconButton
          icon={Phone}
          label={t('support.inbox.call')}
          onPress={() => openDialer(rider.phone)}
        />
      </Row>
    </Card>
  );
}

export function StaffSupportThreadScreen({
  navigation,
  route,
}: StaffScreenProps<'StaffSupportThread'>) {
  const { threadId } = route.params;
  const thread = useStaffSupportThread(threadId).data;
  const close = useCloseSupportThread({ onSuccess: () => showToast(t('support.inbox.closed')) });
  const reopen = useReopenSupportThread();
  return (
    <SupportChat
      key={threadId}
      threadId={threadId}
      thread={thread}
      headerAction={
        thread &&
        thread.status !== 'closed' && (
          <Button
            label={t('support.inbox.close')}
            variant="secondary"
            size="small"
            isLoading={close.isPending}
            onPress={() => close.mutate({ path: { threadId } })}
          />
        )
      }
      summary={
        thread && (
          <RiderSummary
            rider={thread.rider}
            onPress={() => navigation.navigate('RiderDetail', { riderId: thread.rider.id })}
          />
        )
      }
      closedNotice={
        <Notice
          tone="neutral"
          message={t('support.inbox.closedNotice')}
          actionLabel={t('support.inbox.reopen')}
          onAction={() => reopen.mutate({ path: { threadId } })}
        />
      }
    />
  );
}
