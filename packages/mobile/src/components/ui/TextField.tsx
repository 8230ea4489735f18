// Text, number and search inputs.

import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, type Ref, useContext, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useAppearance } from '../../context/AppearanceContext';
import { normalizeDigits } from '../../helpers/numbers';
import { t } from '../../strings';
import { MAX_FONT_SCALE, spacing } from '../../theme';
import { AppText } from './AppText';
import { Field, type FieldProps, useInputStyles } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { IsInSheetContext } from './sheetParts';
import { SheetTextInput } from './SheetTextInput';

const MAX_SEARCH_LENGTH = 80;

interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** For phone numbers and plates, whose groups must keep their typed order. */
  isLeftToRight?: boolean;
}

interface InputBoxProps extends InputProps {
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The input without a visible label; give it an `aria-label`. */
export function InputBox({
  isInvalid,
  isLeftToRight,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps) {
  const styles = useInputStyles();
  const { colors, scheme } = useAppearance();
  const [isFocused, setIsFocused] = useState(false);
  const Input = useContext(IsInSheetContext) ? SheetTextInput : TextInput;
  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {leading}
      <Input
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        {...inputProps}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isLeftToRight && styles.leftToRight,
          style,
        ]}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {trailing}
    </View>
  );
}

export interface TextFieldProps extends FieldProps, InputProps {
  /** A unit shown after the value. */
  suffix?: string;
}

export function TextField({ label, error, hint, flex, suffix, ...inputProps }: TextFieldProps) {
  return (
    <Field label={label} error={error} hint={hint} flex={flex}>
      <InputBox
        aria-label={label}
        isInvalid={!!error}
        trailing={!!suffix && <AppText color="textSecondary">{suffix}</AppText>}
        {...inputProps}
      />
    </Field>
  );
}

/** The value stays a string; Arabic-Indic and Persian digits become Latin as they are typed. */
export function NumberField({ onChangeText, ...fieldProps }: TextFieldProps) {
  return (
    <TextField
      inputMode="numeric"
      isLeftToRight
      {...fieldProps}
      onChangeText={text => onChangeText?.(normalizeDigits(text))}
    />
  );
}

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder?: string;
}

export function SearchField({
  value,
  onChangeText,
  placeholder = t('common.search'),
}: SearchFieldProps) {
  return (
    <InputBox
      role="searchbox"
      aria-label={placeholder}
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_SEARCH_LENGTH}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      leading={<Icon icon={Search} color="textSecondary" />}
      trailing={
        value !== '' && (
          <View style={{ marginEnd: -spacing.md }}>
            <IconButton
              icon={X}
              label={t('common.clearSearch')}
              variant="plain"
              onPress={() => onChangeText('')}
            />
          </View>
        )
      }
    />
  );
}
