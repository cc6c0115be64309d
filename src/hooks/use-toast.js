import { useStore } from 'zustand';
import { useRuntime } from './use-runtime';

/** Returns `showToast(message)`, for the outcome of an action that has no place of its own on the screen. */
export function useShowToast() {
  const { toastStore } = useRuntime();
  return (message) => toastStore.setState({ toast: { message } });
}

export function useToast() {
  const { toastStore } = useRuntime();
  const toast = useStore(toastStore, (state) => state.toast);
  return { toast, dismissToast: () => toastStore.setState({ toast: null }) };
}
