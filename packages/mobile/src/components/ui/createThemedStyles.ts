// Builds a style sheet once per color scheme and returns a hook that selects the current one.

import { StyleSheet } from 'react-native';

import { useAppearance } from '../../context/AppearanceContext';
import { type Colors, PALETTES } from '../../theme';

export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(PALETTES.light)),
    dark: StyleSheet.create(buildStyles(PALETTES.dark)),
  };
  return function useStyles() {
    return styleSheets[useAppearance().scheme];
  };
}
