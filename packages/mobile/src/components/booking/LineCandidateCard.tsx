// A line that staff can pick for a request, with the figures that ranked it.
import type { LineCandidate } from '../../api';
import { describeLineFit } from '../../helpers/lineFit';
import { t } from '../../strings';
import { spacing } from '../../theme';
import { AppText, Card, Row, StatusPill } from '../ui';

interface LineCandidateCardProps {
  candidate: LineCandidate;
  isSelected: boolean;
  isRecommended?: boolean;
  onPress: () => void;
}

export function LineCandidateCard({
  candidate,
  isRecommended = false,
  ...cardProps
}: LineCandidateCardProps) {
  return (
    <Card {...cardProps} gap="none" style={{ paddingVertical: spacing.md }}>
      <Row justify="space-between">
        <AppText variant="heading">{candidate.line.name}</AppText>
        {isRecommended && <StatusPill label={t('requests.review.bestMatch')} tone="success" />}
      </Row>
      <AppText variant="caption" color="textSecondary">
        {describeLineFit(candidate)}
      </AppText>
    </Card>
  );
}
