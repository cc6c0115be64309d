import { createPreferencesStore, PREFERENCES_STORAGE_KEY } from '@/store/preferences-store';
import { createFakeStorage } from '../fakes/fake-storage';

const createStorageWith = (text) => createFakeStorage([[PREFERENCES_STORAGE_KEY, text]]);

async function loadStore(storage) {
  const store = createPreferencesStore({ storage });
  await store.load();
  return store;
}

test('opens a saved change after a restart', async () => {
  const storage = createFakeStorage();
  await (await loadStore(storage)).update({ myConstituencyId: 4100 });

  expect((await loadStore(storage)).getState().myConstituencyId).toBe(4100);
});

test.each(['{"version":1,"myCon', 'null', '[]', ''])(
  'uses the defaults for the stored text %j',
  async (text) => {
    const store = await loadStore(createStorageWith(text));

    expect(store.getState()).toEqual(store.getInitialState());
  },
);

test('resets only the field that is invalid', async () => {
  const store = await loadStore(
    createStorageWith('{"version":1,"myConstituencyId":4100,"appearance":"sepia"}'),
  );

  expect(store.getState()).toMatchObject({ myConstituencyId: 4100, appearance: 'system' });
});

test('does not overwrite stored values with defaults after a failed read', async () => {
  const storage = createStorageWith('{"version":1,"myConstituencyId":4100}');
  storage.failures.read = true;
  const store = await loadStore(storage);
  storage.failures.read = false;

  await store.update({ appearance: 'dark' });

  expect((await loadStore(storage)).getState()).toMatchObject({ myConstituencyId: 4100, appearance: 'dark' });
});

test('saves a change that failed with the next one', async () => {
  const storage = createFakeStorage();
  const store = await loadStore(storage);
  storage.failures.write = true;
  await store.update({ myConstituencyId: 4100 });
  storage.failures.write = false;

  await store.update({ appearance: 'dark' });

  expect((await loadStore(storage)).getState().myConstituencyId).toBe(4100);
});
