// The one-time code as digit boxes over one input, so that paste and SMS autofill fill them all.
import { useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';

import { CODE_LENGTH, extractCodeDigits } from '../../helpers/signInCode';
import { t } from '../../strings';
import { radius, spacing } from '../../theme';
import { AppText, createThemedStyles } from '../ui';

interface CodeFieldProps {
  value: string;
  onChange: (code: string) => void;
  hasError: boolean;
  isDisabled: boolean;
}

export function CodeField({ value, onChange, hasError, isDisabled }: CodeFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused && !isDisabled ? Math.min(value.length, CODE_LENGTH - 1) : null;

  return (
    <View>
      <View style={styles.boxes} aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === activeIndex && styles.activeBox,
              hasError && styles.errorBox,
              isDisabled && styles.disabledBox,
            ]}
          >
            <AppText variant="title">{value[index]}</AppText>
          </View>
        ))}
      </View>
      <TextInput
        accessibilityLabel={t('auth.code.label')}
        value={value}
        onChangeText={text => onChange(extractCodeDigits(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        readOnly={isDisabled}
        inputMode="numeric"
        autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  // Digits read left to right.
  boxes: { flexDirection: 'row-reverse', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  activeBox: { borderWidth: 2, borderColor: colors.accent },
  errorBox: { borderColor: colors.danger },
  disabledBox: { borderColor: colors.border, backgroundColor: colors.surface },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { color: colors.transparent, opacity: 0.02 },
}));
