// Skips one date's rides, in one direction or both, and undoes a skip.
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';

import type { Direction, RideDay } from '../../api';
import { Button, ListCard, ListRow, Sheet } from '../../components/ui';
import { addDays, formatCalendarDate, getWeekday } from '../../helpers/dates';
import type { RideTimes } from '../../helpers/rideTimes';
import { joinDetails } from '../../helpers/text';
import { formatTimeOfDay } from '../../helpers/timeOfDay';
import { formatWeekday } from '../../helpers/weekdays';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useSkipRides, useUndoSkippedRides } from '../../hooks/useSchedule';
import { showToast } from '../../services/toast';
import { t } from '../../strings';

const DIRECTIONS: Direction[] = ['to_dest', 'home'];
const DIRECTION_ICONS = { to_dest: MapPin, home: House };

/** A night shift's trip home runs on the day after `serviceDate`, so that weekday is named. */
function formatLegTime(direction: Direction, serviceDate: string, line: RideTimes): string {
  if (direction === 'to_dest') {
    return t('schedule.rideDay.arrivalAt', { time: formatTimeOfDay(line.arrivalTime) });
  }
  const time = formatTimeOfDay(line.returnTime);
  return line.endsNextDay
    ? t('schedule.rideDay.returnOnDay', {
        day: formatWeekday(getWeekday(addDays(serviceDate, 1))),
        time,
      })
    : t('schedule.rideDay.returnAt', { time });
}

interface SkipRideSheetProps {
  day: RideDay;
  /** Undefined when no current period covers the date. */
  line: RideTimes | undefined;
  onClose: () => void;
}

export function SkipRideSheet({ day, line, onClose }: SkipRideSheetProps) {
  const { date, state, skippedDirections, changeableDirections } = day;
  const skip = useSkipRides({ onSuccess: () => closeWithToast(t('schedule.rideDay.skipped')) });
  const undo = useUndoSkippedRides({
    onSuccess: () => closeWithToast(t('schedule.rideDay.restored')),
  });
  const isNarrow = useIsNarrowWindow();
  const hasRides = state === 'riding' || state === 'skipped';
  const canSkipBoth =
    changeableDirections.length === DIRECTIONS.length && skippedDirections.length === 0;

  function closeWithToast(message: string): void {
    showToast(message);
    onClose();
  }

  function renderDirection(direction: Direction) {
    const isSkipped = skippedDirections.includes(direction);
    const isChangeable = changeableDirections.includes(direction);
    const mutation = isSkipped ? undo : skip;
    const title = t(`liveTrip.directions.${direction}`);
    const action = t(isSkipped ? 'schedule.rideDay.undo' : 'schedule.rideDay.skip');
    return (
      <ListRow
        key={direction}
        icon={isNarrow ? undefined : DIRECTION_ICONS[direction]}
        tone={isSkipped ? 'warning' : 'neutral'}
        title={title}
        subtitle={joinDetails(
          line && formatLegTime(direction, date, line),
          isSkipped && t('schedule.rideDay.willNotStop'),
          !isChangeable && t('schedule.rideDay.locked'),
        )}
        trailing={
          isChangeable && (
            <Button
              label={action}
              accessibleLabel={t('common.labelWithValue', { label: title, value: action })}
              variant={isSkipped ? 'primary' : 'tinted'}
              size="small"
              isLoading={
                mutation.isPending && mutation.variables.body.directions.includes(direction)
              }
              onPress={() => mutation.mutate({ body: { date, directions: [direction] } })}
            />
          )
        }
      />
    );
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={formatCalendarDate(date, { withWeekday: true })}
      message={t(`schedule.rideDay.messages.${hasRides ? 'riding' : state}`)}
    >
      {hasRides && <ListCard>{DIRECTIONS.map(renderDirection)}</ListCard>}
      {canSkipBoth && (
        <Button
          label={t('schedule.rideDay.skipAll')}
          variant="secondary"
          isDisabled={skip.isPending}
          onPress={() => skip.mutate({ body: { date, directions: DIRECTIONS } })}
        />
      )}
    </Sheet>
  );
}
