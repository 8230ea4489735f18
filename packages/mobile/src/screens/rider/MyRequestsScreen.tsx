// The rider's requests, newest first.
import Plus from 'lucide-react-native/icons/plus';

import { RequestCard } from '../../components/booking/RequestCard';
import { CardSkeleton, EmptyState, IconButton, PaginatedList, Screen } from '../../components/ui';
import { useRequests } from '../../hooks/useRequests';
import type { RiderScreenProps } from '../../navigation/parameters';
import { t } from '../../strings';

export function MyRequestsScreen({ navigation }: RiderScreenProps<'MyRequests'>) {
  const query = useRequests();
  const openNewRequest = () => navigation.navigate('NewRequest');
  const hasRequests = !!query.data?.pages[0]?.results.length;
  return (
    <Screen
      title={t('requests.list.title')}
      isScrollable={false}
      headerAction={
        hasRequests && (
          <IconButton icon={Plus} label={t('requests.newRequest')} onPress={openNewRequest} />
        )
      }
    >
      <PaginatedList
        query={query}
        getKey={request => request.id}
        skeleton={<CardSkeleton height={150} />}
        renderItem={request => (
          <RequestCard
            request={request}
            onPress={() => navigation.navigate('RequestDetail', { requestId: request.id })}
          />
        )}
        empty={
          <EmptyState
            illustration="requests"
            title={t('requests.list.emptyTitle')}
            message={t('requests.list.emptyMessage')}
            actionLabel={t('requests.newRequest')}
            actionIcon={Plus}
            onAction={openNewRequest}
          />
        }
      />
    </Screen>
  );
}
