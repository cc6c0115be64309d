import { useMemo, useRef, useState } from 'react';
import { classifyQuery, getQueryError } from '@/lib/search-text';

/**
 * Searches `items` on the phone as the user types, with the stable function `searchItems(items, query)`.
 * `result` is null without a valid query. fieldProps goes to SearchField, and listRef to the list of results,
 * which returns to its top when the query changes.
 */
export function useSearchList(items, searchItems) {
  const [query, setQueryText] = useState('');
  const listRef = useRef(null);
  const result = useMemo(
    () => (classifyQuery(query) === 'valid' ? searchItems(items, query) : null),
    [items, searchItems, query],
  );

  const scrollToTop = () => listRef.current?.scrollToOffset({ offset: 0, animated: false });
  function setQuery(text) {
    scrollToTop();
    setQueryText(text);
  }

  const errorMessage = getQueryError(query);
  return {
    result,
    setQuery,
    listRef,
    scrollToTop,
    fieldProps: { value: query, onChangeText: setQuery, errorMessage },
  };
}
