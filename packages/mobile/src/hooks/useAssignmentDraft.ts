// The line, seat and pickup that staff are choosing for a request, with their defaults.
import { useState } from 'react';

import type { AssignedPickup, LineCandidate, SeatAssignmentRequest, SeatRequest } from '../api';
import { buildPickupBody, findPickupTimeError } from '../helpers/pickup';
import { useLineCandidates } from './useRequestReview';

export type AssignmentDraft = ReturnType<typeof useAssignmentDraft>;

export function useAssignmentDraft(request: SeatRequest) {
  const candidatesQuery = useLineCandidates(request.id);
  const [pickedLine, setPickedLine] = useState<LineCandidate['line'] | null>(null);
  const [pickedSeatNumber, setPickedSeatNumber] = useState<number | null>(null);
  const [pickupChanges, setPickupChanges] = useState<Partial<AssignedPickup>>({});
  const [staffNote, changeStaffNote] = useState('');

  // A line that was found by search may rank below the default list, so it has its own query.
  const isRanked = candidatesQuery.data?.some(({ line }) => line.id === pickedLine?.id);
  const pickedLineQuery = useLineCandidates(request.id, isRanked ? '' : pickedLine?.name);
  const pickedCandidate = pickedLineQuery.data?.find(({ line }) => line.id === pickedLine?.id);
  const candidate = pickedCandidate ?? candidatesQuery.data?.[0];

  // Another member of staff may take the seat, or fill the line, while this screen is open.
  const isSeatFree = pickedCandidate?.seats.some(
    seat => seat.number === pickedSeatNumber && seat.status === 'free',
  );
  const seatNumber = isSeatFree ? pickedSeatNumber : null;
  // A rider who is being moved starts from the present pickup.
  const { assignment } = request;
  const initialNote = assignment?.pickup.note ?? '';
  const pickup = candidate && {
    point: assignment?.pickup.point ?? request.start,
    note: initialNote,
    time:
      assignment?.line.id === candidate.line.id
        ? assignment.pickup.time
        : candidate.suggestedPickupTime,
    ...pickupChanges,
  };

  function selectLine({ line }: LineCandidate): void {
    if (line.id !== candidate?.line.id) {
      setPickedSeatNumber(null);
      setPickupChanges(({ time, ...otherChanges }) => otherChanges);
    }
    setPickedLine(line);
  }

  function selectSeat(number: number): void {
    setPickedLine(candidate?.line ?? null);
    setPickedSeatNumber(number);
  }

  function buildBody(): SeatAssignmentRequest | null {
    if (!candidate || !pickup || seatNumber === null) {
      return null;
    }
    if (findPickupTimeError(pickup.time, candidate.line.arrivalTime)) {
      return null;
    }
    return {
      lineId: candidate.line.id,
      seatNumber,
      ...buildPickupBody(pickup),
      staffNote,
    };
  }

  return {
    candidatesQuery,
    candidate,
    seatNumber,
    pickup,
    staffNote,
    hasTypedText: (pickup?.note ?? initialNote) !== initialNote || !!staffNote,
    /** Null until the draft can be assigned. */
    body: buildBody(),
    selectLine,
    selectSeat,
    changePickup: setPickupChanges,
    changeStaffNote,
  };
}
