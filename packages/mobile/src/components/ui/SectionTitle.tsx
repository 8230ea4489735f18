// A section heading, and the text link that may accompany it.

import { StyleSheet } from 'react-native';

import { type ColorName, spacing, touchTarget } from '../../theme';
import { AppText } from './AppText';
import { Row } from './Layout';
import { Touchable } from './Touchable';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  isUnderlined?: boolean;
}

export function TextLink({ label, onPress, color = 'accent', isUnderlined }: TextLinkProps) {
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <AppText
        variant="caption"
        weight="semibold"
        color={color}
        style={isUnderlined && styles.underlined}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

interface SectionTitleProps {
  title: string;
  actionLabel?: string;
  onAction?: () => void;
}

export function SectionTitle({ title, actionLabel, onAction }: SectionTitleProps) {
  const hasAction = !!actionLabel && !!onAction;
  return (
    <Row justify="space-between" style={hasAction ? styles.withAction : styles.withoutAction}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {hasAction && <TextLink label={actionLabel} onPress={onAction} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: touchTarget.minimum,
    minWidth: touchTarget.minimum,
    alignItems: 'center',
    justifyContent: 'center',
  },
  underlined: { textDecorationLine: 'underline' },
  withoutAction: { marginBottom: -spacing.xs },
  withAction: { marginTop: -spacing.sm, marginBottom: -spacing.md },
});
