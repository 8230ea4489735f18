// A controlled text input for sheets, whose portal delivers each new `value` one commit late.

import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

const Input = BottomSheetTextInput as unknown as typeof TextInput;

/**
 * Renders typed text at once. With the stale `value`, React Native would revert each keystroke in
 * the native input, which moves the cursor and ends the keyboard's word composition. The owner
 * must change `value` for each edit.
 */
export function SheetTextInput({ value, onChangeText, ...inputProps }: TextInputProps) {
  const [state, setState] = useState({ value, text: value });
  if (state.value !== value) {
    setState({ value, text: value });
  }
  return (
    <Input
      {...inputProps}
      value={state.text}
      onChangeText={text => {
        setState({ value, text });
        onChangeText?.(text);
      }}
    />
  );
}
