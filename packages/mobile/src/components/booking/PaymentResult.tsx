// The content of the Checkout screen after the gateway's page: waiting, success or failure.
import Hourglass from 'lucide-react-native/icons/hourglass';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';

import type { Payment } from '../../api';
import { t } from '../../strings';
import { AppText, Column, IconTile, Spinner, SuccessMark } from '../ui';
import { ReceiptCard, RefundNotice } from './Receipts';

const MARK_SIZE = 104;

const UNSUCCESSFUL_MARKS = {
  confirming: { icon: Hourglass, tone: 'accent' },
  delayed: { icon: Hourglass, tone: 'warning' },
  failed: { icon: X, tone: 'danger' },
  expired: { icon: TimerOff, tone: 'neutral' },
  flagged: { icon: Undo2, tone: 'warning' },
} as const;

function getOutcome({ status, refundReason, isRenewal }: Payment, isPolling: boolean) {
  if (status === 'created') {
    return isPolling ? 'confirming' : 'delayed';
  }
  if (status !== 'succeeded') {
    return status;
  }
  if (refundReason) {
    return 'flagged';
  }
  return isRenewal ? 'renewed' : 'activated';
}

export function PaymentResult({ payment, isPolling }: { payment: Payment; isPolling: boolean }) {
  const outcome = getOutcome(payment, isPolling);
  return (
    <Column gap="lg" justify="center" style={styles.result}>
      <Column gap="lg" align="center" aria-live="polite">
        {outcome === 'activated' || outcome === 'renewed' ? (
          <SuccessMark />
        ) : (
          <IconTile {...UNSUCCESSFUL_MARKS[outcome]} size={MARK_SIZE} isRound />
        )}
        <Column gap="xs">
          <AppText role="heading" variant="title" isCentered>
            {t(`payments.outcomes.${outcome}.title`)}
          </AppText>
          <AppText color="textSecondary" isCentered>
            {t(`payments.outcomes.${outcome}.message`)}
          </AppText>
        </Column>
        {outcome === 'confirming' && <Spinner size="large" />}
      </Column>
      <RefundNotice payment={payment} />
      {payment.status === 'succeeded' && <ReceiptCard payment={payment} />}
    </Column>
  );
}

const styles = StyleSheet.create({ result: { flexGrow: 1 } });
