// Whether an element of a scroll view ends below the viewport at a scroll offset of 0.
import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** `onElementLayout` belongs on a direct child of the scroll view's content. */
export function useViewportOverflow() {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [elementBottom, setElementBottom] = useState(0);
  return {
    isOverflowing: elementBottom > viewportHeight,
    onViewportLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
      setViewportHeight(layout.height),
    onElementLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
      setElementBottom(layout.y + layout.height),
  };
}
