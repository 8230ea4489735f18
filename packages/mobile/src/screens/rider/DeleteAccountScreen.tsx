// Explains what deleting the account removes and costs, and deletes it after a confirmation.
import MessageSquareX from 'lucide-react-native/icons/message-square-x';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Trash from 'lucide-react-native/icons/trash';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState } from 'react';

import type { DeletionPreview, Subscription } from '../../api';
import {
  AppText,
  Button,
  Column,
  ConfirmationSheet,
  ListCard,
  ListRow,
  Notice,
  QueryState,
  Screen,
} from '../../components/ui';
import { useQueuedEmergencyCount } from '../../context/EmergencyQueueContext';
import { formatMoney } from '../../helpers/numbers';
import { formatPeriod } from '../../helpers/periods';
import { useDeleteAccount, useDeletionPreview } from '../../hooks/useAccountDeletion';
import type { RiderScreenProps } from '../../navigation/parameters';
import { ERROR_TEXTS, t } from '../../strings';

function formatLostPeriod(period: Subscription): string {
  return `${period.line.name}\n${formatPeriod(period)}`;
}

function Consequences({
  preview,
  onContactSupport,
}: {
  preview: DeletionPreview;
  onContactSupport: () => void;
}) {
  const { lostPeriods, hasOpenRequest, pendingRefundIqd } = preview;
  return (
    <>
      {lostPeriods.length > 0 && (
        <Notice
          tone="warning"
          title={t('accountDeletion.lostPeriodsTitle')}
          message={lostPeriods.map(formatLostPeriod).join('\n')}
        />
      )}
      {pendingRefundIqd > 0 && (
        <Notice
          tone="warning"
          title={t('accountDeletion.refundTitle', { amount: formatMoney(pendingRefundIqd) })}
          message={t('accountDeletion.refundMessage')}
          actionLabel={t('accountDeletion.contactSupport')}
          onAction={onContactSupport}
        />
      )}
      {hasOpenRequest && <Notice tone="warning" title={t('accountDeletion.openRequest')} />}
      <ListCard>
        <ListRow
          icon={UserRoundX}
          title={t('accountDeletion.profile')}
          subtitle={t('accountDeletion.profileDetail')}
        />
        <ListRow
          icon={MessageSquareX}
          title={t('accountDeletion.content')}
          subtitle={t('accountDeletion.contentDetail')}
        />
        <ListRow
          icon={ReceiptText}
          title={t('accountDeletion.payments')}
          subtitle={t('accountDeletion.paymentsDetail')}
        />
      </ListCard>
    </>
  );
}

export function DeleteAccountScreen({ navigation }: RiderScreenProps<'DeleteAccount'>) {
  const query = useDeletionPreview();
  const deletion = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const hasEmergency = useQueuedEmergencyCount() > 0 || !!query.data?.hasUnclosedEmergency;

  return (
    <Screen
      title={t('accountDeletion.title')}
      footer={
        query.data && (
          <Button
            label={t('accountDeletion.submit')}
            variant="danger"
            isDisabled={hasEmergency}
            onPress={() => setIsConfirming(true)}
          />
        )
      }
    >
      <Column gap="xs">
        <AppText role="heading" variant="heading">
          {t('accountDeletion.question')}
        </AppText>
        <AppText color="textSecondary">{t('accountDeletion.explanation')}</AppText>
      </Column>
      {hasEmergency && <Notice tone="danger" message={ERROR_TEXTS.emergency_in_progress} />}
      <QueryState query={query}>
        {preview => (
          <Consequences
            preview={preview}
            onContactSupport={() => navigation.navigate('SupportThreads')}
          />
        )}
      </QueryState>
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => deletion.mutate({})}
        icon={Trash}
        title={t('accountDeletion.confirmationTitle')}
        message={t('accountDeletion.confirmationMessage')}
        confirmLabel={t('accountDeletion.confirm')}
        isLoading={deletion.isPending}
        isDestructive
      />
    </Screen>
  );
}
