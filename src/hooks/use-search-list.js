import { useDeferredValue, useMemo, useRef, useState } from 'react';
import { classifyQuery, getQueryError } from '@/lib/search-text';

/**
 * Searches `items` on the phone as the user types, with the stable function `searchItems(items, query)`.
 * `result` is null without a valid query. fieldProps goes to SearchField, and listRef to the list of results,
 * which returns to its top when the query changes.
 */
export function useSearchList(items, searchItems) {
  const [query, setQueryText] = useState('');
  const listRef = useRef(null);
  // The field shows each keystroke first; the chart and the list follow in an interruptible render.
  const deferredQuery = useDeferredValue(query);
  const result = useMemo(
    () => (classifyQuery(deferredQuery) === 'valid' ? searchItems(items, deferredQuery) : null),
    [items, searchItems, deferredQuery],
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
