import { useDeferredValue, useMemo, useRef, useState } from 'react';
import { classifyQuery, MAX_SEARCH_LENGTH } from '@/lib/search-text';

const TOO_LONG_MESSAGE = `That’s too long to search for. Use ${MAX_SEARCH_LENGTH} characters or fewer.`;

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

  const errorMessage = classifyQuery(query) === 'tooLong' ? TOO_LONG_MESSAGE : null;
  return {
    result,
    setQuery,
    listRef,
    scrollToTop,
    fieldProps: { value: query, onChangeText: setQuery, errorMessage },
  };
}
