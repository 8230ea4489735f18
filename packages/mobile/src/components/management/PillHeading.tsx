// A title and its detail beside a pill, which wraps below them instead of squeezing a long title.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { touchTarget } from '../../theme';
import { AppText, Column, Row } from '../ui';

const MIN_TEXT_WIDTH = 170;

interface PillHeadingProps {
  title: string;
  detail: string;
  pill: ReactNode;
}

export function PillHeading({ title, detail, pill }: PillHeadingProps) {
  return (
    <Row gap="xs" justify="space-between" isWrapping style={styles.row}>
      <Column gap="none" style={styles.text}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      </Column>
      {pill}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexGrow: 1, alignContent: 'center', minHeight: touchTarget.minimum },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH },
});
