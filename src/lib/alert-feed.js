import { deduplicateByKey } from './collections';
import { addDaysToDate } from './date';

/**
 * A feed is one member's votes or speeches, as items with `{ id, date }`. Its state is `{ checkedDate, seenIds }`;
 * checkedDate is null until the first successful fetch. Ids are not chronological, so no id serves as a cursor.
 */

/** Parliament publishes and corrects records for days after a sitting, so consecutive date ranges overlap. */
const OVERLAP_DAY_COUNT = 7;
const MAX_SEEN_ID_COUNT = 1000;

/** Returns the first date to request. A checkedDate after `today` means that the device's clock was changed. */
export function getFeedStartDate({ checkedDate }, { followDate, today }) {
  if (checkedDate === null) return followDate;
  const overlapDate = addDaysToDate(checkedDate < today ? checkedDate : today, -OVERLAP_DAY_COUNT);
  return overlapDate > followDate ? overlapDate : followDate;
}

/** Returns `{ feedState, newItems }` after a fetch that returned `items`. */
export function mergeFeedItems({ checkedDate, seenIds }, items, { followDate, today }) {
  const seenIdSet = new Set(seenIds);
  const unseenItems = deduplicateByKey(items, ({ id }) => id).filter(({ id }) => !seenIdSet.has(String(id)));
  // In the first fetch, an item of followDate may precede the moment of following, so it is only recorded.
  const firstNewDate = checkedDate === null ? addDaysToDate(followDate, 1) : followDate;
  const newestFirstIds = new Set([...items.map(({ id }) => String(id)), ...seenIds]);

  return {
    feedState: { checkedDate: today, seenIds: [...newestFirstIds].slice(0, MAX_SEEN_ID_COUNT) },
    newItems: unseenItems.filter(({ date }) => date >= firstNewDate),
  };
}
