// Turns the text of a search field into a query parameter once the typing pauses.
import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 250;
const MAX_SEARCH_LENGTH = 80;

export function useSearchQuery(searchText: string): string {
  const latestQuery = searchText.trim().slice(0, MAX_SEARCH_LENGTH);
  const [query, setQuery] = useState(latestQuery);
  useEffect(() => {
    const timer = setTimeout(() => setQuery(latestQuery), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [latestQuery]);
  return query;
}
