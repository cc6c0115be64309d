import { useUpdatePreferences } from './use-preferences';
import { useRuntime } from './use-runtime';

/** Returns `setMyConstituency(constituencyId)`; null clears it and turns alerts off. */
export function useSetMyConstituency() {
  const { haptics } = useRuntime();
  const updatePreferences = useUpdatePreferences();

  return (constituencyId) => {
    haptics.playSuccess();
    return updatePreferences({
      myConstituencyId: constituencyId,
      ...(constituencyId === null && { notificationsOn: false }),
    });
  };
}
