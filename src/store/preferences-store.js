import * as v from 'valibot';
import { createPersistentStore } from './persistent-store';

export const PREFERENCES_STORAGE_KEY = 'greenbench/preferences';

const PreferencesSchema = v.object({
  myConstituencyId: v.fallback(v.nullable(v.pipe(v.number(), v.integer())), null),
  notificationsOn: v.fallback(v.boolean(), false),
  appearance: v.fallback(v.picklist(['system', 'light', 'dark']), 'system'),
  reducedMotion: v.fallback(v.boolean(), false),
  lastSyncAtMs: v.fallback(v.nullable(v.number()), null),
});

export function createPreferencesStore({ storage }) {
  return createPersistentStore({
    storage,
    storageKey: PREFERENCES_STORAGE_KEY,
    version: 1,
    schema: PreferencesSchema,
  });
}
