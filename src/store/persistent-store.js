import pLimit from 'p-limit';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

const JsonObjectSchema = v.fallback(v.pipe(v.string(), v.parseJson(), v.looseObject({})), {});

/**
 * Returns a zustand store that is saved under its own storage key as `{ version, ...state }` and never evicted.
 * Every entry of `schema` must be a v.fallback, so one invalid field resets alone.
 */
export function createPersistentStore({ storage, storageKey, version, schema }) {
  const store = createStore(() => v.parse(schema, {}));
  const runExclusively = pLimit(1);
  const unsavedChanges = {};
  let isLoaded = false;

  async function loadStateOnce() {
    if (isLoaded) return;
    const storedState = v.parse(schema, v.parse(JsonObjectSchema, await storage.getItem(storageKey)));
    store.setState({ ...storedState, ...unsavedChanges });
    isLoaded = true;
  }

  // Loading first prevents a save from replacing stored values with defaults after a failed read.
  async function saveState() {
    await loadStateOnce();
    await storage.setItem(storageKey, JSON.stringify({ version, ...store.getState() }));
  }

  const runStorageTask = (task) =>
    runExclusively(task).then(
      () => true,
      () => false,
    );

  return {
    ...store,

    /** Resolves to whether the stored state was read. */
    load: () => runStorageTask(loadStateOnce),

    /** Applies `changes` at once. Resolves to whether they were saved; the next update saves them again. */
    update(changes) {
      if (!isLoaded) Object.assign(unsavedChanges, changes);
      store.setState(changes);
      return runStorageTask(saveState);
    },
  };
}
