// Scrolls the focused input into view when the keyboard shrinks a scroll view on iOS.

import { type RefObject, useRef } from 'react';
import {
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  Platform,
  type ScrollView,
  TextInput,
  type View,
} from 'react-native';

/** Room for the field's error message. */
const BOTTOM_MARGIN = 40;

/** Returns ScrollView props. Android scrolls by itself; iOS does not for a multiline input. */
export function useFocusedInputScroll() {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const offsetRef = useRef(0);

  function scrollToFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!contentRef.current) {
      return;
    }
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const requiredOffset = top + height + BOTTOM_MARGIN - layout.height;
        if (requiredOffset > offsetRef.current) {
          scrollViewRef.current?.scrollTo({ y: requiredOffset });
        }
      },
    );
  }

  function recordOffset({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    offsetRef.current = nativeEvent.contentOffset.y;
  }

  if (Platform.OS !== 'ios') {
    return {};
  }
  return {
    ref: scrollViewRef,
    innerViewRef: contentRef as RefObject<View>,
    onLayout: scrollToFocusedInput,
    onScroll: recordOffset,
  };
}
