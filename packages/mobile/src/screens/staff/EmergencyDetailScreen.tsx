// One emergency report for staff: where, who, which trip, and what was done.
import BellRing from 'lucide-react-native/icons/bell-ring';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { StyleSheet, View } from 'react-native';

import { EmergencyHeadline } from '../../components/emergencies/EmergencyCard';
import { EmergencyDetails } from '../../components/emergencies/EmergencyDetails';
import { EmergencyMap } from '../../components/emergencies/EmergencyMap';
import { ChangeHistory } from '../../components/history/ChangeHistory';
import { Notice, QueryState, Screen } from '../../components/ui';
import { useCity } from '../../context/CityContext';
import { useDevice } from '../../context/DeviceContext';
import { formatCityDateTime } from '../../helpers/cityTime';
import { isDeliveryDelayed } from '../../helpers/emergencies';
import { useDialer } from '../../hooks/useDialer';
import { useStaffEmergency } from '../../hooks/useEmergencies';
import { useServerTime } from '../../hooks/useServerTime';
import type { StaffScreenProps } from '../../navigation/parameters';
import { showErrorToast } from '../../services/errorMessages';
import { t } from '../../strings';
import { radius } from '../../theme';
import { EmergencyActions } from './EmergencyActions';

export function EmergencyDetailScreen({ navigation, route }: StaffScreenProps<'EmergencyDetail'>) {
  const query = useStaffEmergency(route.params.emergencyId);
  const { links } = useDevice();
  const { timeZone } = useCity();
  const now = useServerTime(5_000);
  const openDialer = useDialer();
  const unclosedEmergency = query.data?.closedAt === null ? query.data : undefined;

  return (
    <Screen
      title={t('emergencies.staff.detailTitle')}
      onRefresh={query.refetch}
      footer={
        unclosedEmergency && (
          <EmergencyActions key={unclosedEmergency.id} emergency={unclosedEmergency} />
        )
      }
    >
      <QueryState query={query}>
        {emergency => (
          <>
            <EmergencyHeadline emergency={emergency} now={now} timeZone={timeZone} />
            {emergency.status === 'open' && emergency.isEscalated && (
              <Notice tone="danger" icon={BellRing} title={t('emergencies.staff.escalated')} />
            )}
            {!!emergency.closingNote && (
              <Notice
                tone="neutral"
                icon={NotebookPen}
                title={t('emergencies.staff.closingNote')}
                message={emergency.closingNote}
              />
            )}
            {unclosedEmergency && isDeliveryDelayed(emergency) && (
              <Notice
                tone="warning"
                message={t('emergencies.staff.delayed', {
                  time: formatCityDateTime(emergency.reportedAt, now, timeZone),
                })}
              />
            )}
            {emergency.position && (
              <View style={styles.map}>
                <EmergencyMap emergencies={[emergency]} isInteractive={false} />
              </View>
            )}
            {unclosedEmergency && !emergency.position && (
              <Notice tone="warning" icon={MapPinOff} message={t('emergencies.staff.noPosition')} />
            )}
            <EmergencyDetails
              emergency={emergency}
              onCall={openDialer}
              onOpenPosition={position => void links.openNavigation(position).catch(showErrorToast)}
              onOpenTrip={tripId => navigation.navigate('StaffTrip', { tripId })}
              onOpenRider={riderId => navigation.navigate('RiderDetail', { riderId })}
              onOpenDriver={driverId => navigation.navigate('DriverForm', { driverId })}
            />
            {emergency.status !== 'open' && (
              <ChangeHistory subject="emergency" recordId={emergency.id} />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { height: 180, overflow: 'hidden', borderRadius: radius.lg },
});
