import { COMMONS_VOTES_PAGE_SIZE, fetchCommonsMemberVotePage } from '@/api/commons-votes';
import { fetchContributionPage } from '@/api/hansard';
import { getFeedStartDate, mergeFeedItems } from '@/lib/alert-feed';
import { buildAlerts } from '@/lib/alert-text';

/** Bounds a check after a long gap to 250 votes and 500 speeches. */
const MAX_PAGE_COUNT = 10;
const SPEECH_PAGE_SIZE = 50;

async function fetchVotePage(http, filters, options) {
  const rows = await fetchCommonsMemberVotePage(http, filters, options);
  return {
    items: rows.filter(({ vote }) => vote !== 'absent').map(({ division, vote }) => ({ ...division, vote })),
    nextCursor: rows.length < COMMONS_VOTES_PAGE_SIZE ? null : filters.skip + rows.length,
  };
}

function fetchSpeechPage(http, filters, options) {
  return fetchContributionPage(http, { ...filters, house: 'commons', take: SPEECH_PAGE_SIZE }, options);
}

/** Resolves to `{ feedState, newItems, isTruncated, hasFailed }`. A failed page leaves feedState unchanged. */
async function checkFeed(fetchPage, feedState, { http, memberId, dates, signal }) {
  const startDate = getFeedStartDate(feedState, dates);
  const items = [];
  let skip = 0;
  try {
    for (let pageCount = 0; skip !== null && pageCount < MAX_PAGE_COUNT; pageCount += 1) {
      const page = await fetchPage(http, { memberId, startDate, skip }, { signal });
      items.push(...page.items);
      skip = page.nextCursor;
    }
  } catch {
    return { feedState, newItems: [], isTruncated: false, hasFailed: true };
  }
  return { ...mergeFeedItems(feedState, items, dates), isTruncated: skip !== null, hasFailed: false };
}

function updateSubscription(alertStore, changes) {
  return alertStore.update({ subscription: { ...alertStore.getState().subscription, ...changes } });
}

// A process that ends between the two steps schedules that alert again, and its id replaces the first copy.
async function deliverPendingAlerts({ alertStore, notifier }) {
  const { pendingAlerts } = alertStore.getState().subscription;
  for (const [index, alert] of pendingAlerts.entries()) {
    await notifier.schedule(alert);
    await updateSubscription(alertStore, { pendingAlerts: pendingAlerts.slice(index + 1) });
  }
}

/**
 * Announces the new votes and speeches of `member`, whose subscription must be in alertStore. Resolves to whether
 * both feeds were checked. Seen ids and their alerts are saved in one write before delivery, so a full disk or an
 * interruption delays an alert and never drops it.
 */
export async function checkFeeds(runtime, { member, signal }) {
  const { alertStore, clock, http } = runtime;
  const { feeds, followDate, pendingAlerts } = alertStore.getState().subscription;
  const request = { http, memberId: member.id, dates: { followDate, today: clock.getToday() }, signal };
  const [votes, speeches] = await Promise.all([
    checkFeed(fetchVotePage, feeds.votes, request),
    checkFeed(fetchSpeechPage, feeds.speeches, request),
  ]);
  if (signal.aborted) return false;

  const isComplete = !votes.hasFailed && !speeches.hasFailed;
  const newAlerts = buildAlerts(member, {
    votes: votes.newItems,
    speeches: speeches.newItems,
    isTruncated: votes.isTruncated || speeches.isTruncated,
  });
  const isSaved = await updateSubscription(alertStore, {
    feeds: { votes: votes.feedState, speeches: speeches.feedState },
    pendingAlerts: [...pendingAlerts, ...newAlerts],
    ...(isComplete && { lastCheckAtMs: clock.getNowMs() }),
  });
  if (!isSaved) return false;

  await deliverPendingAlerts(runtime);
  return isComplete;
}
