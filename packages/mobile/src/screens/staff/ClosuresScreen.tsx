// The coming closure dates of one line or all, with adding and removing them.
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import type { Closure } from '../../api';
import {
  Card,
  ConfirmationSheet,
  EmptyState,
  IconButton,
  ListRow,
  PaginatedList,
  Screen,
} from '../../components/ui';
import { formatCalendarDate } from '../../helpers/dates';
import type { LineScope } from '../../helpers/lineNoticeSchemas';
import { joinDetails } from '../../helpers/text';
import { useClosures, useDeleteClosure } from '../../hooks/useClosures';
import type { StaffScreenProps } from '../../navigation/parameters';
import { t } from '../../strings';
import { AddClosureButton } from './management/AddClosureButton';
import { LineScopeLoader } from './management/LineScopeLoader';

export function ClosuresScreen({ route }: StaffScreenProps<'Closures'>) {
  return (
    <LineScopeLoader title={t('lines.closures.title')} lineId={route.params?.lineId}>
      {scope => <ClosureList scope={scope} />}
    </LineScopeLoader>
  );
}

function describeClosure({ date, lineName }: Closure) {
  return {
    date: formatCalendarDate(date, { withWeekday: true }),
    scope: lineName ?? t('lines.scope.all'),
  };
}

function ClosureList({ scope }: { scope: LineScope }) {
  const closures = useClosures(scope?.id);
  const [selectedClosure, setSelectedClosure] = useState<Closure | null>(null);
  const deletion = useDeleteClosure({ onSuccess: () => setSelectedClosure(null) });
  return (
    <Screen
      title={t('lines.closures.title')}
      overline={scope?.name}
      isScrollable={false}
      footer={<AddClosureButton initialScope={scope} />}
    >
      <PaginatedList
        query={closures}
        getKey={closure => closure.id}
        empty={
          <EmptyState
            illustration="calendar"
            title={t('lines.closures.emptyTitle')}
            message={t('lines.closures.emptyMessage')}
          />
        }
        renderItem={closure => {
          const description = describeClosure(closure);
          return (
            <Card>
              <ListRow
                icon={CalendarX}
                tone={closure.lineName ? 'neutral' : 'warning'}
                title={description.date}
                subtitle={joinDetails(closure.reason, description.scope)}
                trailing={
                  <IconButton
                    icon={Trash2}
                    variant="plain"
                    label={t('lines.closures.remove', description)}
                    onPress={() => setSelectedClosure(closure)}
                  />
                }
              />
            </Card>
          );
        }}
      />
      {selectedClosure && (
        <ConfirmationSheet
          isOpen
          onClose={() => setSelectedClosure(null)}
          icon={CalendarCheck}
          title={t('lines.closures.removeTitle')}
          message={t('lines.closures.removeMessage', describeClosure(selectedClosure))}
          confirmLabel={t('lines.closures.confirmRemove')}
          isLoading={deletion.isPending}
          onConfirm={() => deletion.mutate({ path: { closureId: selectedClosure.id } })}
        />
      )}
    </Screen>
  );
}
