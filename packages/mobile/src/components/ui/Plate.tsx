// A vehicle's licence plate, which reads left to right in both color schemes.

import { View } from 'react-native';

import { isolateLeftToRight } from '../../helpers/text';
import { t } from '../../strings';
import { radius, spacing } from '../../theme';
import { AppText } from './AppText';
import { createThemedStyles } from './createThemedStyles';

export function Plate({ plate }: { plate: string }) {
  const styles = useStyles();
  const isolatedPlate = isolateLeftToRight(plate);
  return (
    <View style={styles.row}>
      <View
        accessible
        role="img"
        aria-label={t('common.plate', { plate: isolatedPlate })}
        style={styles.plate}
      >
        <AppText variant="label" weight="bold" color="onPlate" style={styles.text}>
          {isolatedPlate}
        </AppText>
        <View style={styles.band} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row' },
  plate: {
    flexDirection: 'row',
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radius.sm,
    borderWidth: 1.5,
    borderColor: colors.plateFrame,
    backgroundColor: colors.plate,
  },
  text: { paddingHorizontal: spacing.sm, paddingVertical: 2 },
  band: { width: spacing.sm, backgroundColor: colors.plateFrame },
}));
