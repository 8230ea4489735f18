// The live map and list of reports that are not closed.
import Archive from 'lucide-react-native/icons/archive';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import type { StaffEmergency } from '../../api';
import { EmergencyCard } from '../../components/emergencies/EmergencyCard';
import { EmergencyMap } from '../../components/emergencies/EmergencyMap';
import {
  AppText,
  Button,
  ListRow,
  ListSkeleton,
  MapSheetLayout,
  QueryState,
  Row,
} from '../../components/ui';
import { useCity } from '../../context/CityContext';
import { useUnclosedEmergencies } from '../../hooks/useEmergencies';
import { useServerTime } from '../../hooks/useServerTime';
import type { StaffScreenProps } from '../../navigation/parameters';
import { t } from '../../strings';
import { EmergencyActions } from './EmergencyActions';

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

export function EmergenciesScreen({ navigation }: StaffScreenProps<'Emergencies'>) {
  const openEmergency = (emergencyId: string) =>
    navigation.navigate('EmergencyDetail', { emergencyId });
  const query = useUnclosedEmergencies();
  const emergencies = query.data?.pages.flatMap(page => page.results) ?? [];
  const cards = emergencies.map(emergency => (
    <LiveEmergencyCard
      key={emergency.id}
      emergency={emergency}
      onPress={() => openEmergency(emergency.id)}
    />
  ));
  return (
    <MapSheetLayout
      renderMap={padding => (
        <EmergencyMap emergencies={emergencies} padding={padding} onMarkerPress={openEmergency} />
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
              onPress={() => navigation.navigate('ClosedEmergencies')}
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
