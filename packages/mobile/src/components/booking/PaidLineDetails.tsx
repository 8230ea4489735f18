// The paid periods of one seat, with its pickup, driver and vehicle.
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Repeat from 'lucide-react-native/icons/repeat';

import type { PaidPeriod } from '../../api';
import { formatCalendarDate } from '../../helpers/dates';
import { formatPeriod } from '../../helpers/periods';
import { formatPickup } from '../../helpers/pickup';
import { formatWeekdays } from '../../helpers/weekdays';
import { t } from '../../strings';
import { RideDriver } from '../liveTrip/RideDetails';
import { Card, DetailRow, Divider } from '../ui';

interface PaidLineDetailsProps {
  period: PaidPeriod;
  prepaidPeriod: PaidPeriod | undefined;
  renewalOpensDate: string | null;
}

export function PaidLineDetails({ period, prepaidPeriod, renewalOpensDate }: PaidLineDetailsProps) {
  const { line, pickup } = period;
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
            date: formatCalendarDate(renewalOpensDate, { withWeekday: true }),
          })}
        />
      )}
      <Divider />
      <RideDriver ride={period} />
    </Card>
  );
}
