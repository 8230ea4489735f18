// One line for staff: its trips, seats and riders, assignment, routes, history and deactivation.
import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Pencil from 'lucide-react-native/icons/pencil';
import Route from 'lucide-react-native/icons/route';
import Star from 'lucide-react-native/icons/star';

import type { StaffLineDetail } from '../../api';
import { DriverRow, VehicleRow } from '../../components/fleet/FleetRows';
import { ChangeHistory } from '../../components/history/ChangeHistory';
import { LineHero } from '../../components/lines/LineHero';
import { LineMap } from '../../components/lines/LineMap';
import { ActivationButton } from '../../components/management/ActivationButton';
import { QueryScreen } from '../../components/management/QueryScreen';
import {
  ActionTile,
  ListCard,
  ListRow,
  Notice,
  Row,
  Screen,
  SectionTitle,
} from '../../components/ui';
import { findMissingAssignment } from '../../helpers/lineStatus';
import { formatDistance } from '../../helpers/numbers';
import { computeRouteLengthMeters, getLineRoute } from '../../helpers/routeShapes';
import { useLine, useSetLineActive } from '../../hooks/useLines';
import { useLineSeats } from '../../hooks/useSeating';
import type { StaffNavigation, StaffScreenProps } from '../../navigation/parameters';
import { ERROR_TEXTS, t } from '../../strings';
import { LineSeats } from './management/LineSeats';
import { LineTrips } from './management/LineTrips';

const DIRECTIONS = ['to_dest', 'home'] as const;

export function LineDetailScreen({ navigation, route }: StaffScreenProps<'LineDetail'>) {
  const { lineId } = route.params;
  const lineQuery = useLine(lineId);
  const seatsQuery = useLineSeats(lineId);
  const setActive = useSetLineActive();
  const editLine = () => navigation.push('LineForm', { lineId });

  return (
    <QueryScreen title={t('lines.detail.title')} query={lineQuery}>
      {line => (
        <Screen
          title={t('lines.detail.title')}
          onRefresh={() => Promise.all([lineQuery.refetch(), seatsQuery.refetch()])}
        >
          <LineHero line={line} />
          <LineStatusNotice line={line} onEdit={editLine} />
          <Row gap="sm">
            <ActionTile icon={Pencil} label={t('common.edit')} onPress={editLine} />
            <ActionTile
              icon={Megaphone}
              label={t('lines.detail.announce')}
              onPress={() => navigation.navigate('Announcement', { lineId })}
            />
            <ActionTile
              icon={CalendarX}
              label={t('lines.detail.closures')}
              onPress={() => navigation.navigate('Closures', { lineId })}
            />
            <ActionTile
              icon={Star}
              label={t('lines.detail.ratings')}
              onPress={() => navigation.navigate('Ratings', { lineId })}
            />
          </Row>
          <LineTrips lineId={lineId} />
          <LineSeats line={line} query={seatsQuery} />
          <SectionTitle title={t('lines.form.assignment')} />
          <ListCard>
            <DriverRow
              driver={line.driver}
              onPress={() => navigation.push('DriverForm', { driverId: line.driver.id })}
            />
            <VehicleRow
              vehicle={line.vehicle}
              onPress={() => navigation.push('VehicleForm', { vehicleId: line.vehicle.id })}
            />
          </ListCard>
          <LineRoutes line={line} />
          <ChangeHistory subject="line" recordId={lineId} />
          <ActivationButton
            subject="lines"
            isActive={line.isActive}
            isLoading={setActive.isPending}
            blockerMessage={line.occupiedSeatCount > 0 ? ERROR_TEXTS.line_has_riders : undefined}
            onChange={isActive => setActive.mutate({ path: { lineId }, body: { isActive } })}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}

function LineStatusNotice({ line, onEdit }: { line: StaffLineDetail; onEdit: () => void }) {
  if (!line.isActive) {
    return (
      <Notice
        tone="neutral"
        title={t('lines.detail.inactive')}
        message={t('lines.detail.inactiveMessage')}
      />
    );
  }
  const missingAssignment = findMissingAssignment(line);
  return (
    missingAssignment && (
      <Notice
        tone="danger"
        title={t(`lines.detail.${missingAssignment}`)}
        message={t('lines.detail.needsAssignmentMessage')}
        actionLabel={t('lines.detail.assign')}
        onAction={onEdit}
      />
    )
  );
}

function LineRoutes({ line }: { line: StaffLineDetail }) {
  const navigation = useNavigation<StaffNavigation>();
  return (
    <>
      <SectionTitle title={t('lines.detail.routes')} />
      <LineMap
        start={line.start}
        destination={line.destination}
        route={getLineRoute(line, 'to_dest')}
      />
      <ListCard>
        {DIRECTIONS.map(direction => {
          const lengthMeters = computeRouteLengthMeters(getLineRoute(line, direction));
          return (
            <ListRow
              key={direction}
              icon={Route}
              tone={lengthMeters ? 'accent' : 'neutral'}
              title={t(`lines.route.titles.${direction}`)}
              subtitle={
                lengthMeters
                  ? t('lines.route.drawn', { distance: formatDistance(lengthMeters) })
                  : t('lines.route.missing')
              }
              onPress={() => navigation.navigate('LineRoute', { lineId: line.id, direction })}
            />
          );
        })}
      </ListCard>
    </>
  );
}
