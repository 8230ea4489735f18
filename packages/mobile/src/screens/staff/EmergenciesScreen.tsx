// The live map and list of reports that are not closed, and the archive of closed ones.
import Archive from 'lucide-react-native/icons/archive';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, useState } from 'react';

import type { StaffEmergency } from '../../api';
import { EmergencyCard } from '../../components/emergencies/EmergencyCard';
import { EmergencyMap } from '../../components/emergencies/EmergencyMap';
import {
  AppText,
  Button,
  EmptyState,
  ListRow,
  ListSkeleton,
  MapSheetLayout,
  PaginatedList,
  QueryState,
  Row,
  Screen,
} from '../../components/ui';
import { useCity } from '../../context/CityContext';
import { useClosedEmergencies, useUnclosedEmergencies } from '../../hooks/useEmergencies';
import { useServerTime } from '../../hooks/useServerTime';
import type { StaffScreenProps } from '../../navigation/parameters';
import { t } from '../../strings';
import { EmergencyActions } from './EmergencyActions';

interface ListProps {
  onOpen: (emergencyId: string) => void;
  onSwitchList: () => void;
}

function ClosedEmergencies({ onOpen, onSwitchList }: ListProps) {
  const query = useClosedEmergencies();
  const { timeZone } = useCity();
  const now = useServerTime();
  return (
    <Screen title={t('emergencies.staff.closedList')} onBack={onSwitchList} isScrollable={false}>
      <PaginatedList
        query={query}
        getKey={emergency => emergency.id}
        renderItem={emergency => (
          <EmergencyCard
            emergency={emergency}
            now={now}
            timeZone={timeZone}
            onPress={() => onOpen(emergency.id)}
          />
        )}
        empty={
          <EmptyState
            illustration="shield"
            title={t('emergencies.staff.closedEmptyTitle')}
            message={t('emergencies.staff.closedEmptyMessage')}
          />
        }
      />
    </Screen>
  );
}

function LiveEmergencyCard({
  emergency,
  onPress,
}: {
  emergency: StaffEmergency;
  onPress: () => void;
}) {
  const { timeZone } = useCity();
  const now = useServerTime(5_000);
  return (
    <EmergencyCard
      emergency={emergency}
      now={now}
      timeZone={timeZone}
      onPress={onPress}
      actions={<EmergencyActions emergency={emergency} size="small" />}
    />
  );
}

function UnclosedEmergencies({ onOpen, onSwitchList }: ListProps) {
  const query = useUnclosedEmergencies();
  const emergencies = query.data?.pages.flatMap(page => page.results) ?? [];
  const cards = emergencies.map(emergency => (
    <LiveEmergencyCard
      key={emergency.id}
      emergency={emergency}
      onPress={() => onOpen(emergency.id)}
    />
  ));
  return (
    <MapSheetLayout
      renderMap={padding => (
        <EmergencyMap emergencies={emergencies} padding={padding} onMarkerPress={onOpen} />
      )}
      summary={
        <>
          <Row justify="space-between">
            <AppText role="heading" variant="title">
              {t('emergencies.staff.title')}
            </AppText>
            <Button
              label={t('emergencies.staff.archive')}
              icon={Archive}
              variant="secondary"
              size="small"
              onPress={onSwitchList}
            />
          </Row>
          <QueryState query={query} skeleton={<ListSkeleton rowCount={1} />}>
            {() =>
              cards.length > 0 ? (
                cards
              ) : (
                <ListRow
                  icon={ShieldCheck}
                  tone="success"
                  title={t('emergencies.staff.emptyTitle')}
                  subtitle={t('emergencies.staff.emptyMessage')}
                />
              )
            }
          </QueryState>
          {query.hasNextPage && (
            <Button
              label={t('emergencies.staff.showMore')}
              variant="plain"
              onPress={() => query.fetchNextPage()}
            />
          )}
        </>
      }
    />
  );
}

export function EmergenciesScreen({ navigation }: StaffScreenProps<'Emergencies'>) {
  const [showsClosed, setShowsClosed] = useState(false);
  // The tab always opens on the live list.
  useEffect(() => navigation.addListener('tabPress', () => setShowsClosed(false)), [navigation]);
  const List = showsClosed ? ClosedEmergencies : UnclosedEmergencies;
  return (
    <List
      onOpen={emergencyId => navigation.navigate('EmergencyDetail', { emergencyId })}
      onSwitchList={() => setShowsClosed(!showsClosed)}
    />
  );
}
