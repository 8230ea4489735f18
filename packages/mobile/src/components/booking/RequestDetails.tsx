// The cards of one request: its timeline, and what was asked for or assigned.
import Armchair from 'lucide-react-native/icons/armchair';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Route from 'lucide-react-native/icons/route';
import { View } from 'react-native';

import type { SeatRequest } from '../../api';
import { useAppearance } from '../../context/AppearanceContext';
import { useDevice } from '../../context/DeviceContext';
import type { GeoPoint } from '../../helpers/geometry';
import { formatPickup } from '../../helpers/pickup';
import { formatRequestRoute, listRequestSteps } from '../../helpers/requestProgress';
import { formatRideTimes } from '../../helpers/rideTimes';
import { t } from '../../strings';
import { radius } from '../../theme';
import { Card, createThemedStyles, DetailRow, type Step, Stepper } from '../ui';
import { useDateTimeFormatter } from './useDateTimeFormatter';

const PICKUP_ZOOM = 15;

export function RequestTimeline({ request }: { request: SeatRequest }) {
  const formatDateTime = useDateTimeFormatter();
  const steps = listRequestSteps(request).map(({ title, state, at }): Step => {
    // The wait for the payment starts at the assignment.
    const reachedAt = at ?? (state === 'current' ? request.assignedAt : null);
    return { title, state, detail: reachedAt && formatDateTime(reachedAt) };
  });
  return (
    <Card>
      <Stepper steps={steps} />
    </Card>
  );
}

export function RequestFacts({ request }: { request: SeatRequest }) {
  const { assignment, staffNote, status } = request;
  return (
    <Card>
      <DetailRow
        icon={Route}
        label={t(assignment ? 'requests.detail.line' : 'requests.detail.trip')}
        value={assignment?.line.name ?? formatRequestRoute(request)}
      />
      <DetailRow
        icon={Clock}
        label={t('requests.detail.times')}
        value={formatRideTimes(assignment?.line ?? request)}
      />
      {assignment && (
        <>
          <DetailRow
            icon={Armchair}
            label={t('requests.detail.seat')}
            value={t('requests.detail.seatOfCapacity', {
              number: assignment.seatNumber,
              capacity: assignment.line.capacity,
            })}
          />
          <DetailRow
            icon={MapPin}
            label={t('requests.detail.pickup')}
            value={formatPickup(assignment.pickup)}
          />
        </>
      )}
      {!!staffNote && (
        <DetailRow
          icon={MessageSquareText}
          tone={status === 'rejected' ? 'danger' : 'accent'}
          label={t(`requests.detail.${status === 'rejected' ? 'rejectionReason' : 'staffNote'}`)}
          value={staffNote}
        />
      )}
      {assignment && <PickupMap point={assignment.pickup.point} />}
    </Card>
  );
}

function PickupMap({ point }: { point: GeoPoint }) {
  const { Map } = useDevice();
  const { scheme } = useAppearance();
  return (
    <View style={useStyles().map}>
      <Map
        accessibilityLabel={t('requests.detail.pickupMap')}
        camera={{ kind: 'center', center: point, zoom: PICKUP_ZOOM }}
        markers={[{ id: 'pickup', kind: 'pickup', position: point }]}
        isDark={scheme === 'dark'}
        isInteractive={false}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  map: {
    height: 140,
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
}));
