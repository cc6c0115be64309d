import { ApiError } from './api-error';
import {
  BillDetailSchema,
  BillSummarySchema,
  createPageSchema,
  SittingSchema,
  sortStages,
  StageSchema,
  StageTypeSchema,
} from './bill-schemas';
import { parseBody } from './schema';

/**
 * bill:  { id, title, originatingHouse, currentHouse, isAct, isDefeated, withdrawnDate, sessionIds, currentStage }
 * stage: { id, stageId, name, house, sortOrder, dates }
 *
 * A House is 'commons', 'lords' or null. `dates` is ascending, and may be empty or in the future.
 */

const LIST_PAGE_SIZE = 25;
const BULK_PAGE_SIZE = 200;
// Keeps the URL short: each id is a repeated query parameter.
const MAX_IDS_PER_REQUEST = 40;

/** Returns `{ items, nextCursor }`. The cursor is the number of rows to skip, or null after the last page. */
async function fetchPage(http, { path, itemSchema, params, signal }, { skip, take }) {
  const body = await http.getJson('bills', path, { params: { ...params, Skip: skip, Take: take }, signal });
  const { items, totalResults } = parseBody(createPageSchema(itemSchema), body, 'Bills list');
  const nextSkip = skip + items.length;
  if (items.length === 0 && nextSkip < totalResults) {
    throw new ApiError(`Bills list has no rows at Skip=${skip}, expected totalResults=${totalResults}`, {
      kind: 'malformed',
    });
  }
  return { items, nextCursor: nextSkip < totalResults ? nextSkip : null };
}

async function fetchAllItems(http, request) {
  const items = [];
  let skip = 0;
  while (skip !== null) {
    const page = await fetchPage(http, request, { skip, take: BULK_PAGE_SIZE });
    items.push(...page.items);
    skip = page.nextCursor;
  }
  return items;
}

function buildSessionRequest({ sessionId, stageIds }, signal) {
  const params = {
    Session: sessionId,
    BillStage: stageIds,
    IsDefeated: false,
    IsWithdrawn: false,
    SortOrder: 'DateUpdatedDescending',
  };
  return { path: '/Bills', itemSchema: BillSummarySchema, params, signal };
}

/** Returns a page of the bills and Acts of sessionId. The optional stageIds filter on the current stage. */
export function fetchSessionBillPage(http, { sessionId, stageIds, cursor }, { signal } = {}) {
  const request = buildSessionRequest({ sessionId, stageIds }, signal);
  return fetchPage(http, request, { skip: cursor, take: LIST_PAGE_SIZE });
}

/** Returns the rows of every page of fetchSessionBillPage. */
export function fetchAllSessionBills(http, { sessionId, stageIds }, { signal } = {}) {
  return fetchAllItems(http, buildSessionRequest({ sessionId, stageIds }, signal));
}

/** Returns the bills with the given ids. An unknown id has no row. */
export async function fetchBillsByIds(http, billIds, { signal } = {}) {
  const requests = [];
  for (let index = 0; index < billIds.length; index += MAX_IDS_PER_REQUEST) {
    const params = { BillIds: billIds.slice(index, index + MAX_IDS_PER_REQUEST) };
    requests.push(fetchAllItems(http, { path: '/Bills', itemSchema: BillSummarySchema, params, signal }));
  }
  return (await Promise.all(requests)).flat();
}

/** Returns a bill with `longTitle` and `sponsors`: `[{ memberId, name, organizationName }]`. */
export async function fetchBill(http, billId, { signal } = {}) {
  return parseBody(BillDetailSchema, await http.getJson('bills', `/Bills/${billId}`, { signal }), 'Bill');
}

/** Returns every stage of a bill, procedural ones included, from first to last. */
export async function fetchBillStages(http, billId, { signal } = {}) {
  return sortStages(
    await fetchAllItems(http, { path: `/Bills/${billId}/Stages`, itemSchema: StageSchema, signal }),
  );
}

/** Returns `[{ billId, stageId, date }]` from startDate to endDate inclusive, scheduled sittings included. */
export async function fetchBillSittings(http, { startDate, endDate }, { signal } = {}) {
  const params = { DateFrom: startDate, DateTo: endDate };
  const sittings = await fetchAllItems(http, {
    path: '/Sittings',
    itemSchema: SittingSchema,
    params,
    signal,
  });
  return sittings.filter(({ date }) => date !== null && date >= startDate && date <= endDate);
}

/** Returns `[{ id, name, house }]` for every stageId. */
export function fetchStageTypes(http, { signal } = {}) {
  return fetchAllItems(http, { path: '/Stages', itemSchema: StageTypeSchema, signal });
}
