// One chat message. The user's own side is at the end of the row, the other party's at its start.
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { View } from 'react-native';

import { t } from '../../strings';
import { radius, spacing, touchTarget } from '../../theme';
import { AppText, Column, createThemedStyles, Icon, Touchable } from '../ui';

interface MessageBubbleProps {
  text: string;
  isOwn: boolean;
  /** The sender and time, or the sending state. */
  caption: string;
  /** Given for a message that failed to send; its button replaces the caption. */
  onRetry?: () => void;
}

export function MessageBubble({ text, isOwn, caption, onRetry }: MessageBubbleProps) {
  const styles = useStyles();
  return (
    <Column gap="none" align={isOwn ? 'flex-end' : 'flex-start'}>
      <View style={[styles.bubble, isOwn ? styles.own : styles.other, onRetry && styles.failed]}>
        <AppText selectable color={isOwn && !onRetry ? 'onFill' : 'text'}>
          {text}
        </AppText>
      </View>
      {onRetry ? (
        <Touchable onPress={onRetry} style={styles.retry}>
          <Icon icon={RotateCw} size={15} color="danger" />
          <AppText variant="caption" weight="medium" color="danger">
            {t('support.chat.failed')}
          </AppText>
        </Touchable>
      ) : (
        <AppText variant="micro" color="textSecondary" style={styles.caption}>
          {caption}
        </AppText>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  bubble: { maxWidth: '84%', paddingHorizontal: 14, paddingVertical: 10, borderRadius: radius.lg },
  own: { borderBottomEndRadius: spacing.xs, backgroundColor: colors.accentFill },
  other: { borderBottomStartRadius: spacing.xs, backgroundColor: colors.surface },
  failed: { backgroundColor: colors.dangerTint },
  caption: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  retry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: touchTarget.minimum,
  },
}));
