// The buttons that mark one rider: Arrived and Near, Boarded and no-show, or Dropped off.
import type { DriverTrip, PickupEventKind, TripPickup } from '../../api';
import { AppText, Button, Column, Row } from '../../components/ui';
import { useCity } from '../../context/CityContext';
import { formatCityTime } from '../../helpers/cityTime';
import { listPickupMarks } from '../../helpers/driverTrips';
import type { PickupMarker } from '../../hooks/useDriverTrips';
import { useServerTime } from '../../hooks/useServerTime';
import { t } from '../../strings';

const DEADLINE_CHECK_INTERVAL_MS = 1000;

interface PickupMarkProps {
  pickup: TripPickup;
  marker: PickupMarker;
}

interface MarkButtonProps extends PickupMarkProps {
  kind: PickupEventKind;
  variant?: 'primary' | 'secondary' | 'tinted';
  isDisabled?: boolean;
  /** Names the rider for screen readers, where a list repeats the button. */
  isInList?: boolean;
}

function getMarkLabel({ status }: TripPickup, kind: PickupEventKind): string {
  if (status === 'near' && kind === 'near') {
    return t('driver.actions.nearSent');
  }
  return t(status === 'no_show' ? 'driver.actions.correctNoShow' : `driver.actions.${kind}`);
}

export function MarkButton({
  pickup,
  marker,
  kind,
  variant = 'primary',
  isDisabled,
  isInList,
}: MarkButtonProps) {
  const { pendingMark, isBusy, markPickup } = marker;
  const isLoading = pendingMark?.riderId === pickup.riderId && pendingMark.kind === kind;
  const label = getMarkLabel(pickup, kind);
  return (
    <Button
      label={label}
      accessibleLabel={
        isInList ? t('driver.actions.forRider', { action: label, name: pickup.fullName }) : label
      }
      size="driver"
      variant={variant}
      flex={variant === 'primary' ? 1.3 : 1}
      isLoading={isLoading}
      isDisabled={isDisabled || (isBusy && !isLoading)}
      onPress={() => markPickup(pickup, kind)}
    />
  );
}

/** Only the server's deadline enables a no-show; without one it stays disabled. */
function ArrivedButtons({ pickup, marker }: PickupMarkProps) {
  const { timeZone } = useCity();
  const now = useServerTime(DEADLINE_CHECK_INTERVAL_MS);
  const allowedAt = pickup.noShowAllowedAt;
  const isNoShowAllowed = allowedAt !== null && now >= Date.parse(allowedAt);
  return (
    <Column gap="xs">
      <Row align="stretch">
        <MarkButton pickup={pickup} marker={marker} kind="boarded" />
        <MarkButton
          pickup={pickup}
          marker={marker}
          kind="no_show"
          variant="secondary"
          isDisabled={!isNoShowAllowed}
        />
      </Row>
      {allowedAt !== null && !isNoShowAllowed && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('driver.steps.noShowAllowedAt', { time: formatCityTime(allowedAt, timeZone) })}
        </AppText>
      )}
    </Column>
  );
}

export function PickupMarkButtons({
  trip,
  pickup,
  marker,
}: PickupMarkProps & { trip: DriverTrip }) {
  if (pickup.status === 'arrived') {
    return <ArrivedButtons pickup={pickup} marker={marker} />;
  }
  const kinds = listPickupMarks(trip, pickup);
  return (
    kinds.length > 0 && (
      <Row align="stretch">
        {kinds.map((kind, index) => (
          <MarkButton
            key={kind}
            pickup={pickup}
            marker={marker}
            kind={kind}
            variant={index === 0 ? 'primary' : 'secondary'}
            isDisabled={kind === pickup.status}
          />
        ))}
      </Row>
    )
  );
}
