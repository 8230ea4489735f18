// The staff's support inbox, filtered by status, category and rider.
import { useState } from 'react';

import type { SupportCategory, SupportStatus } from '../../api';
import { ThreadCard } from '../../components/support/ThreadCard';
import {
  ChoiceChips,
  CountTile,
  EmptyState,
  type Option,
  PaginatedList,
  Row,
  Screen,
  SearchField,
} from '../../components/ui';
import { useCity } from '../../context/CityContext';
import { SUPPORT_CATEGORIES } from '../../helpers/supportMessages';
import { useSearchQuery } from '../../hooks/useSearchQuery';
import { useServerTime } from '../../hooks/useServerTime';
import { useSupportCounts, useSupportInbox } from '../../hooks/useSupport';
import type { StaffScreenProps } from '../../navigation/parameters';
import { t } from '../../strings';
import { NotificationsButton } from '../shared/NotificationsButton';

type CategoryFilter = SupportCategory | 'all';

const STATUSES = ['open', 'answered', 'closed'] as const;
const CATEGORY_OPTIONS: Option<CategoryFilter>[] = [
  { value: 'all', label: t('common.all') },
  ...SUPPORT_CATEGORIES.map(value => ({ value, label: t(`support.categories.${value}`) })),
];

export function SupportInboxScreen({ navigation }: StaffScreenProps<'SupportInbox'>) {
  const [status, setStatus] = useState<SupportStatus>('open');
  const [category, setCategory] = useState<CategoryFilter>('all');
  const [searchText, setSearchText] = useState('');
  const search = useSearchQuery(searchText);
  const counts = useSupportCounts().data;
  const query = useSupportInbox({
    status,
    search,
    category: category === 'all' ? undefined : category,
  });
  const { timeZone } = useCity();
  const now = useServerTime();
  const isFiltered = status !== 'open' || category !== 'all' || search !== '';

  return (
    <Screen
      title={t('support.inbox.title')}
      headerAction={<NotificationsButton />}
      isScrollable={false}
    >
      <PaginatedList
        query={query}
        getKey={thread => thread.id}
        header={
          <>
            <Row gap="sm" role="radiogroup" aria-label={t('support.inbox.status')}>
              {STATUSES.map(value => (
                <CountTile
                  key={value}
                  count={counts?.[`${value}Count`] ?? '–'}
                  label={t(`support.statuses.${value}`)}
                  isSelected={value === status}
                  onPress={() => setStatus(value)}
                />
              ))}
            </Row>
            <SearchField
              value={searchText}
              onChangeText={setSearchText}
              placeholder={t('support.inbox.search')}
            />
            <ChoiceChips
              label={t('support.form.category')}
              options={CATEGORY_OPTIONS}
              value={category}
              onChange={setCategory}
            />
          </>
        }
        renderItem={thread => (
          <ThreadCard
            thread={thread}
            rider={{
              name: thread.rider.fullName,
              detail: thread.rider.paidPeriods[0]?.lineName ?? t('support.inbox.noSubscription'),
            }}
            now={now}
            timeZone={timeZone}
            onPress={() => navigation.navigate('StaffSupportThread', { threadId: thread.id })}
          />
        )}
        empty={
          <EmptyState
            illustration={isFiltered ? 'search' : 'chat'}
            title={t(isFiltered ? 'support.inbox.emptyTitle' : 'support.inbox.emptyOpenTitle')}
            message={t(
              isFiltered ? 'support.inbox.emptyMessage' : 'support.inbox.emptyOpenMessage',
            )}
          />
        }
      />
    </Screen>
  );
}
