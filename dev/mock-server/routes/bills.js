import { HttpError } from '../http-error';
import { findMember, formatTimestamp } from '../member-format';
import { selectPage } from '../paging';
import { createSampleBills, STAGE_TYPES } from '../sample-bills';

const DEFAULT_PAGE_SIZE = 20;
const PAGE_PARAMETERS = ['Skip', 'Take'];

export const service = 'bills';

/** `bills` holds the records of sample-bills.js, most recently updated first. */
export function createState({ today }) {
  return { bills: createSampleBills(today) };
}

function formatPage(items, query, formatItem = (item) => item) {
  const page = selectPage(items, { skip: query.Skip, take: query.Take, defaultTake: DEFAULT_PAGE_SIZE });
  return {
    items: page.map(formatItem),
    totalResults: items.length,
    itemsPerPage: Number(query.Take ?? DEFAULT_PAGE_SIZE),
  };
}

function formatStages(bill) {
  return bill.stages.map(({ stageId, dates }, index) => {
    const { name, house } = STAGE_TYPES.find(({ id }) => id === stageId);
    const billStageId = bill.id * 100 + index;
    return {
      id: billStageId,
      stageId,
      sessionId: bill.sessionIds.at(-1),
      description: name,
      house,
      stageSittings: dates.map((date, dateIndex) => ({
        id: billStageId * 100 + dateIndex,
        stageId,
        billStageId,
        billId: bill.id,
        date: formatTimestamp(date),
      })),
      sortOrder: index + 1,
    };
  });
}

function formatBill(bill, state) {
  const currentStage = formatStages(bill).at(-1) ?? null;
  return {
    billId: bill.id,
    shortTitle: bill.title,
    currentHouse: currentStage?.house ?? bill.originatingHouse,
    originatingHouse: bill.originatingHouse,
    lastUpdate: formatTimestamp(state.today),
    billWithdrawn: formatTimestamp(bill.withdrawnDate),
    isDefeated: bill.isDefeated,
    introducedSessionId: bill.sessionIds[0],
    includedSessionIds: bill.sessionIds,
    isAct: bill.isAct,
    currentStage,
  };
}

function formatSponsor(state, { memberId, organizationName }, index) {
  return {
    member: memberId ? { memberId, name: findMember(state, memberId).name } : null,
    organisation: organizationName ? { name: organizationName } : null,
    sortOrder: index + 1,
  };
}

function findBill(state, id) {
  const bill = state.bills.find((candidate) => candidate.id === Number(id));
  if (!bill) throw new HttpError(404);
  return bill;
}

/** True if the query parameter is absent, or if one of its values is among `values`. */
function matchesParameter(parameter, values) {
  return parameter === undefined || values.some((value) => [parameter].flat().includes(String(value)));
}

function listBills({ query, state }) {
  const bills = state.bills.filter(
    (bill) =>
      matchesParameter(query.Session, bill.sessionIds) &&
      matchesParameter(query.BillIds, [bill.id]) &&
      matchesParameter(query.BillStage, [bill.stages.at(-1)?.stageId]) &&
      matchesParameter(query.IsDefeated, [bill.isDefeated]) &&
      matchesParameter(query.IsWithdrawn, [bill.withdrawnDate !== null]),
  );
  return formatPage(bills, query, (bill) => formatBill(bill, state));
}

function getBill({ params, state }) {
  const bill = findBill(state, params.id);
  return {
    ...formatBill(bill, state),
    longTitle: bill.longTitle,
    summary: null,
    sponsors: bill.sponsors.map((sponsor, index) => formatSponsor(state, sponsor, index)),
  };
}

function listSittings({ query, state }) {
  const { DateFrom = '0000-01-01', DateTo = '9999-12-31' } = query;
  const sittings = state.bills
    .flatMap(formatStages)
    .flatMap(({ stageSittings }) => stageSittings)
    .filter(({ date }) => date >= DateFrom && date <= formatTimestamp(DateTo));
  return formatPage(sittings, query);
}

export const routes = [
  {
    path: '/Bills',
    parameters: [
      'Session',
      'BillIds',
      'BillStage',
      'IsDefeated',
      'IsWithdrawn',
      'SortOrder',
      ...PAGE_PARAMETERS,
    ],
    respond: listBills,
  },
  { path: '/Bills/{id}', parameters: [], respond: getBill },
  {
    path: '/Bills/{id}/Stages',
    parameters: PAGE_PARAMETERS,
    respond: ({ params, query, state }) => formatPage(formatStages(findBill(state, params.id)), query),
  },
  { path: '/Sittings', parameters: ['DateFrom', 'DateTo', ...PAGE_PARAMETERS], respond: listSittings },
  { path: '/Stages', parameters: PAGE_PARAMETERS, respond: ({ query }) => formatPage(STAGE_TYPES, query) },
];
