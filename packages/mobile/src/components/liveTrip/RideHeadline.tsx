// The largest text of the live trip, with its detail line and a status pill or countdown.

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { AppText, Column, Row } from '../ui';

interface RideHeadlineProps {
  title: string;
  detail: string;
  /** Shown beside the detail line. */
  pill?: ReactNode;
  /** Shown beside both lines. */
  trailing?: ReactNode;
}

export function RideHeadline({ title, detail, pill, trailing }: RideHeadlineProps) {
  const isNarrow = useIsNarrowWindow();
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
