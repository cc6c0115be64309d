import { useStore } from 'zustand';
import { useRuntime } from './use-runtime';
import { useShowToast } from './use-toast';

export function useHaptics() {
  return useRuntime().haptics;
}

/** Returns `openLink(url)`, which opens the browser and reports a failure. */
export function useOpenLink() {
  const { linkOpener } = useRuntime();
  const showToast = useShowToast();
  return (url) => linkOpener.openUrl(url).catch(() => showToast('Couldn’t open your browser.'));
}

/** Returns London's current date as 'YYYY-MM-DD', and renders again when it changes. */
export function useToday() {
  return useStore(useRuntime().dateStore, (state) => state.today);
}
