// A report in the staff lists, coloured by severity.
import BellRing from 'lucide-react-native/icons/bell-ring';
import Headset from 'lucide-react-native/icons/headset';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';

import type { StaffEmergency } from '../../api';
import { useAppearance } from '../../context/AppearanceContext';
import { formatTimeAgo } from '../../helpers/cityTime';
import { EMERGENCY_TONES, formatReporterName } from '../../helpers/emergencies';
import { joinDetails } from '../../helpers/text';
import { t } from '../../strings';
import { AppText, Card, Column, IconTile, Row, StatusPill, Touchable } from '../ui';

interface EmergencyHeadlineProps {
  emergency: StaffEmergency;
  now: number;
  timeZone: string;
}

export function EmergencyHeadline({ emergency, now, timeZone }: EmergencyHeadlineProps) {
  const { status, reporter, createdAt } = emergency;
  const tone = EMERGENCY_TONES[status];
  return (
    <Row>
      <IconTile icon={Siren} tone={tone} isRound />
      <Column flex={1} gap="none">
        <Row gap="xs" justify="space-between" isWrapping>
          <AppText variant="heading">{formatReporterName(emergency)}</AppText>
          <StatusPill tone={tone} label={t(`emergencies.staff.statuses.${status}`)} />
        </Row>
        <AppText variant="caption" color="textSecondary">
          {joinDetails(
            t(`emergencies.staff.roles.${reporter.role}`),
            formatTimeAgo(createdAt, now, timeZone),
          )}
        </AppText>
      </Column>
    </Row>
  );
}

interface EmergencyCardProps extends EmergencyHeadlineProps {
  onPress: () => void;
  actions?: ReactNode;
}

export function EmergencyCard({ onPress, actions, ...headlineProps }: EmergencyCardProps) {
  const { colors } = useAppearance();
  const { status, trip, position, isEscalated, acknowledgedByName, closingNote } =
    headlineProps.emergency;
  return (
    <Card style={status === 'open' && { borderColor: colors.danger }}>
      <Touchable onPress={onPress}>
        <Column gap="sm">
          <EmergencyHeadline {...headlineProps} />
          <Row gap="sm" isWrapping>
            <AppText variant="caption" color="textSecondary" numberOfLines={2}>
              {closingNote || (trip?.lineName ?? t('emergencies.staff.noTrip'))}
            </AppText>
            {status !== 'closed' && !position && (
              <StatusPill
                tone="warning"
                icon={MapPinOff}
                label={t('emergencies.position.missing')}
              />
            )}
            {status === 'acknowledged' && !!acknowledgedByName && (
              <StatusPill
                icon={Headset}
                label={t('emergencies.staff.handledBy', { name: acknowledgedByName })}
              />
            )}
            {status === 'open' && isEscalated && (
              <StatusPill tone="danger" icon={BellRing} label={t('emergencies.staff.escalated')} />
            )}
          </Row>
        </Column>
      </Touchable>
      {actions}
    </Card>
  );
}
