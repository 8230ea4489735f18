// Lays out one week from Saturday: in one row where it fits, otherwise in rows of four days.

import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { WEEKDAYS_FROM_SATURDAY } from '../../helpers/weekdays';
import { spacing, touchTarget } from '../../theme';

/** A day's horizontal padding. It is inside the touch target, and forms the gap between days. */
export const WEEK_GRID_INSET = spacing.xs / 2;

/** The width of the longest short weekday name in the `micro` variant, at a font scale of 1. */
const WEEKDAY_NAME_WIDTH = 34;
const WRAPPED_COLUMN_COUNT = 4;

interface WeekGridProps {
  /** A missing day keeps its column in a single row, and takes none in wrapped rows. */
  renderDay: (weekday: number, index: number) => ReactNode;
}

/** Expects the page's full content width. */
export function WeekGrid({ renderDay }: WeekGridProps) {
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = width - 2 * (spacing.page - WEEK_GRID_INSET);
  const minColumnWidth = Math.max(
    touchTarget.minimum,
    WEEKDAY_NAME_WIDTH * fontScale + 2 * WEEK_GRID_INSET + spacing.xs,
  );
  const isWrapped = gridWidth < WEEKDAYS_FROM_SATURDAY.length * minColumnWidth;
  return (
    <View style={[styles.grid, isWrapped && styles.wrappedGrid]}>
      {WEEKDAYS_FROM_SATURDAY.map((weekday, index) => {
        const day = renderDay(weekday, index);
        return isWrapped && !day ? null : (
          <View key={weekday} style={isWrapped ? styles.wrappedColumn : styles.column}>
            {day}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', marginHorizontal: -WEEK_GRID_INSET },
  wrappedGrid: { flexWrap: 'wrap', rowGap: spacing.xs },
  column: { flex: 1 },
  wrappedColumn: { width: `${100 / WRAPPED_COLUMN_COUNT}%` },
});
