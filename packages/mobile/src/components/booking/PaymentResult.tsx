// The content of the Checkout screen after the gateway's page: waiting, success or failure.
import type { ReactNode } from 'react';

import type { Payment } from '../../api';
import { t } from '../../strings';
import { AppText, Column, EmptyState, Illustration, Spinner, SuccessMark } from '../ui';
import { ReceiptCard, RefundNotice } from './Receipts';

interface ResultHeadingProps {
  mark: ReactNode;
  title: string;
  message: string;
}

function ResultHeading({ mark, title, message }: ResultHeadingProps) {
  return (
    <Column align="center" aria-live="polite">
      {mark}
      <Column gap="xs">
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      </Column>
    </Column>
  );
}

export function PaymentResult({ payment, isPolling }: { payment: Payment; isPolling: boolean }) {
  if (payment.status === 'failed' || payment.status === 'expired') {
    return (
      <EmptyState
        illustration="error"
        title={t(`payments.checkout.${payment.status}Title`)}
        message={t(`payments.checkout.${payment.status}Message`)}
      />
    );
  }
  if (payment.status === 'created') {
    const phase = isPolling ? 'confirming' : 'delayed';
    return (
      <Column flex={1} gap="xl" justify="center">
        <ResultHeading
          mark={<Illustration name="payment" />}
          title={t(`payments.checkout.${phase}Title`)}
          message={t(`payments.checkout.${phase}Message`)}
        />
        {isPolling && <Spinner size="large" />}
      </Column>
    );
  }
  return (
    <Column gap="xl" justify="center" style={{ flexGrow: 1 }}>
      {payment.refundReason ? (
        <RefundNotice payment={payment} />
      ) : (
        <ResultHeading
          mark={<SuccessMark />}
          title={t(`payments.checkout.${payment.isRenewal ? 'renewedTitle' : 'successTitle'}`)}
          message={t('payments.checkout.successMessage')}
        />
      )}
      <ReceiptCard payment={payment} />
    </Column>
  );
}
