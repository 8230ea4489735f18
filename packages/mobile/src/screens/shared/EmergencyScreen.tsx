// Raises an emergency report and follows it. Nothing on this screen waits for the network.
import Copy from 'lucide-react-native/icons/copy';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Phone from 'lucide-react-native/icons/phone';
import Siren from 'lucide-react-native/icons/siren';
import { useState } from 'react';

import type { Emergency } from '../../api';
import { EmergencyButton } from '../../components/emergencies/EmergencyButton';
import { ReportProgress } from '../../components/emergencies/ReportProgress';
import {
  AppText,
  Button,
  Column,
  ConfirmationSheet,
  Notice,
  Screen,
  showToast,
  StatusPill,
} from '../../components/ui';
import { useCity } from '../../context/CityContext';
import { useDevice } from '../../context/DeviceContext';
import { useEmergencyQueue, useUnsentReports } from '../../context/EmergencyQueueContext';
import { useSession } from '../../context/SessionContext';
import { isRecentlyClosed } from '../../helpers/emergencies';
import { useDialer } from '../../hooks/useDialer';
import { useLatestEmergency } from '../../hooks/useEmergencies';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServerTime } from '../../hooks/useServerTime';
import type { EmergencyScreenProps } from '../../navigation/parameters';
import { t } from '../../strings';

function PositionNotice({ report }: { report: Pick<Emergency, 'id' | 'reportedAt' | 'position'> }) {
  const queue = useEmergencyQueue();
  const { location, links } = useDevice();

  async function attachPosition(): Promise<void> {
    if ((await location.requestPermission()) === 'denied') await links.openSettings();
    else await queue.attachPosition(report);
  }

  if (report.position) {
    return <Notice tone="success" icon={MapPinCheck} title={t('emergencies.position.attached')} />;
  }
  return (
    <Notice
      tone="warning"
      icon={MapPinOff}
      title={t('emergencies.position.missing')}
      message={t('emergencies.position.missingHint')}
      actionLabel={t('emergencies.position.attach')}
      onAction={() => void attachPosition()}
    />
  );
}

function PoliceButtons({ isUrgent }: { isUrgent: boolean }) {
  const { policeNumber: number } = useCity();
  const { clipboard } = useDevice();
  const openDialer = useDialer();

  function copyNumber(): void {
    clipboard.copyText(number);
    showToast(t('emergencies.police.copied', { number }));
  }

  return (
    <>
      <Button
        label={t('emergencies.police.call', { number })}
        icon={Phone}
        variant={isUrgent ? 'danger' : 'dangerTinted'}
        onPress={() => openDialer(number)}
      />
      <Button
        label={t('emergencies.police.copy')}
        icon={Copy}
        variant="secondary"
        size="small"
        onPress={copyNumber}
      />
    </>
  );
}

export function EmergencyScreen({ route }: EmergencyScreenProps) {
  const queue = useEmergencyQueue();
  const { user } = useSession();
  const { timeZone } = useCity();
  const now = useServerTime();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const [unsentReport] = useUnsentReports();
  const latestEmergency = useLatestEmergency();
  const report = unsentReport ?? (latestEmergency?.closedAt ? undefined : latestEmergency);

  function raiseReport(): void {
    setIsConfirming(false);
    void queue.raiseReport(route.params?.tripId ?? null);
  }

  return (
    <Screen title={t('emergencies.title')} footer={<PoliceButtons isUrgent={!!unsentReport} />}>
      {report ? (
        <>
          <ReportProgress report={report} isOnline={isOnline} timeZone={timeZone} />
          <PositionNotice report={report} />
          {!unsentReport && (
            <Button
              label={t('emergencies.raiseAgain')}
              icon={Siren}
              variant="secondary"
              size="small"
              onPress={() => setIsConfirming(true)}
            />
          )}
        </>
      ) : (
        <>
          {latestEmergency && isRecentlyClosed(latestEmergency, now) && (
            <Notice
              tone="success"
              title={t('emergencies.states.closed.title')}
              message={t('emergencies.states.closed.message')}
            />
          )}
          <Column gap="xl" align="center" justify="center" style={{ flexGrow: 1 }}>
            <EmergencyButton onPress={() => setIsConfirming(true)} />
            <Column gap="sm" align="center">
              <AppText role="heading" variant="title" isCentered>
                {t('emergencies.question')}
              </AppText>
              <AppText color="textSecondary" isCentered>
                {t('emergencies.explanation')}
              </AppText>
            </Column>
            {user.role === 'rider' && (
              <StatusPill icon={EyeOff} label={t('emergencies.hiddenFromDriver')} />
            )}
          </Column>
        </>
      )}
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={raiseReport}
        icon={Siren}
        title={t('emergencies.confirmation.title')}
        message={t('emergencies.confirmation.message')}
        confirmLabel={t('emergencies.confirmation.confirm')}
        buttonSize="driver"
        isDestructive
      />
    </Screen>
  );
}
