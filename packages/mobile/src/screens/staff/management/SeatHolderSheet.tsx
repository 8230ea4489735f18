// The rider on one seat: pickup, paid period and schedule differences, with editing the pickup.
import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';

import type { AssignedPickup, LineSummary, ScheduleDifference, SeatHolder } from '../../../api';
import { PickupFields } from '../../../components/booking/PickupFields';
import { useDateTimeFormatter } from '../../../components/booking/useDateTimeFormatter';
import { ChangeHistory } from '../../../components/history/ChangeHistory';
import { PersonRow } from '../../../components/management/PersonRow';
import {
  ActionTile,
  Button,
  DetailRow,
  ListCard,
  Notice,
  Row,
  Sheet,
  showToast,
} from '../../../components/ui';
import { formatPeriod } from '../../../helpers/periods';
import { buildPickupBody, findPickupTimeError, formatPickup } from '../../../helpers/pickup';
import { formatRideTimes } from '../../../helpers/rideTimes';
import { formatWeekday } from '../../../helpers/weekdays';
import { useUpdatePickup } from '../../../hooks/useSeating';
import type { StaffNavigation } from '../../../navigation/parameters';
import { t } from '../../../strings';

interface SeatHolderSheetProps {
  line: LineSummary;
  seatNumber: number;
  holder: SeatHolder;
  onClose: () => void;
}

function describeDifference(day: ScheduleDifference): string {
  const rideTimes = formatRideTimes({ ...day, endsNextDay: day.returnTime <= day.arrivalTime });
  return t('common.labelWithValue', { label: formatWeekday(day.weekday), value: rideTimes });
}

export function SeatHolderSheet({ line, seatNumber, holder, onClose }: SeatHolderSheetProps) {
  const navigation = useNavigation<StaffNavigation>();
  const formatDateTime = useDateTimeFormatter();
  const [isEditing, setIsEditing] = useState(false);
  const [draftPickup, setDraftPickup] = useState<AssignedPickup | null>(null);
  const { rider, requestId, paidStartDate, paidEndDate, holdExpiresAt } = holder;
  const pickup = draftPickup ?? holder.pickup;
  const update = useUpdatePickup({
    onSuccess: () => {
      onClose();
      showToast(t('lines.holder.pickupSaved'));
    },
  });

  if (isEditing) {
    return (
      <Sheet
        key="pickup"
        isOpen
        onClose={() => setIsEditing(false)}
        title={t('lines.holder.pickupTitle', { name: rider.fullName })}
        isContentDraggable={false}
      >
        <PickupFields line={line} value={pickup} onChange={setDraftPickup} />
        <Button
          label={t('common.save')}
          isLoading={update.isPending}
          isDisabled={!draftPickup || !!findPickupTimeError(pickup.time, line.arrivalTime)}
          onPress={() => update.mutate({ path: { requestId }, body: buildPickupBody(pickup) })}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      key="holder"
      isOpen
      onClose={onClose}
      title={t('common.seats.label', { number: seatNumber })}
    >
      <ListCard>
        <PersonRow name={rider.fullName} phone={rider.phone} />
        <DetailRow
          icon={MapPin}
          label={t('lines.holder.pickup')}
          value={formatPickup(holder.pickup)}
        />
        {paidStartDate !== null && paidEndDate !== null && (
          <DetailRow
            icon={CalendarClock}
            label={t('lines.holder.subscription')}
            value={formatPeriod({ startDate: paidStartDate, endDate: paidEndDate })}
          />
        )}
        {holdExpiresAt !== null && (
          <DetailRow
            icon={Hourglass}
            tone="warning"
            label={t('lines.holder.hold')}
            value={formatDateTime(holdExpiresAt)}
          />
        )}
      </ListCard>
      {holder.scheduleDifferences.length > 0 && (
        <Notice
          title={t('lines.holder.differencesTitle')}
          message={holder.scheduleDifferences.map(describeDifference).join('\n')}
        />
      )}
      <Row gap="sm">
        <ActionTile
          icon={MapPin}
          tone="accent"
          label={t('lines.holder.editPickup')}
          onPress={() => setIsEditing(true)}
        />
        {paidEndDate !== null && (
          <ActionTile
            icon={ArrowLeftRight}
            label={t('riders.detail.move')}
            onPress={() => navigation.navigate('MoveRider', { requestId })}
          />
        )}
        {holdExpiresAt !== null && (
          <ActionTile
            icon={ClipboardList}
            label={t('lines.holder.request')}
            onPress={() => navigation.navigate('RequestReview', { requestId })}
          />
        )}
        <ActionTile
          icon={UserRound}
          label={t('riders.detail.title')}
          onPress={() => navigation.push('RiderDetail', { riderId: rider.id })}
        />
      </Row>
      <ChangeHistory subject="pickup" recordId={requestId} />
    </Sheet>
  );
}
