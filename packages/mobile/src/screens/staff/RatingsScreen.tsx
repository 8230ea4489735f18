// Ratings for staff: the latest ones, averages per line and driver, or those of one line or driver.
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { AveragesCard, RatingCard, RatingGroupCard } from '../../components/ratings/RatingCards';
import {
  AppText,
  EmptyState,
  type Option,
  PaginatedList,
  Screen,
  SegmentedControl,
} from '../../components/ui';
import { useCity } from '../../context/CityContext';
import {
  type RatingFilter,
  type RatingGrouping,
  useRatingAverages,
  useRatingGroups,
  useRatings,
} from '../../hooks/useRatings';
import { useServerTime } from '../../hooks/useServerTime';
import type { StaffNavigation, StaffScreenProps } from '../../navigation/parameters';
import { t } from '../../strings';

type RatingsView = RatingGrouping | 'latest';

const VIEW_OPTIONS: Option<RatingsView>[] = (['latest', 'line', 'driver'] as const).map(value => ({
  value,
  label: t(`ratings.staff.${value}`),
}));

const EMPTY_STATE = (
  <EmptyState
    illustration="star"
    title={t('ratings.staff.emptyTitle')}
    message={t('ratings.staff.emptyMessage')}
  />
);

function RatingList({ filter, viewControl }: { filter: RatingFilter; viewControl?: ReactNode }) {
  const navigation = useNavigation<StaffNavigation>();
  const query = useRatings(filter);
  const averages = useRatingAverages(filter).data;
  const { timeZone } = useCity();
  const now = useServerTime();
  const firstRating = query.data?.pages[0]?.results[0];
  const subjectName = filter.lineId ? firstRating?.lineName : firstRating?.driverName;
  return (
    <Screen
      title={t('ratings.staff.title')}
      overline={viewControl ? undefined : subjectName}
      isScrollable={false}
    >
      <PaginatedList
        query={query}
        getKey={rating => rating.id}
        header={
          <>
            {viewControl}
            {averages && averages.ratingCount > 0 && <AveragesCard averages={averages} />}
          </>
        }
        renderItem={rating => (
          <RatingCard
            rating={rating}
            now={now}
            timeZone={timeZone}
            onOpenRider={() => navigation.navigate('RiderDetail', { riderId: rating.riderId })}
          />
        )}
        empty={EMPTY_STATE}
      />
    </Screen>
  );
}

interface GroupListProps {
  grouping: RatingGrouping;
  viewControl: ReactNode;
  onOpen: (filter: RatingFilter) => void;
}

function GroupList({ grouping, viewControl, onOpen }: GroupListProps) {
  const query = useRatingGroups(grouping);
  return (
    <Screen title={t('ratings.staff.title')} isScrollable={false}>
      <PaginatedList
        query={query}
        getKey={group => group.id}
        header={
          <>
            {viewControl}
            <AppText variant="caption" color="textSecondary">
              {t('ratings.staff.lowestFirst')}
            </AppText>
          </>
        }
        renderItem={group => (
          <RatingGroupCard
            group={group}
            onPress={() =>
              onOpen(grouping === 'line' ? { lineId: group.id } : { driverId: group.id })
            }
          />
        )}
        empty={EMPTY_STATE}
      />
    </Screen>
  );
}

export function RatingsScreen({ navigation, route }: StaffScreenProps<'Ratings'>) {
  const [view, setView] = useState<RatingsView>('latest');
  if (route.params?.lineId || route.params?.driverId) {
    return <RatingList filter={route.params} />;
  }
  const viewControl = (
    <SegmentedControl
      label={t('ratings.staff.view')}
      options={VIEW_OPTIONS}
      value={view}
      onChange={setView}
    />
  );
  return view === 'latest' ? (
    <RatingList filter={{}} viewControl={viewControl} />
  ) : (
    <GroupList
      grouping={view}
      viewControl={viewControl}
      onOpen={filter => navigation.push('Ratings', filter)}
    />
  );
}
