// The paid periods of one seat, with its pickup, driver and vehicle.
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Repeat from 'lucide-react-native/icons/repeat';

import type { PaidPeriod } from '../../api';
import { formatDate } from '../../helpers/dates';
import { formatPeriod } from '../../helpers/periods';
import { formatPickup } from '../../helpers/pickup';
import { joinDetails } from '../../helpers/text';
import { formatWeekdays } from '../../helpers/weekdays';
import { t } from '../../strings';
import { AppText, Avatar, Card, Column, DetailRow, Divider, Icon, Plate, Row } from '../ui';

interface PaidLineDetailsProps {
  period: PaidPeriod;
  prepaidPeriod: PaidPeriod | undefined;
  renewalOpensDate: string | null;
}

export function PaidLineDetails({ period, prepaidPeriod, renewalOpensDate }: PaidLineDetailsProps) {
  const { line, pickup, driver, vehicle } = period;
  return (
    <Card>
      <DetailRow
        icon={CalendarDays}
        label={t('subscription.period')}
        value={formatPeriod(period)}
      />
      {prepaidPeriod && (
        <DetailRow
          icon={CalendarCheck}
          tone="success"
          label={t('subscription.prepaidPeriod')}
          value={formatPeriod(prepaidPeriod)}
        />
      )}
      <DetailRow
        icon={Repeat}
        label={t('payments.operatingDays')}
        value={formatWeekdays(line.operatingDays)}
      />
      <DetailRow icon={MapPin} label={t('requests.detail.pickup')} value={formatPickup(pickup)} />
      {renewalOpensDate && (
        <DetailRow
          icon={RefreshCw}
          label={t('subscription.renewalOpens')}
          value={t('subscription.renewalOpensOn', {
            date: formatDate(renewalOpensDate, { withWeekday: true }),
          })}
        />
      )}
      <Divider />
      <Row>
        <Avatar name={driver.displayName} />
        <Column flex={1} gap="none">
          <Row gap="xs">
            <AppText variant="label">{driver.displayName}</AppText>
            {driver.isVerified && <Icon icon={BadgeCheck} size={16} color="accent" />}
          </Row>
          <AppText variant="caption" color="textSecondary">
            {joinDetails(vehicle.model, vehicle.colour)}
          </AppText>
        </Column>
        <Plate plate={vehicle.plate} />
      </Row>
    </Card>
  );
}
