// The cards of the staff's ratings screen: averages, one line or driver, and one rating.
import type { RatingAverages, RatingGroup, StaffRating } from '../../api';
import { formatTimeAgo } from '../../helpers/cityTime';
import { RATING_CRITERIA, STAR_COUNTS } from '../../helpers/ratingSchema';
import { joinDetails } from '../../helpers/text';
import { t } from '../../strings';
import { AppText, Card, Column, ListRow, ProgressBar, Row, StatusPill } from '../ui';
import { RatingPhoto } from './RatingPhoto';
import { StarScore } from './Stars';

/** A criterion with this many stars or fewer is highlighted. */
const LOW_STAR_COUNT = 2;

export function AveragesCard({ averages }: { averages: RatingAverages }) {
  return (
    <Card>
      <Row gap="xl">
        <Column gap="none" align="center">
          <StarScore score={averages.overallAverage} isLarge />
          <AppText variant="caption" color="textSecondary">
            {t('ratings.ratingCount', { count: averages.ratingCount })}
          </AppText>
        </Column>
        <Column flex={1} gap="sm">
          {RATING_CRITERIA.map(criterion => {
            const label = t(`ratings.criteria.${criterion}`);
            const average = averages[`${criterion}Average`];
            return (
              <Column key={criterion} gap="xs">
                <Row justify="space-between">
                  <AppText variant="caption">{label}</AppText>
                  <AppText variant="caption" weight="semibold" style={{ flexShrink: 0 }}>
                    {average.toFixed(1)}
                  </AppText>
                </Row>
                <ProgressBar label={label} progress={average / STAR_COUNTS.length} />
              </Column>
            );
          })}
        </Column>
      </Row>
    </Card>
  );
}

export function RatingGroupCard({ group, onPress }: { group: RatingGroup; onPress: () => void }) {
  return (
    <Card onPress={onPress}>
      <ListRow
        title={group.name}
        subtitle={t('ratings.ratingCount', { count: group.ratingCount })}
        trailing={<StarScore score={group.overallAverage} />}
        hasChevron
      />
    </Card>
  );
}

interface RatingCardProps {
  rating: StaffRating;
  now: number;
  timeZone: string;
  onOpenRider: () => void;
}

export function RatingCard({ rating, now, timeZone, onOpenRider }: RatingCardProps) {
  const starTotal = RATING_CRITERIA.reduce((total, criterion) => total + rating[criterion], 0);
  return (
    <Card gap="sm">
      <ListRow
        title={rating.riderName || t('ratings.staff.deletedRider')}
        subtitle={joinDetails(rating.lineName, rating.driverName)}
        trailing={<StarScore score={starTotal / RATING_CRITERIA.length} />}
        onPress={rating.riderName ? onOpenRider : undefined}
      />
      {(rating.comment !== '' || rating.hasPhoto) && (
        <Row align="flex-start" justify="space-between">
          {rating.comment !== '' && <AppText>{rating.comment}</AppText>}
          {rating.hasPhoto && <RatingPhoto ratingId={rating.id} />}
        </Row>
      )}
      <Row gap="xs" isWrapping>
        {RATING_CRITERIA.map(criterion => (
          <StatusPill
            key={criterion}
            tone={rating[criterion] <= LOW_STAR_COUNT ? 'danger' : 'neutral'}
            label={t('common.labelWithValue', {
              label: t(`ratings.shortCriteria.${criterion}`),
              value: rating[criterion],
            })}
          />
        ))}
      </Row>
      <AppText variant="micro" color="textSecondary">
        {formatTimeAgo(rating.createdAt, now, timeZone)}
      </AppText>
    </Card>
  );
}
