import { useRouter } from 'expo-router';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { usePreference, useUpdatePreferences } from './use-preferences';
import { useMyConstituency } from './use-roster';
import { useRuntime } from './use-runtime';
import { useShowToast } from './use-toast';

/**
 * Returns `{ isOn, toggle }` for the alerts switch. `isOn` is true while the system's prompt is open. `toggle()`
 * opens Find my MP when no constituency is set, and calls `onDenied` when the permission is refused.
 */
export function useAlertSwitch({ onDenied } = {}) {
  const { alertMonitor, haptics } = useRuntime();
  const router = useRouter();
  const showToast = useShowToast();
  const updatePreferences = useUpdatePreferences();
  const constituency = useMyConstituency();
  const isEnabled = usePreference('notificationsOn');
  const [isRequesting, setIsRequesting] = useState(false);

  async function enableAlerts() {
    const isGranted = await alertMonitor.requestPermission();
    if (isGranted) await updatePreferences({ notificationsOn: true });
    else onDenied?.();
  }

  async function toggle() {
    if (isRequesting) return;
    haptics.playSelection();
    if (isEnabled) {
      await updatePreferences({ notificationsOn: false });
    } else if (constituency) {
      setIsRequesting(true);
      await enableAlerts().catch(() => showToast('Couldn’t turn alerts on. Please try again.'));
      setIsRequesting(false);
    } else {
      router.navigate('/find-my-mp');
    }
  }

  return { isOn: isEnabled || isRequesting, toggle };
}

/** Returns the time of the last complete check of the followed member, or null. */
export function useLastAlertCheckMs() {
  return useStore(useRuntime().alertStore, (state) => state.subscription?.lastCheckAtMs ?? null);
}

/** Returns `{ isDenied, openSettings, dismiss }` for the prompt that follows a denied or revoked permission. */
export function usePermissionPrompt() {
  const { alertStore, linkOpener } = useRuntime();
  const showToast = useShowToast();
  return {
    isDenied: useStore(alertStore, (state) => state.isPermissionDenied),
    openSettings: () =>
      linkOpener.openSettings().catch(() => showToast('Couldn’t open your phone’s settings.')),
    dismiss: () => alertStore.update({ isPermissionDenied: false }),
  };
}

/** Opens the screen of each tapped alert. Mount it once, in the root layout. */
export function useAlertNavigation() {
  const { notifier } = useRuntime();
  const router = useRouter();
  useEffect(() => notifier.subscribeToTaps((path) => router.push(path)), [notifier, router]);
}
