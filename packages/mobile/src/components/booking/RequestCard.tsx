// A request in a list, with a compact stepper.
import { View } from 'react-native';

import type { SeatRequest } from '../../api';
import {
  formatRequestRoute,
  getDisplayedStatus,
  listRequestSteps,
  REQUEST_STEPS,
  STATUS_TONES,
} from '../../helpers/requestProgress';
import { formatRideTimes } from '../../helpers/rideTimes';
import { joinDetails } from '../../helpers/text';
import { t } from '../../strings';
import { radius } from '../../theme';
import { AppText, Card, Column, createThemedStyles, Row, StatusPill } from '../ui';
import { useDateTimeFormatter } from './useDateTimeFormatter';

export function RequestCard({ request, onPress }: { request: SeatRequest; onPress: () => void }) {
  const styles = useStyles();
  const formatDateTime = useDateTimeFormatter();
  const status = getDisplayedStatus(request);
  const steps = listRequestSteps(request);
  const lastStep = steps.filter(step => step.state !== 'upcoming').at(-1);
  return (
    <Card onPress={onPress}>
      <Row align="flex-start">
        <Column flex={1} gap="none">
          <AppText variant="heading">{formatRequestRoute(request)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {formatRideTimes(request)}
          </AppText>
        </Column>
        <StatusPill label={t(`requests.statuses.${status}`)} tone={STATUS_TONES[status]} />
      </Row>
      <Row aria-hidden gap="xs" align="flex-start">
        {REQUEST_STEPS.map((name, index) => {
          const state = steps[index]?.state ?? 'upcoming';
          return (
            <Column key={name} flex={1} gap="xs">
              <View style={[styles.segment, styles[state]]} />
              <AppText
                variant="micro"
                weight={state === 'current' ? 'bold' : 'regular'}
                color={state === 'current' ? 'accent' : 'textSecondary'}
                maxFontSizeMultiplier={1}
                isCentered
              >
                {t(`requests.shortSteps.${name}`)}
              </AppText>
            </Column>
          );
        })}
      </Row>
      <AppText variant="caption" color={request.holdExpiresAt ? 'warning' : 'textSecondary'}>
        {request.holdExpiresAt
          ? t('requests.steps.heldUntil', { deadline: formatDateTime(request.holdExpiresAt) })
          : joinDetails(lastStep?.title, lastStep?.at && formatDateTime(lastStep.at))}
      </AppText>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  segment: { height: 6, borderRadius: radius.full },
  done: { backgroundColor: colors.accentFill },
  current: { backgroundColor: colors.accentFill },
  upcoming: { backgroundColor: colors.border },
  failed: { backgroundColor: colors.dangerFill },
}));
