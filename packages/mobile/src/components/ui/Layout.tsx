// Flex containers with token gaps, and the hairline divider.

import { type FlexStyle, View, type ViewProps } from 'react-native';

import { spacing, type SpacingName } from '../../theme';
import { createThemedStyles } from './createThemedStyles';

interface ColumnProps extends ViewProps {
  gap?: SpacingName | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  flex?: number;
}

export function Column({ gap = 'md', align, justify, flex, style, ...viewProps }: ColumnProps) {
  const layout = {
    gap: gap === 'none' ? 0 : spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex,
  };
  return <View {...viewProps} style={[layout, style]} />;
}

interface RowProps extends ColumnProps {
  isWrapping?: boolean;
}

export function Row({ align = 'center', isWrapping = false, style, ...columnProps }: RowProps) {
  return (
    <Column
      {...columnProps}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap' }, style]}
    />
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(colors => ({
  divider: { height: 1, alignSelf: 'stretch', backgroundColor: colors.border },
}));
