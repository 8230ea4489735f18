// The chat's text input and send button.
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { StyleSheet, View } from 'react-native';

import { MAX_MESSAGE_LENGTH } from '../../helpers/supportMessages';
import { t } from '../../strings';
import { spacing, touchTarget } from '../../theme';
import { Column, FieldError, IconButton, InputBox, Row } from '../ui';

interface MessageComposerProps {
  value: string;
  onChangeText: (text: string) => void;
  onSend: () => void;
}

export function MessageComposer({ value, onChangeText, onSend }: MessageComposerProps) {
  const textLength = value.trim().length;
  const isTooLong = textLength > MAX_MESSAGE_LENGTH;
  return (
    <>
      <Row gap="sm" align="flex-end">
        <Column flex={1}>
          <InputBox
            aria-label={t('support.chat.input')}
            placeholder={t('support.chat.placeholder')}
            value={value}
            onChangeText={onChangeText}
            isInvalid={isTooLong}
            multiline
            style={styles.input}
          />
        </Column>
        <View style={styles.sendButton}>
          <IconButton
            icon={SendHorizontal}
            label={t('support.chat.send')}
            variant="filled"
            isDisabled={textLength === 0 || isTooLong}
            onPress={onSend}
          />
        </View>
      </Row>
      <FieldError
        error={isTooLong ? t('common.textTooLong', { maxLength: MAX_MESSAGE_LENGTH }) : null}
      />
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: touchTarget.minimum, maxHeight: 132 },
  // Mirrored, so that the arrow points in the reading direction.
  sendButton: { marginBottom: spacing.xs, transform: [{ scaleX: -1 }] },
});
