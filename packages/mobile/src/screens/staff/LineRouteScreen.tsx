// Draws one direction's route by tapping the map, or adopts it from a finished trip.
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Eraser from 'lucide-react-native/icons/eraser';
import History from 'lucide-react-native/icons/history';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Route from 'lucide-react-native/icons/route';
import { useState } from 'react';

import type { Direction, StaffLineDetail } from '../../api';
import { buildLineMarkers } from '../../components/lines/LineMap';
import { QueryScreen } from '../../components/management/QueryScreen';
import { UnsavedChangesSheet } from '../../components/shell/UnsavedChangesSheet';
import {
  ActionTile,
  AppText,
  Button,
  Column,
  IconButton,
  ListRow,
  MapSheetLayout,
  Notice,
  QueryState,
  Row,
  Sheet,
  StatusPill,
} from '../../components/ui';
import { useAppearance } from '../../context/AppearanceContext';
import { useDevice } from '../../context/DeviceContext';
import { formatCalendarDate } from '../../helpers/dates';
import { encodeRouteShape, type GeoPoint, parseRouteShape } from '../../helpers/geometry';
import { formatDistance } from '../../helpers/numbers';
import { computeRouteLengthMeters, getLineRoute } from '../../helpers/routeShapes';
import { useEditorExit } from '../../hooks/useEditorExit';
import { useLine, useLineTraces, useSaveLineRoute } from '../../hooks/useLines';
import type { StaffScreenProps } from '../../navigation/parameters';
import { t } from '../../strings';

export function LineRouteScreen({ route }: StaffScreenProps<'LineRoute'>) {
  const { lineId, direction } = route.params;
  return (
    <QueryScreen title={t(`lines.route.titles.${direction}`)} query={useLine(lineId)}>
      {line => <RouteEditor line={line} direction={direction} />}
    </QueryScreen>
  );
}

interface RouteEditorProps {
  line: StaffLineDetail;
  direction: Direction;
}

function RouteEditor({ line, direction }: RouteEditorProps) {
  const { Map } = useDevice();
  const { scheme } = useAppearance();
  // Every edit adds a version of the route; undo drops the last one.
  const [versions, setVersions] = useState<GeoPoint[][]>([]);
  const [isAdopting, setIsAdopting] = useState(false);
  const { guard, exitAfterSave } = useEditorExit(versions.length > 0);
  const save = useSaveLineRoute({ onSuccess: exitAfterSave });
  const savedRoute = getLineRoute(line, direction);
  const oppositeRoute = getLineRoute(line, direction === 'home' ? 'to_dest' : 'home');
  const points = versions.at(-1) ?? savedRoute;
  const origin = direction === 'home' ? line.destination : line.start;
  const isRemoval = points.length === 0 && savedRoute.length > 0;
  const addVersion = (version: GeoPoint[]) => setVersions([...versions, version]);
  const appendPoint = (point: GeoPoint) =>
    addVersion([...(points.length ? points : [origin]), point]);

  return (
    <>
      <MapSheetLayout
        renderMap={padding => (
          <Map
            camera={{ kind: 'fit', points: [line.start, line.destination, ...savedRoute] }}
            isDark={scheme === 'dark'}
            padding={{ ...padding, left: 0, right: 0 }}
            markers={buildLineMarkers(line)}
            route={points}
            onPress={appendPoint}
            onMarkerPress={markerId =>
              appendPoint(markerId === 'start' ? line.start : line.destination)
            }
            accessibilityLabel={t('lines.route.map')}
          />
        )}
        actions={
          <IconButton
            icon={Redo2}
            label={t('lines.route.undo')}
            variant="floating"
            isDisabled={versions.length === 0}
            onPress={() => setVersions(versions.slice(0, -1))}
          />
        }
        summary={
          <>
            <Column gap="xs">
              <Row justify="space-between">
                <AppText role="heading" variant="title">
                  {t(`lines.route.titles.${direction}`)}
                </AppText>
                {points.length > 0 && (
                  <StatusPill
                    label={formatDistance(computeRouteLengthMeters(points))}
                    tone="accent"
                    icon={Route}
                  />
                )}
              </Row>
              <AppText variant="caption" color="textSecondary">
                {t(`lines.route.hints.${direction}`)}
              </AppText>
            </Column>
            <Row gap="sm">
              <ActionTile
                icon={History}
                label={t('lines.route.adopt')}
                onPress={() => setIsAdopting(true)}
              />
              {oppositeRoute.length > 0 && (
                <ActionTile
                  icon={ArrowLeftRight}
                  label={t(`lines.route.reverse.${direction}`)}
                  onPress={() => addVersion([...oppositeRoute].reverse())}
                />
              )}
              <ActionTile
                icon={Eraser}
                label={t('lines.route.clear')}
                onPress={() => addVersion([])}
              />
            </Row>
          </>
        }
        footer={
          <Button
            label={t(isRemoval ? 'lines.route.remove' : 'lines.route.save')}
            variant={isRemoval ? 'dangerTinted' : 'primary'}
            isDisabled={versions.length === 0}
            isLoading={save.isPending}
            onPress={() =>
              save.mutate({
                path: { lineId: line.id },
                body: { direction, shape: encodeRouteShape(points) },
              })
            }
          />
        }
      />
      <Sheet
        isOpen={isAdopting}
        onClose={() => setIsAdopting(false)}
        title={t('lines.route.adoptTitle')}
        message={t('lines.route.adoptMessage')}
      >
        <TraceList
          line={line}
          direction={direction}
          onSelect={trace => {
            setIsAdopting(false);
            addVersion(trace);
          }}
        />
      </Sheet>
      <UnsavedChangesSheet guard={guard} />
    </>
  );
}

function TraceList({
  line,
  direction,
  onSelect,
}: RouteEditorProps & { onSelect: (trace: GeoPoint[]) => void }) {
  return (
    <QueryState query={useLineTraces(line.id, direction)}>
      {traces =>
        traces.length === 0 ? (
          <Notice tone="neutral" message={t('lines.route.noTraces')} />
        ) : (
          traces.map(({ tripId, serviceDate, shape }) => {
            const trace = parseRouteShape(shape);
            return (
              <ListRow
                key={tripId}
                icon={Route}
                title={formatCalendarDate(serviceDate, { withWeekday: true })}
                subtitle={formatDistance(computeRouteLengthMeters(trace))}
                onPress={() => onSelect(trace)}
              />
            );
          })
        )
      }
    </QueryState>
  );
}
