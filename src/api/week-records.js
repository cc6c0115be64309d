import { isProgressSitting } from '@/lib/bill';
import { deduplicateByKey, indexByKey } from '@/lib/collections';
import { getWeekEnd } from '@/lib/week';
import { ApiError } from './api-error';
import { fetchBillsByIds, fetchBillSittings, fetchStageTypes } from './bills';
import {
  COMMONS_VOTES_PAGE_SIZE,
  fetchCommonsDivisionCount,
  fetchCommonsDivisionPage,
} from './commons-votes';
import { fetchLordsDivisionCount, fetchLordsDivisionPage, LORDS_VOTES_PAGE_SIZE } from './lords-votes';
import { fetchPetitionPage } from './petitions';

/** The inputs of buildWeeklyDigest. The phone and the release script both fetch them here. */

const DIVISION_SOURCES = {
  commons: {
    fetchCount: fetchCommonsDivisionCount,
    fetchPage: fetchCommonsDivisionPage,
    pageSize: COMMONS_VOTES_PAGE_SIZE,
  },
  lords: {
    fetchCount: fetchLordsDivisionCount,
    fetchPage: fetchLordsDivisionPage,
    pageSize: LORDS_VOTES_PAGE_SIZE,
  },
};
const PETITION_STATES = ['with_response', 'debated'];
const PETITION_PAGE_SIZE = 50;

const getDateRange = (weekStart) => ({ startDate: weekStart, endDate: getWeekEnd(weekStart) });

export function fetchWeekDivisionCount(http, { house, weekStart }) {
  return DIVISION_SOURCES[house].fetchCount(http, getDateRange(weekStart));
}

/**
 * Returns the week's Commons summaries or whole Lords divisions. A list that is shorter than the service's count is
 * a fault, not a week with fewer votes. The optional knownCount is a result of fetchWeekDivisionCount.
 */
export async function fetchWeekDivisions(http, { house, weekStart, knownCount }) {
  const divisionCount = knownCount ?? (await fetchWeekDivisionCount(http, { house, weekStart }));
  const { fetchPage, pageSize } = DIVISION_SOURCES[house];
  const rows = [];
  for (let skip = 0; skip < divisionCount; skip += pageSize) {
    const page = await fetchPage(http, { ...getDateRange(weekStart), skip });
    rows.push(...page);
    if (page.length < pageSize) break;
  }
  const divisions = deduplicateByKey(rows);
  if (divisions.length < divisionCount) {
    throw new ApiError(
      `Divisions search for house=${house} returned ${divisions.length} rows, expected divisionCount=${divisionCount}`,
      { kind: 'malformed' },
    );
  }
  return divisions;
}

/** Returns the main stages that sat in the week before `today`, as the billSittings of buildWeeklyDigest. */
export async function fetchWeekBillSittings(http, { weekStart, today }) {
  const sittings = (await fetchBillSittings(http, getDateRange(weekStart))).filter((sitting) =>
    isProgressSitting(sitting, today),
  );
  if (sittings.length === 0) return [];

  const billIds = [...new Set(sittings.map(({ billId }) => billId))];
  const [bills, stageTypes] = await Promise.all([fetchBillsByIds(http, billIds), fetchStageTypes(http)]);
  const billsById = indexByKey(bills);
  const stageTypesById = indexByKey(stageTypes);

  return sittings.flatMap(({ billId, stageId, date }) => {
    const bill = billsById.get(billId);
    const stageType = stageTypesById.get(stageId);
    if (!bill || !stageType) {
      throw new ApiError(`Sitting has unknown billId=${billId} or stageId=${stageId}`, { kind: 'malformed' });
    }
    // A sitting stays listed when its bill is withdrawn before the day.
    if (bill.withdrawnDate !== null && bill.withdrawnDate <= date) return [];
    const { title, isAct } = bill;
    return { billId, title, isAct, stageId, stageName: stageType.name, house: stageType.house, date };
  });
}

/** Returns the petitions most recently answered or debated. Those lists have no date filter. */
export async function fetchRecentPetitionOutcomes(http) {
  const pages = await Promise.all(
    PETITION_STATES.map((state) => fetchPetitionPage(http, { state, pageSize: PETITION_PAGE_SIZE })),
  );
  return pages.flatMap(({ items }) => items);
}
