// The largest text of the live trip, with its detail line and a status pill or countdown.

import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText, Column, Row } from '../ui';

/** Below this width the headline uses a smaller size, so that the usual ETA fits one line. */
const NARROW_WINDOW_WIDTH = 360;

interface RideHeadlineProps {
  title: string;
  detail: string;
  /** Shown beside the detail line. */
  pill?: ReactNode;
  /** Shown beside both lines. */
  trailing?: ReactNode;
}

export function RideHeadline({ title, detail, pill, trailing }: RideHeadlineProps) {
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  return (
    <Row>
      <Column flex={1} gap="none">
        <AppText role="heading" aria-live="polite" variant={isNarrow ? 'title' : 'display'}>
          {title}
        </AppText>
        <Row justify="space-between" gap="sm">
          <AppText variant="caption" color="textSecondary" style={styles.detail}>
            {detail}
          </AppText>
          {pill}
        </Row>
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ detail: { flex: 1 } });
