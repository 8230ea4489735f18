// A vertical timeline of steps with their state and detail.

import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { t } from '../../strings';
import { radius, type Tone, TONE_COLORS } from '../../theme';
import { AppText } from './AppText';
import { createThemedStyles } from './createThemedStyles';
import { Icon } from './Icon';
import { Column, Row } from './Layout';

export interface Step {
  title: string;
  detail?: string | null;
  state: 'done' | 'current' | 'upcoming' | 'failed';
  detailTone?: Tone;
}

export function Stepper({ steps }: { steps: readonly Step[] }) {
  const styles = useStyles();
  return (
    <View role="list">
      {steps.map(({ title, detail, state, detailTone }, index) => {
        const nextStep = steps[index + 1];
        return (
          <Row key={index} role="listitem" align="stretch">
            <Column gap="none" align="center">
              <View
                accessible
                role="img"
                aria-label={t(`common.steps.${state}`)}
                style={[styles.node, styles[state]]}
              >
                {state === 'done' && (
                  <Icon icon={Check} size={15} color="onFill" strokeWidth={2.5} />
                )}
                {state === 'failed' && <Icon icon={X} size={15} color="onFill" strokeWidth={2.5} />}
                {state === 'current' && <View style={styles.currentDot} />}
              </View>
              {nextStep && (
                <View style={[styles.connector, nextStep.state !== 'upcoming' && styles.done]} />
              )}
            </Column>
            <Column flex={1} gap="none" style={nextStep && styles.spacedText}>
              <AppText
                variant="label"
                weight={state === 'current' ? 'bold' : 'medium'}
                color={state === 'upcoming' ? 'textSecondary' : 'text'}
              >
                {title}
              </AppText>
              {!!detail && (
                <AppText
                  variant="caption"
                  color={detailTone ? TONE_COLORS[detailTone].foreground : 'textSecondary'}
                >
                  {detail}
                </AppText>
              )}
            </Column>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  node: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  done: { backgroundColor: colors.accentFill },
  current: { backgroundColor: colors.accentFill },
  failed: { backgroundColor: colors.dangerFill },
  upcoming: { borderWidth: 2, borderColor: colors.textDisabled },
  currentDot: { width: 11, height: 11, borderRadius: radius.full, backgroundColor: colors.onFill },
  spacedText: { paddingBottom: 14, minHeight: 44 },
}));
