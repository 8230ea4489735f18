// The background and handle that modal sheets and the map sheet share.

import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { createContext } from 'react';
import { View } from 'react-native';

import { radius } from '../../theme';
import { createThemedStyles } from './createThemedStyles';

export const SHEET_HANDLE_HEIGHT = 24;

/** True inside a sheet, where text inputs must report their focus to the sheet. */
export const IsInSheetContext = createContext(false);

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

export function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.indicator} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.page,
    boxShadow: `0 -1px 0 ${colors.border}, 0 -4px 16px ${colors.shadow}`,
  },
  handle: { height: SHEET_HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  indicator: {
    width: 44,
    height: 4,
    borderRadius: radius.full,
    backgroundColor: colors.textDisabled,
  },
}));
