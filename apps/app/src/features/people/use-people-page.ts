import { listPeople, type PeoplePage } from '@sis/contract/people';
import type { Input } from '@sis/contract/route';
import { useEffect, useState } from 'react';
import { type Query, useQuery } from '../../sync/use-query.ts';

const SEARCH_DEBOUNCE_MS = 200;

interface PeoplePageQuery {
  /** Holds the previous page while another one loads, so that the list does not flicker. */
  query: Query<PeoplePage>;
  /** True while `query.data` belongs to an earlier filter. */
  isStale: boolean;
  setPageIndex: (pageIndex: number) => void;
}

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
}

/** Reads one page of people. A change of `filter` returns to the first page. */
export function usePeoplePage(
  filter: Omit<Input<typeof listPeople>, 'pageIndex'>,
): PeoplePageQuery {
  const searchText = filter.query ?? '';
  const debouncedSearchText = useDebouncedText(searchText);
  const input = { ...filter, query: debouncedSearchText || undefined };
  const filterKey = JSON.stringify(input);
  const [position, setPosition] = useState({ filterKey, pageIndex: 0 });
  const query = useQuery(listPeople, {
    ...input,
    pageIndex: position.filterKey === filterKey ? position.pageIndex : 0,
  });

  const [latestPage, setLatestPage] = useState(query.data);
  if (query.data && query.data !== latestPage) {
    setLatestPage(query.data);
  }
  return {
    query: query.error ? query : { ...query, data: query.data ?? latestPage },
    isStale: !query.data || searchText !== debouncedSearchText,
    setPageIndex: (pageIndex) => setPosition({ filterKey, pageIndex }),
  };
}
