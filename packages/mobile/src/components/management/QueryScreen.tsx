// Renders a screen once its record has loaded, and a titled loading or error screen until then.
import type { ComponentProps, ReactNode } from 'react';

import { CardSkeleton, ListSkeleton, QueryState, Screen } from '../ui';

interface QueryScreenProps<Data> {
  title: string;
  query: ComponentProps<typeof QueryState<Data>>['query'];
  children: (data: Data) => ReactNode;
}

export function QueryScreen<Data>({ title, query, children }: QueryScreenProps<Data>) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <Screen title={title}>
      <QueryState
        query={query}
        skeleton={
          <>
            <CardSkeleton height={140} />
            <ListSkeleton />
          </>
        }
      >
        {() => null}
      </QueryState>
    </Screen>
  );
}
