import { createStore } from 'zustand/vanilla';
import { compareStrings, deduplicateByKey } from '@/lib/collections';

const DIGESTS_RECORD_KEY = 'digests';
const MAX_SAVED_DIGEST_COUNT = 16;

const getDigestKey = ({ weekStart }) => weekStart;
const compareNewestFirst = (first, second) => compareStrings(second.weekStart, first.weekStart);

// The file is required on first use, like the rest of the snapshot.
export function loadSnapshotDigests() {
  return require('@/data/digests.json');
}

/** A fetched digest replaces the bundled one for its week, unless an app update has made the bundled one newer. */
function mergeWithSnapshot(fetchedDigests) {
  const oldestFirst = [...loadSnapshotDigests(), ...fetchedDigests].sort((first, second) =>
    compareStrings(first.asOf, second.asOf),
  );
  return deduplicateByKey(oldestFirst, getDigestKey).sort(compareNewestFirst);
}

/** State: `{ digests }`, one for each bundled or fetched week, newest first; empty until `load` resolves. */
export function createDigestStore({ recordCache }) {
  const store = createStore(() => ({ digests: [] }));
  let fetchedDigests = [];

  function setFetchedDigests(digests) {
    fetchedDigests = digests;
    store.setState({ digests: mergeWithSnapshot(digests) });
  }

  return {
    ...store,

    async load() {
      setFetchedDigests((await recordCache.read(DIGESTS_RECORD_KEY))?.value ?? []);
    },

    /** Replaces the digest of the same week. Beyond MAX_SAVED_DIGEST_COUNT, the oldest other week is removed. */
    async save(digest) {
      const otherDigests = fetchedDigests.filter(({ weekStart }) => weekStart !== digest.weekStart);
      setFetchedDigests([digest, ...otherDigests].slice(0, MAX_SAVED_DIGEST_COUNT).sort(compareNewestFirst));
      await recordCache.write(DIGESTS_RECORD_KEY, fetchedDigests, { isPinned: true });
    },
  };
}
