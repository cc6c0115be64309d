import pLimit from 'p-limit';
import { decodeHeader, decodeRecord, encodeRecord } from './record-format';

// Android's AsyncStorage cannot read a value above 2 MB or hold more than 6 MB in total.
export const CACHE_BUDGET_BYTES = 4_000_000;
export const MAX_RECORD_BYTES = 1_000_000;

const KEY_PREFIX = 'greenbench/record/';

/** Fetched records, one storage key each. No method rejects: a storage fault is a cache miss. */
export function createRecordCache({ storage, clock }) {
  const runExclusively = pLimit(1);
  const listeners = new Set();
  let headersByStorageKey = null;

  // Headers are read from the records themselves: a separate index could diverge after an interrupted write.
  async function loadHeaders() {
    const storageKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    const headers = new Map();
    for (const [storageKey, text] of storageKeys.length > 0 ? await storage.multiGet(storageKeys) : []) {
      const header = decodeHeader(text ?? '');
      if (header) headers.set(storageKey, header);
      else await storage.removeItem(storageKey);
    }
    return headers;
  }

  async function removeEntry(storageKey) {
    await storage.removeItem(storageKey);
    headersByStorageKey?.delete(storageKey);
  }

  async function evictOldestEntries(retainedKey) {
    const entries = [...headersByStorageKey];
    let byteCount = entries.reduce((sum, [, header]) => sum + header.byteCount, 0);
    if (byteCount <= CACHE_BUDGET_BYTES) return;

    entries.sort(([, first], [, second]) => first.savedAtMs - second.savedAtMs);
    for (const [storageKey, header] of entries) {
      if (byteCount <= CACHE_BUDGET_BYTES) return;
      if (header.isPinned || storageKey === retainedKey) continue;
      await removeEntry(storageKey);
      byteCount -= header.byteCount;
    }
  }

  // Eviction follows the write, so a failed write removes nothing; the budget allows for one extra record.
  async function storeEntry(storageKey, { header, text }) {
    headersByStorageKey ??= await loadHeaders();
    await storage.setItem(storageKey, text);
    headersByStorageKey.set(storageKey, header);
    await evictOldestEntries(storageKey);
  }

  async function readEntry(storageKey) {
    const text = await storage.getItem(storageKey);
    if (text === null) return null;
    const record = decodeRecord(text);
    if (!record) await removeEntry(storageKey);
    return record;
  }

  return {
    /** Resolves to `{ value, savedAtMs }`, or null. A corrupt entry is removed alone. */
    read(key) {
      return runExclusively(readEntry, KEY_PREFIX + key).catch(() => null);
    },

    /** Resolves to whether `value` was stored. A pinned record counts towards the budget but is never evicted. */
    async write(key, value, { isPinned = false } = {}) {
      const entry = encodeRecord(value, { savedAtMs: clock.getNowMs(), isPinned });
      if (entry.header.byteCount > MAX_RECORD_BYTES) return false;
      try {
        await runExclusively(storeEntry, KEY_PREFIX + key, entry);
      } catch {
        return false;
      }
      listeners.forEach((listener) => listener(key, { value, savedAtMs: entry.header.savedAtMs }));
      return true;
    },

    /** Calls `listener(key, { value, savedAtMs })` after each successful write. Returns the unsubscribe function. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
