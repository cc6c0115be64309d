import { useMemo } from 'react';
import { createBillSearch } from '@/lib/bill';
import { classifyQuery } from '@/lib/search-text';
import { loadAllBills, loadBill, loadBillPage } from '@/services/bills';
import { usePagedRecords } from './use-paged-records';
import { useRecord } from './use-record';

/**
 * Returns the result of usePagedRecords for `filter`, an entry of BILL_FILTERS.
 *
 * A search downloads the whole filtered list once and matches titles on the phone. Results then follow each
 * keystroke, ignore punctuation and accents, and searchText is neither sent nor stored.
 */
export function useBills(filter, searchText) {
  const queryKind = classifyQuery(searchText);
  const isSearching = queryKind === 'valid';
  const pages = usePagedRecords({
    key: `bills/${filter.value}`,
    fetchPage: (runtime, options) => loadBillPage(runtime, filter, options),
  });
  const wholeList = useRecord({
    key: `bills/${filter.value}/whole`,
    fetchRecord: (runtime, options) => loadAllBills(runtime, filter, options),
    isEnabled: isSearching,
  });
  const searchableBills = isSearching ? (wholeList.data ?? pages.data) : undefined;
  const searchBills = useMemo(() => createBillSearch(searchableBills ?? []), [searchableBills]);

  if (!isSearching) return pages;

  const matches = searchBills(searchText);
  const search = { ...pages, ...wholeList, data: matches, loadNextPage: undefined };
  if (wholeList.status === 'ready' || matches.length === 0) return { ...search, nextPageStatus: 'complete' };

  // Until the whole list arrives, the matches in the loaded pages are shown as an incomplete list.
  return {
    ...search,
    status: 'ready',
    asOf: pages.asOf,
    notice: pages.notice,
    nextPageStatus: wholeList.status === 'notFound' ? 'error' : wholeList.status,
    retryNextPage: wholeList.refresh,
  };
}

/** Returns the result of useRecord for the record of loadBill. */
export function useBill(billId) {
  return useRecord({
    key: `bill/${billId}`,
    fetchRecord: (runtime, options) => loadBill(runtime, billId, options),
  });
}
