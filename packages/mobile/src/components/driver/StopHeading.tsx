// The large name of a stop, with a line above and below it and controls beside it.
import type { ReactNode } from 'react';

import { AppText, Column, Row } from '../ui';

// Longer titles use a smaller size so that they stay beside the controls.
const MAX_LARGE_TITLE_LENGTH = 12;

interface StopHeadingProps {
  eyebrow?: string;
  title: string;
  note?: string;
  children?: ReactNode;
}

export function StopHeading({ eyebrow, title, note, children }: StopHeadingProps) {
  return (
    <Column gap="none">
      {!!eyebrow && <AppText color="textSecondary">{eyebrow}</AppText>}
      <Row gap="sm">
        <Column flex={1} gap="none">
          <AppText
            role="heading"
            variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'display'}
            numberOfLines={3}
          >
            {title}
          </AppText>
          {!!note && (
            <AppText color="textSecondary" numberOfLines={2}>
              {note}
            </AppText>
          )}
        </Column>
        {children}
      </Row>
    </Column>
  );
}
