import { useStore } from 'zustand';
import { useRuntime } from './use-runtime';
import { useShowToast } from './use-toast';

export function usePreference(name) {
  return useStore(useRuntime().preferencesStore, (preferences) => preferences[name]);
}

/** Returns `updatePreferences(changes)`, which applies the changes at once and reports a failed save. */
export function useUpdatePreferences() {
  const { preferencesStore } = useRuntime();
  const showToast = useShowToast();

  return async (changes) => {
    const isSaved = await preferencesStore.update(changes);
    if (!isSaved)
      showToast('Couldn’t save that. Your phone may be full, so it will last only until you close the app.');
  };
}
