// One trip in staff's lists: its line, one fact and its status.

import type { StaffTripRow } from '../../api';
import { useCity } from '../../context/CityContext';
import { joinDetails } from '../../helpers/text';
import {
  describeTripStatus,
  formatTripDay,
  formatTripDetail,
  formatTripProgress,
} from '../../helpers/tripStatus';
import { t } from '../../strings';
import { PillHeading } from '../management/PillHeading';
import { StatusPill, Touchable } from '../ui';

interface TripRowProps {
  row: StaffTripRow;
  /** True on the line's own screen, where the direction and the day are the title. */
  isLineNameHidden?: boolean;
  onPress?: () => void;
}

export function TripRow({ row, isLineNameHidden, onPress }: TripRowProps) {
  const { today, timeZone } = useCity();
  const day = formatTripDay(row, today, timeZone);
  const texts = isLineNameHidden
    ? {
        title: joinDetails(t(`driver.directions.${row.direction}`), day ?? t('common.time.today')),
        detail: joinDetails(row.driverName, formatTripProgress(row, timeZone)),
      }
    : { title: row.lineName, detail: joinDetails(day, formatTripDetail(row, timeZone)) };
  const content = <PillHeading {...texts} pill={<StatusPill {...describeTripStatus(row)} />} />;
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}
