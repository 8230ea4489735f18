// All lines, filtered by count tiles and search. Without any line it guides through the set-up.
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { LineCard } from '../../components/lines/LineCard';
import { NoSearchResults } from '../../components/management/NoSearchResults';
import {
  Button,
  CountTile,
  EmptyState,
  PaginatedList,
  Row,
  Screen,
  SearchField,
} from '../../components/ui';
import { type LineFilter, useLineCounts, useLines } from '../../hooks/useLines';
import type { StaffScreenProps } from '../../navigation/parameters';
import { t } from '../../strings';
import { SetupGuide } from './management/SetupGuide';

const SUBSET_COUNT_KEYS = [
  ['active', 'activeCount'],
  ['has_free_seats', 'hasFreeSeatsCount'],
  ['needs_assignment', 'needsAssignmentCount'],
  ['inactive', 'inactiveCount'],
] as const;

export function LinesScreen({ navigation, route }: StaffScreenProps<'Lines'>) {
  const [subset, setSubset] = useState<LineFilter>(route.params?.subset ?? 'active');
  const [searchText, setSearchText] = useState('');
  const { data: counts } = useLineCounts();
  const lines = useLines(searchText, subset);

  if (counts && counts.activeCount + counts.inactiveCount === 0) {
    return <SetupGuide counts={counts} onOpenForm={routeName => navigation.navigate(routeName)} />;
  }
  return (
    <Screen
      title={t('lines.title')}
      isScrollable={false}
      footer={
        <Button
          label={t('lines.add')}
          icon={Plus}
          onPress={() => navigation.navigate('LineForm')}
        />
      }
    >
      <PaginatedList
        query={lines}
        getKey={line => line.id}
        renderItem={line => (
          <LineCard
            line={line}
            onPress={() => navigation.navigate('LineDetail', { lineId: line.id })}
          />
        )}
        header={
          <>
            <Row gap="sm" role="radiogroup" aria-label={t('lines.title')}>
              {SUBSET_COUNT_KEYS.map(([value, countKey]) => (
                <CountTile
                  key={value}
                  count={counts?.[countKey] ?? '–'}
                  label={t(`lines.subsets.${value}`)}
                  tone={value === 'needs_assignment' ? 'warning' : 'accent'}
                  isSelected={value === subset}
                  onPress={() => setSubset(value)}
                />
              ))}
            </Row>
            <SearchField
              value={searchText}
              onChangeText={setSearchText}
              placeholder={t('lines.search')}
            />
          </>
        }
        empty={
          searchText ? (
            <NoSearchResults />
          ) : (
            <EmptyState
              illustration="route"
              title={t(`lines.emptyTitles.${subset}`)}
              message={t('lines.emptyMessage')}
            />
          )
        }
      />
    </Screen>
  );
}
