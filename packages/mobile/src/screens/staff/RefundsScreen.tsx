// The payments that are flagged for a refund, and marking them settled.
import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useState } from 'react';

import type { Refund } from '../../api';
import { useDateTimeFormatter } from '../../components/booking/useDateTimeFormatter';
import { ChangeHistory } from '../../components/history/ChangeHistory';
import { PersonRow } from '../../components/management/PersonRow';
import {
  Button,
  Card,
  ConfirmationSheet,
  DetailRow,
  Divider,
  EmptyState,
  IconButton,
  Notice,
  PaginatedList,
  Screen,
  SegmentedControl,
  Sheet,
  showToast,
  ValueRow,
} from '../../components/ui';
import { useDevice } from '../../context/DeviceContext';
import { formatMoney } from '../../helpers/numbers';
import { isolateLeftToRight, joinDetails } from '../../helpers/text';
import { useRefunds, useSettleRefund } from '../../hooks/useRefunds';
import type { StaffNavigation } from '../../navigation/parameters';
import { t } from '../../strings';

const TAB_OPTIONS = [
  { value: false, label: t('riders.refunds.open') },
  { value: true, label: t('riders.refunds.settled') },
];

export function RefundsScreen() {
  const [isSettled, setIsSettled] = useState(false);
  const [selectedRefund, setSelectedRefund] = useState<Refund | null>(null);
  return (
    <Screen title={t('riders.refunds.title')} isScrollable={false}>
      <PaginatedList
        query={useRefunds(isSettled)}
        getKey={refund => refund.id}
        header={
          <SegmentedControl
            label={t('riders.refunds.title')}
            options={TAB_OPTIONS}
            value={isSettled}
            onChange={setIsSettled}
          />
        }
        empty={
          <EmptyState
            illustration="payment"
            title={t(
              isSettled ? 'riders.refunds.emptySettledTitle' : 'riders.refunds.emptyOpenTitle',
            )}
            message={t('riders.refunds.emptyMessage')}
          />
        }
        renderItem={refund => (
          <RefundCard refund={refund} onAction={() => setSelectedRefund(refund)} />
        )}
      />
      {selectedRefund && (
        <RefundSheet refund={selectedRefund} onClose={() => setSelectedRefund(null)} />
      )}
    </Screen>
  );
}

function RefundCard({ refund, onAction }: { refund: Refund; onAction: () => void }) {
  const formatDateTime = useDateTimeFormatter();
  const navigation = useNavigation<StaffNavigation>();
  const { clipboard } = useDevice();

  function copyReference(): void {
    clipboard.copyText(refund.reference);
    showToast(t('riders.refunds.copied'));
  }

  return (
    <Card>
      <PersonRow
        name={refund.rider.fullName}
        phone={refund.rider.phone}
        onPress={() => navigation.navigate('RiderDetail', { riderId: refund.rider.id })}
      />
      {refund.refundReason && (
        <Notice
          tone={refund.refundSettledAt ? 'neutral' : 'warning'}
          message={t(`riders.refunds.reasons.${refund.refundReason}`)}
        />
      )}
      <ValueRow label={t('lines.scope.label')} value={refund.lineName} />
      {!!refund.paidAt && (
        <ValueRow label={t('riders.refunds.paidAt')} value={formatDateTime(refund.paidAt)} />
      )}
      <DetailRow
        label={t('riders.refunds.reference')}
        value={isolateLeftToRight(refund.reference)}
        trailing={
          <IconButton
            icon={Copy}
            label={t('riders.refunds.copyReference')}
            onPress={copyReference}
          />
        }
      />
      <Divider />
      <ValueRow
        label={t('riders.refunds.amount')}
        value={formatMoney(refund.amountIqd)}
        isEmphasized
      />
      {refund.refundSettledAt ? (
        <Notice
          tone="success"
          message={joinDetails(
            t('riders.refunds.settledBy', { name: refund.settledByName ?? '' }),
            formatDateTime(refund.refundSettledAt),
          )}
          actionLabel={t('lines.history.title')}
          onAction={onAction}
        />
      ) : (
        <Button label={t('riders.refunds.settle')} icon={HandCoins} onPress={onAction} />
      )}
    </Card>
  );
}

/** Confirms the settlement of an open refund, or shows the history of a settled one. */
function RefundSheet({ refund, onClose }: { refund: Refund; onClose: () => void }) {
  const name = refund.rider.fullName || t('riders.deletedAccount');
  const settle = useSettleRefund({
    onSuccess: () => {
      onClose();
      showToast(t('riders.refunds.recorded'));
    },
  });
  if (refund.refundSettledAt) {
    return (
      <Sheet isOpen onClose={onClose} title={name}>
        <ChangeHistory subject="refund" recordId={refund.id} />
      </Sheet>
    );
  }
  return (
    <ConfirmationSheet
      isOpen
      onClose={onClose}
      icon={HandCoins}
      title={t('riders.refunds.confirmTitle')}
      message={t('riders.refunds.confirmMessage', { amount: formatMoney(refund.amountIqd), name })}
      confirmLabel={t('riders.refunds.confirm')}
      isLoading={settle.isPending}
      onConfirm={() => settle.mutate({ path: { paymentId: refund.id } })}
    />
  );
}
