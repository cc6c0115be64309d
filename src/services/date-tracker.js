import { HOUR_MS } from '@/constants/time';

/** Keeps dateStore's `today` equal to London's date. Returns the stop function. */
export function startDateTracker({ appState, clock, dateStore }) {
  let cancelTimer = () => {};

  // London's midnight is always on a UTC hour. Timers do not run in the background, so the foreground event also updates.
  function updateToday() {
    const today = clock.getToday();
    if (today !== dateStore.getState().today) dateStore.setState({ today });
    cancelTimer();
    cancelTimer = clock.schedule(updateToday, HOUR_MS - (clock.getNowMs() % HOUR_MS));
  }

  updateToday();
  const unsubscribe = appState.subscribeToForeground(updateToday);
  return () => {
    unsubscribe();
    cancelTimer();
  };
}
