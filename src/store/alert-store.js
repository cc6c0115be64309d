import * as v from 'valibot';
import { createPersistentStore } from './persistent-store';

export const ALERT_STORAGE_KEY = 'greenbench/alerts';

const DateSchema = v.pipe(v.string(), v.isoDate());
const FeedStateSchema = v.object({ checkedDate: v.nullable(DateSchema), seenIds: v.array(v.string()) });
const AlertSchema = v.object({ id: v.string(), title: v.string(), body: v.string(), path: v.string() });

// One fallback for the whole object: a followDate without its seenIds would announce every item since that date.
const SubscriptionSchema = v.object({
  memberId: v.number(),
  followDate: DateSchema,
  feeds: v.object({ votes: FeedStateSchema, speeches: FeedStateSchema }),
  pendingAlerts: v.array(AlertSchema),
  lastCheckAtMs: v.nullable(v.number()),
});

const AlertStateSchema = v.object({
  subscription: v.fallback(v.nullable(SubscriptionSchema), null),
  isPermissionDenied: v.fallback(v.boolean(), false),
});

export function createSubscription(memberId, followDate) {
  const feedState = { checkedDate: null, seenIds: [] };
  return {
    memberId,
    followDate,
    feeds: { votes: feedState, speeches: feedState },
    pendingAlerts: [],
    lastCheckAtMs: null,
  };
}

/** State: `{ subscription, isPermissionDenied }`. `subscription` is null while no member is followed. */
export function createAlertStore({ storage }) {
  return createPersistentStore({
    storage,
    storageKey: ALERT_STORAGE_KEY,
    version: 1,
    schema: AlertStateSchema,
  });
}
