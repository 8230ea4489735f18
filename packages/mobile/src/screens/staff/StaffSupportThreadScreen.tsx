// A support thread for staff, with the rider's line beside it.
import { StyleSheet } from 'react-native';

import type { SupportRider } from '../../api';
import { CallButton } from '../../components/management/CallButton';
import { AppText, Button, Card, Notice, Row, showToast, Touchable } from '../../components/ui';
import { joinDetails } from '../../helpers/text';
import {
  useCloseSupportThread,
  useReopenSupportThread,
  useStaffSupportThread,
} from '../../hooks/useSupport';
import type { StaffScreenProps } from '../../navigation/parameters';
import { t } from '../../strings';
import { spacing, touchTarget } from '../../theme';
import { SupportChat } from '../shared/SupportChat';

/** Each fact is one line, so that long names leave room for the messages. */
function RiderSummary({ rider, onPress }: { rider: SupportRider; onPress: () => void }) {
  const [period] = rider.paidPeriods;
  const facts = period
    ? [
        period.lineName,
        joinDetails(
          t('common.seats.label', { number: period.seatNumber }),
          t('support.inbox.driver', { name: period.driverName }),
        ),
      ]
    : [t('support.inbox.noSubscription')];
  return (
    <Card style={styles.card}>
      <Row>
        <Touchable onPress={onPress} style={styles.link}>
          <AppText variant="label" color="accent" numberOfLines={1}>
            {rider.fullName}
          </AppText>
          {facts.map(fact => (
            <AppText key={fact} variant="caption" color="textSecondary" numberOfLines={1}>
              {fact}
            </AppText>
          ))}
        </Touchable>
        <CallButton name={rider.fullName} phone={rider.phone} />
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

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
  link: { flex: 1, minHeight: touchTarget.minimum },
});
