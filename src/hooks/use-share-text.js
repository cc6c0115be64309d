import { useState } from 'react';
import { useRuntime } from './use-runtime';

/** Returns `{ shareText(text), hasFailed }`. `hasFailed` is true when the last call could not open the sheet. */
export function useShareText() {
  const { shareSheet } = useRuntime();
  const [hasFailed, setHasFailed] = useState(false);

  function shareText(text) {
    setHasFailed(false);
    shareSheet.shareText(text).catch(() => setHasFailed(true));
  }

  return { shareText, hasFailed };
}
