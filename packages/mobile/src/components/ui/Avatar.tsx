// A round avatar that shows the first letter of a name.

import { View } from 'react-native';

import { radius, touchTarget } from '../../theme';
import { AppText } from './AppText';
import { createThemedStyles } from './createThemedStyles';

interface AvatarProps {
  name: string;
  size?: number;
}

export function Avatar({ name, size = touchTarget.minimum }: AvatarProps) {
  const [initial] = name.trim();
  return (
    <View aria-hidden style={[useStyles().avatar, { width: size, height: size }]}>
      <AppText
        weight="semibold"
        color="accent"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.66 }}
      >
        {initial}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
}));
