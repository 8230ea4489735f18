// The large name of a stop, with a line above and below it and controls beside it.
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppText, Column, Row } from '../ui';

// Longer titles, and any title on a narrow screen, use a smaller size to stay beside the controls.
const MAX_LARGE_TITLE_LENGTH = 12;
const MIN_LARGE_TITLE_WIDTH = 360;

interface StopHeadingProps {
  eyebrow?: string;
  title: string;
  note?: string;
  children?: ReactNode;
}

export function StopHeading({ eyebrow, title, note, children }: StopHeadingProps) {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_LARGE_TITLE_WIDTH;
  const isLarge = !isNarrow && title.length <= MAX_LARGE_TITLE_LENGTH;
  const noteText = !!note && (
    <AppText color="textSecondary" numberOfLines={2}>
      {note}
    </AppText>
  );
  return (
    <Column gap="none">
      {!!eyebrow && <AppText color="textSecondary">{eyebrow}</AppText>}
      <Row gap="sm">
        <Column flex={1} gap="none">
          <AppText role="heading" variant={isLarge ? 'display' : 'title'} numberOfLines={3}>
            {title}
          </AppText>
          {!isNarrow && noteText}
        </Column>
        {children}
      </Row>
      {isNarrow && noteText}
    </Column>
  );
}
