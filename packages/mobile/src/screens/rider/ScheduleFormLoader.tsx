// Mounts a schedule form once the schedule that supplies its initial values is there.
import type { ReactNode } from 'react';

import type { Schedule, ScheduleLine } from '../../api';
import { EmptyState, QueryState, Screen } from '../../components/ui';
import { useSchedule } from '../../hooks/useSchedule';
import { t } from '../../strings';

interface ScheduleFormLoaderProps {
  title: string;
  children: (schedule: Schedule, line: ScheduleLine) => ReactNode;
}

export function ScheduleFormLoader({ title, children }: ScheduleFormLoaderProps) {
  const query = useSchedule();
  if (query.data?.line) {
    return children(query.data, query.data.line);
  }
  return (
    <Screen title={title}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            illustration="calendar"
            title={t('schedule.emptyTitle')}
            message={t('schedule.emptyMessage')}
          />
        )}
      </QueryState>
    </Screen>
  );
}
