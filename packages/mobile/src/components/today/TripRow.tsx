// One trip in staff's lists: its line, one fact and its status.

import type { StaffTripRow } from '../../api';
import { describeTripStatus, formatTripDetail } from '../../helpers/tripStatus';
import { AppText, Column, Row, StatusPill, Touchable } from '../ui';
import { StyleSheet } from 'react-native';
import { touchTarget } from '../../theme';

interface TripRowProps {
  row: StaffTripRow;
  timeZone: string;
  onPress?: () => void;
}

export function TripRow({ row, timeZone, onPress }: TripRowProps) {
  // The pill wraps under the text on a narrow screen instead of squeezing the line's name.
  const content = (
    <Row gap="xs" justify="space-between" isWrapping style={styles.row}>
      <Column gap="none" style={styles.text}>
        <AppText variant="label">{row.lineName}</AppText>
        <AppText variant="caption" color="textSecondary">
          {formatTripDetail(row, timeZone)}
        </AppText>
      </Column>
      <StatusPill {...describeTripStatus(row)} />
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: { minHeight: touchTarget.minimum },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
});
