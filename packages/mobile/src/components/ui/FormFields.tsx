// The input components bound to react-hook-form through `control` and `name`.

import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { DateField, type DateFieldProps, TimeField, type TimeFieldProps } from './DateTimeFields';
import { NumberField, TextField, type TextFieldProps } from './TextField';
import { SwitchRow, type SwitchRowProps } from './Toggles';
import { WeekdayPicker, type WeekdayPickerProps } from './WeekdayPicker';

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

type BoundProps<Props, Values extends FieldValues, Output> = Binding<Values, Output> &
  Omit<Props, 'value' | 'onChange' | 'onChangeText' | 'error'>;

function useValueProps<Values extends FieldValues, Output>(binding: Binding<Values, Output>) {
  const { field, fieldState } = useController(binding);
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}

function useTextProps<Values extends FieldValues, Output>(binding: Binding<Values, Output>) {
  const { field, fieldState } = useController(binding);
  return {
    ref: field.ref,
    value: String(field.value ?? ''),
    onChangeText: field.onChange,
    onBlur: field.onBlur,
    error: fieldState.error?.message,
  };
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<TextFieldProps, Values, Output>) {
  return <TextField {...props} {...useTextProps({ control, name })} />;
}

export function FormNumberField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<TextFieldProps, Values, Output>) {
  return <NumberField {...props} {...useTextProps({ control, name })} />;
}

export function FormTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<TimeFieldProps, Values, Output>) {
  return <TimeField {...props} {...useValueProps({ control, name })} />;
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<DateFieldProps, Values, Output>) {
  return <DateField {...props} {...useValueProps({ control, name })} />;
}

export function FormWeekdayPicker<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<WeekdayPickerProps, Values, Output>) {
  return <WeekdayPicker {...props} {...useValueProps({ control, name })} />;
}

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<SwitchRowProps, Values, Output>) {
  const { value, onChange } = useValueProps({ control, name });
  return <SwitchRow {...props} value={value} onChange={onChange} />;
}
