// Turns the text of a search field into a query parameter once the typing pauses.
import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 250;

export function useSearchQuery(searchText: string): string {
  const latestQuery = searchText.trim();
  const [query, setQuery] = useState(latestQuery);
  useEffect(() => {
    const timer = setTimeout(() => setQuery(latestQuery), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [latestQuery]);
  return query;
}
