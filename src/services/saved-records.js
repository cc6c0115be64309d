/** Bounds the size of a saved list; later items stay in memory only. */
const MAX_SAVED_ITEM_COUNT = 500;

/** The query that holds the fetched copy of `key`. */
export function getRecordQueryKey(key) {
  return ['record', key];
}

/** The query that holds the fetched pages of the list `key`. */
export function getPagesQueryKey(key) {
  return ['pages', key];
}

/** True for a query whose key comes from getRecordQueryKey or getPagesQueryKey. */
export function isFetchedQuery({ queryKey: [kind] }) {
  return kind === 'record' || kind === 'pages';
}

/** The query that mirrors the record cache's entry for `key`. */
export function getSavedRecordQueryKey(key) {
  return ['saved', key];
}

/** The value that usePagedRecords saves for a list. A sync step that writes a list's key uses it too. */
export function buildSavedList(items, hasMore) {
  return {
    items: items.slice(0, MAX_SAVED_ITEM_COUNT),
    hasMore: hasMore || items.length > MAX_SAVED_ITEM_COUNT,
  };
}
