// The empty state of a searched list.
import { t } from '../../strings';
import { EmptyState } from '../ui';

export function NoSearchResults() {
  return (
    <EmptyState
      illustration="search"
      title={t('common.noResults')}
      message={t('fleet.noResultsMessage')}
    />
  );
}
