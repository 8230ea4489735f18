// The large name of a stop, with a line above and below it and controls beside it.
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppText, Column, Row } from '../ui';

// Longer titles, and any title on a narrow screen, use a smaller size to stay beside the controls.
const MAX_LARGE_TITLE_LENGTH = 12;
const MIN_LARGE_TITLE_WIDTH = 360;
// A longer title takes the full width, and the note takes its position beside the controls.
const MAX_INLINE_TITLE_LENGTH = 16;

interface StopHeadingProps {
  overline?: string;
  title: string;
  note?: string;
  children?: ReactNode;
}

export function StopHeading({ overline, title, note, children }: StopHeadingProps) {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_LARGE_TITLE_WIDTH;
  const isLarge = !isNarrow && title.length <= MAX_LARGE_TITLE_LENGTH;
  const noteText = !!note && (
    <AppText color="textSecondary" numberOfLines={2}>
      {note}
    </AppText>
  );
  const isStacked = title.length > MAX_INLINE_TITLE_LENGTH;
  const titleText = (
    <AppText
      role="heading"
      variant={isLarge ? 'display' : 'title'}
      numberOfLines={isStacked ? 2 : 3}
    >
      {title}
    </AppText>
  );
  const isNoteBelow = isNarrow && !isStacked;
  return (
    <Column gap="none">
      {!!overline && <AppText color="textSecondary">{overline}</AppText>}
      {isStacked && titleText}
      <Row gap="sm">
        <Column flex={1} gap="none">
          {!isStacked && titleText}
          {!isNoteBelow && noteText}
        </Column>
        {children}
      </Row>
      {isNoteBelow && noteText}
    </Column>
  );
}
