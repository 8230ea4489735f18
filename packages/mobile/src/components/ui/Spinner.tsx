// An activity indicator in a palette color, with an Arabic label.

import { ActivityIndicator } from 'react-native';

import { useAppearance } from '../../context/AppearanceContext';
import { t } from '../../strings';
import type { ColorName } from '../../theme';

interface SpinnerProps {
  color?: ColorName;
  size?: 'small' | 'large';
}

export function Spinner({ color = 'accent', size = 'small' }: SpinnerProps) {
  const { colors } = useAppearance();
  return <ActivityIndicator aria-label={t('common.loading')} color={colors[color]} size={size} />;
}
