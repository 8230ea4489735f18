// The rider's support threads.
import Plus from 'lucide-react-native/icons/plus';

import { ThreadCard } from '../../components/support/ThreadCard';
import { Button, EmptyState, PaginatedList, Screen } from '../../components/ui';
import { useCity } from '../../context/CityContext';
import { useServerTime } from '../../hooks/useServerTime';
import { useSupportThreads } from '../../hooks/useSupport';
import type { RiderScreenProps } from '../../navigation/parameters';
import { t } from '../../strings';

export function SupportThreadsScreen({ navigation }: RiderScreenProps<'SupportThreads'>) {
  const query = useSupportThreads();
  const { timeZone } = useCity();
  const now = useServerTime();
  return (
    <Screen
      title={t('support.title')}
      isScrollable={false}
      footer={
        <Button
          label={t('support.newThread')}
          icon={Plus}
          onPress={() => navigation.navigate('NewSupportThread')}
        />
      }
    >
      <PaginatedList
        query={query}
        getKey={thread => thread.id}
        renderItem={thread => (
          <ThreadCard
            thread={thread}
            now={now}
            timeZone={timeZone}
            onPress={() => navigation.navigate('SupportThread', { threadId: thread.id })}
          />
        )}
        empty={
          <EmptyState
            illustration="chat"
            title={t('support.emptyTitle')}
            message={t('support.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
