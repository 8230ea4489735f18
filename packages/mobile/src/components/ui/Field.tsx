// The label, hint and error around a form control, and the box that inputs share.

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { t } from '../../strings';
import { radius, spacing, touchTarget, typography } from '../../theme';
import { AppText } from './AppText';
import { createThemedStyles } from './createThemedStyles';
import { Icon, type IconComponent } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

export interface FieldProps {
  label: string;
  error?: string | null;
  hint?: string;
  /** The field's share of a row. */
  flex?: number;
}

export function Field({
  label,
  error,
  hint,
  flex,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <Column gap="xs" flex={flex} style={flex !== undefined && { alignSelf: 'flex-start' }}>
      <AppText variant="caption" weight="medium">
        {label}
      </AppText>
      {children}
      <FieldError error={error} />
      {!error && !!hint && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </Column>
  );
}

export function FieldError({ error }: { error?: string | null }) {
  if (!error) {
    return null;
  }
  return (
    <Row role="alert" aria-live="polite" gap="xs">
      <Icon icon={CircleAlert} size={15} color="danger" />
      <AppText variant="caption" color="danger">
        {error}
      </AppText>
    </Row>
  );
}

interface PickerFieldProps extends FieldProps {
  valueText: string | null | undefined;
  placeholder: string;
  icon: IconComponent;
  onPress: () => void;
}

/** A field that looks like an input and opens a picker. */
export function PickerField({
  valueText,
  placeholder,
  icon,
  onPress,
  ...fieldProps
}: PickerFieldProps) {
  const styles = useInputStyles();
  const text = valueText || placeholder;
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={t('common.labelWithValue', { label: fieldProps.label, value: text })}
        onPress={onPress}
        style={[styles.box, !!fieldProps.error && styles.invalid]}
      >
        <AppText
          variant={valueText ? 'label' : 'body'}
          color={valueText ? 'text' : 'textSecondary'}
          style={styles.pickerText}
        >
          {text}
        </AppText>
        <Icon icon={icon} color="textSecondary" />
      </Touchable>
    </Field>
  );
}

export const useInputStyles = createThemedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: touchTarget.regular,
    paddingHorizontal: 14,
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: colors.transparent,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, backgroundColor: colors.card },
  invalid: { borderColor: colors.danger },
  // Unlike Text, TextInput does not swap `textAlign` in a right-to-left layout.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.heading.fontSize,
    textAlign: 'right',
    writingDirection: 'rtl',
  },
  // Android ignores `writingDirection` and orders groups of digits by the view's `direction`.
  leftToRight: Platform.OS === 'android' ? { direction: 'ltr' } : { writingDirection: 'ltr' },
  multiline: {
    minHeight: 104,
    maxHeight: 200,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
  pickerText: { flex: 1, paddingVertical: spacing.sm },
}));
