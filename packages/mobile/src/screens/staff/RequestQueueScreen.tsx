// The open requests, oldest first: those to review, and those whose seat awaits payment.
import { useState } from 'react';

import { QueuedRequestCard } from '../../components/booking/QueuedRequestCard';
import { CountTile, EmptyState, PaginatedList, Row, Screen } from '../../components/ui';
import { type RequestQueue, useRequestCounts, useRequestQueue } from '../../hooks/useRequestReview';
import type { StaffScreenProps } from '../../navigation/parameters';
import { t } from '../../strings';

const QUEUES = [
  { name: 'waiting', countKey: 'waitingCount' },
  { name: 'awaiting_payment', countKey: 'awaitingPaymentCount' },
] as const;

export function RequestQueueScreen({ navigation }: StaffScreenProps<'RequestQueue'>) {
  const [queue, setQueue] = useState<RequestQueue>('waiting');
  const query = useRequestQueue(queue);
  const counts = useRequestCounts().data;
  return (
    <Screen title={t('requests.queue.title')} isScrollable={false}>
      <PaginatedList
        query={query}
        getKey={request => request.id}
        header={
          <Row role="radiogroup" aria-label={t('requests.queue.title')} align="stretch">
            {QUEUES.map(({ name, countKey }) => (
              <CountTile
                key={name}
                count={counts?.[countKey] ?? '–'}
                label={t(`requests.queue.${name}`)}
                isSelected={name === queue}
                onPress={() => setQueue(name)}
              />
            ))}
          </Row>
        }
        renderItem={request => (
          <QueuedRequestCard
            request={request}
            onPress={() => navigation.navigate('RequestReview', { requestId: request.id })}
          />
        )}
        empty={
          <EmptyState
            illustration="seat"
            title={t(`requests.queue.emptyTitles.${queue}`)}
            message={t(`requests.queue.emptyMessages.${queue}`)}
          />
        }
      />
    </Screen>
  );
}
