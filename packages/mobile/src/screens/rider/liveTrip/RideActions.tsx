// The live trip's shortcuts, which depend on whether the ride is over.

import { useNavigation } from '@react-navigation/native';
import Headset from 'lucide-react-native/icons/headset';
import House from 'lucide-react-native/icons/house';
import Phone from 'lucide-react-native/icons/phone';
import Share2 from 'lucide-react-native/icons/share-2';
import Siren from 'lucide-react-native/icons/siren';
import { useState } from 'react';

import { ActionTile, Row } from '../../../components/ui';
import { isEndedPhase, type RideState } from '../../../helpers/ridePhase';
import { useDialer } from '../../../hooks/useDialer';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import type { RiderNavigation } from '../../../navigation/parameters';
import { t } from '../../../strings';
import { ShareSheet } from './ShareSheet';

export function RideActions({ ride }: { ride: RideState }) {
  const navigation = useNavigation<RiderNavigation>();
  const dialNumber = useDialer();
  const isNarrow = useIsNarrowWindow();
  const [isShareOpen, setIsShareOpen] = useState(false);
  const isEnded = isEndedPhase(ride.phase);
  const driverPhone = ride.status === 'running' ? ride.driver?.phone : null;
  return (
    <Row gap="sm">
      {driverPhone ? (
        <ActionTile
          icon={Phone}
          label={t(isNarrow ? 'common.call' : 'liveTrip.callDriver')}
          tone={ride.phase === 'arrived' ? 'accent' : 'neutral'}
          onPress={() => dialNumber(driverPhone)}
        />
      ) : (
        isEnded && (
          <ActionTile
            icon={House}
            label={t('liveTrip.home')}
            tone="accent"
            onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
          />
        )
      )}
      {isEnded ? (
        <ActionTile
          icon={Headset}
          label={t('liveTrip.support')}
          onPress={() => navigation.navigate('SupportThreads')}
        />
      ) : (
        <ActionTile
          icon={Share2}
          label={t(isNarrow ? 'liveTrip.shortShare' : 'liveTrip.share')}
          onPress={() => setIsShareOpen(true)}
        />
      )}
      <ActionTile
        icon={Siren}
        label={t('liveTrip.emergency')}
        tone="danger"
        onPress={() => navigation.navigate('Emergency', { tripId: ride.id })}
      />
      <ShareSheet
        tripId={ride.id}
        isOpen={isShareOpen && !isEnded}
        onClose={() => setIsShareOpen(false)}
      />
    </Row>
  );
}
