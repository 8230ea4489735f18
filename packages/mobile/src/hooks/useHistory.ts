// Reads the changes that staff made to one record.
import type { ListHistoryData } from '../api';
import { listHistoryOptions } from '../api/@tanstack/react-query.gen';
import { usePagedList } from './usePagedList';

export type HistorySubject = ListHistoryData['query']['subject'];

const PAGE_SIZE = 5;

export function useHistory(subject: HistorySubject, recordId: number | string) {
  const query = { subject, recordId: String(recordId), limit: PAGE_SIZE };
  return usePagedList(listHistoryOptions({ query }));
}
