import { createStore } from 'zustand/vanilla';
import { decodeRoster, encodeRoster, indexRoster, validateRoster } from '@/lib/roster';
import { getSnapshotDate, loadSnapshotConstituencies, loadSnapshotRoster } from './snapshot';

const ROSTER_RECORD_KEY = 'roster';

/** State: `{ roster }`, the result of indexRoster; null until `load` resolves. */
export function createRosterStore({ recordCache }) {
  const store = createStore(() => ({ roster: null }));
  const constituencies = loadSnapshotConstituencies();
  const setRecord = (record) => store.setState({ roster: indexRoster(record, constituencies) });

  return {
    ...store,

    /** Loads the newer of the saved roster and the snapshot, so an app update never shows older data. */
    async load() {
      const saved = await recordCache.read(ROSTER_RECORD_KEY);
      const isSavedNewer = saved !== null && saved.value.asOf >= getSnapshotDate();
      setRecord(isSavedNewer ? decodeRoster(saved.value) : loadSnapshotRoster());
    },

    /** Replaces the whole roster. Throws, and changes nothing, when `record` is inconsistent. */
    async replace(record) {
      validateRoster(record, constituencies);
      setRecord(record);
      await recordCache.write(ROSTER_RECORD_KEY, encodeRoster(record), { isPinned: true });
    },
  };
}
