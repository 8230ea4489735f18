// A line's seat plan and its riders in pickup order. Tapping either opens that rider's sheet.
import { useState } from 'react';

import type { LineSummary, PlannedSeat, SeatHolder } from '../../../api';
import {
  Avatar,
  Card,
  CardSkeleton,
  ListCard,
  ListRow,
  Notice,
  QueryState,
  SeatPlan,
  SectionTitle,
  StatusPill,
} from '../../../components/ui';
import { computePickupLeadMinutes, formatPickup } from '../../../helpers/pickup';
import { joinDetails } from '../../../helpers/text';
import type { useLineSeats } from '../../../hooks/useSeating';
import { t } from '../../../strings';
import { SeatHolderSheet } from './SeatHolderSheet';

type OccupiedSeat = PlannedSeat & { holder: SeatHolder };

function isOccupied(seat: PlannedSeat): seat is OccupiedSeat {
  return seat.holder !== null;
}

interface LineSeatsProps {
  line: LineSummary;
  query: ReturnType<typeof useLineSeats>;
}

export function LineSeats({ line, query }: LineSeatsProps) {
  const [selectedNumber, setSelectedNumber] = useState<number | null>(null);
  const getLeadMinutes = (seat: OccupiedSeat) =>
    computePickupLeadMinutes(seat.holder.pickup.time, line.arrivalTime);
  const occupiedSeats = (query.data ?? [])
    .filter(isOccupied)
    .sort((first, second) => getLeadMinutes(second) - getLeadMinutes(first));
  const selectedSeat = occupiedSeats.find(seat => seat.number === selectedNumber);

  return (
    <>
      <SectionTitle title={t('lines.detail.seats')} />
      <QueryState query={query} skeleton={<CardSkeleton height={320} />}>
        {seats => (
          <Card>
            <SeatPlan
              seats={seats}
              selectedNumber={selectedNumber}
              isSelectable={isOccupied}
              onSelect={setSelectedNumber}
            />
            {occupiedSeats.length === 0 && (
              <Notice tone="neutral" message={t('lines.detail.noHolders')} />
            )}
          </Card>
        )}
      </QueryState>
      {occupiedSeats.length > 0 && (
        <>
          <SectionTitle title={t('lines.detail.holders')} />
          <ListCard>
            {occupiedSeats.map(seat => (
              <HolderRow
                key={seat.number}
                seat={seat}
                onPress={() => setSelectedNumber(seat.number)}
              />
            ))}
          </ListCard>
        </>
      )}
      {selectedSeat && (
        <SeatHolderSheet
          line={line}
          seatNumber={selectedSeat.number}
          holder={selectedSeat.holder}
          onClose={() => setSelectedNumber(null)}
        />
      )}
    </>
  );
}

function HolderRow({ seat, onPress }: { seat: OccupiedSeat; onPress: () => void }) {
  const { rider, pickup, scheduleDifferences } = seat.holder;
  return (
    <ListRow
      leading={<Avatar name={rider.fullName} />}
      title={joinDetails(rider.fullName, t('common.seats.label', { number: seat.number }))}
      subtitle={formatPickup(pickup)}
      trailing={
        seat.status === 'held' ? (
          <StatusPill label={t('common.seats.held')} tone="warning" />
        ) : (
          scheduleDifferences.length > 0 && (
            <StatusPill label={t('lines.holder.differentTimes')} tone="accent" />
          )
        )
      }
      onPress={onPress}
    />
  );
}
