import { ApiError, isNotFoundError } from '@/api/api-error';
import { fetchAllSessionBills, fetchBill, fetchBillStages, fetchSessionBillPage } from '@/api/bills';
import { fetchCurrentSession } from '@/api/sessions';
import { HOUR_MS } from '@/constants/time';
import { getBillStatus } from '@/lib/bill';

/** Each function returns bills with their `status`. `filter` is an entry of BILL_FILTERS. */

async function loadCurrentSession({ clock, http, queryClient }) {
  const today = clock.getToday();
  try {
    return await queryClient.fetchQuery({
      queryKey: ['session', today],
      queryFn: () => fetchCurrentSession(http, today),
      staleTime: HOUR_MS,
    });
  } catch (error) {
    // A screen would report this 404 as a bill that does not exist.
    if (!isNotFoundError(error)) throw error;
    throw new ApiError(`Sessions list returned status=${error.status}`, { kind: 'status' });
  }
}

function selectBills(bills, session, filter) {
  return bills
    .map((bill) => ({ ...bill, status: getBillStatus(bill, session) }))
    .filter(({ status }) => status === filter.status);
}

/**
 * Resolves to `{ items, nextCursor }`. The service cannot tell an Act from a bill that awaits Royal Assent, so
 * pages are filtered here, and requested until one has a row left.
 */
export async function loadBillPage(runtime, filter, { cursor, signal }) {
  const session = await loadCurrentSession(runtime);
  let page = { items: [], nextCursor: cursor };
  while (page.items.length === 0 && page.nextCursor !== null) {
    const request = { sessionId: session.id, stageIds: filter.stageIds, cursor: page.nextCursor };
    const { items, nextCursor } = await fetchSessionBillPage(runtime.http, request, { signal });
    page = { items: selectBills(items, session, filter), nextCursor };
  }
  return page;
}

export async function loadAllBills(runtime, filter, { signal }) {
  const session = await loadCurrentSession(runtime);
  const request = { sessionId: session.id, stageIds: filter.stageIds };
  return selectBills(await fetchAllSessionBills(runtime.http, request, { signal }), session, filter);
}

/** Resolves to the record of fetchBill with its `stages`. */
export async function loadBill(runtime, billId, { signal }) {
  const [bill, stages, session] = await Promise.all([
    fetchBill(runtime.http, billId, { signal }),
    fetchBillStages(runtime.http, billId, { signal }),
    loadCurrentSession(runtime),
  ]);
  return { ...bill, stages, status: getBillStatus(bill, session) };
}
