import { fetchContributionPage } from '@/api/hansard';
import { usePagedRecords } from './use-paged-records';

/**
 * Returns the result of usePagedRecords for the filters of buildSearchFilters; null gives an empty list. Each search
 * has its own key, so a late response cannot replace a newer search. Neither key nor results are stored.
 */
export function useDebateSearch(filters) {
  const search = usePagedRecords({
    key: `debate-search/${JSON.stringify(filters)}`,
    fetchPage: ({ http }, { cursor, signal }) =>
      fetchContributionPage(http, { ...filters, skip: cursor }, { signal }),
    isStored: false,
    isEnabled: filters !== null,
  });
  if (filters !== null || search.status === 'offline') return search;
  return { ...search, status: 'ready', refresh: async () => {} };
}
