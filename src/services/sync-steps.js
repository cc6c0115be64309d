import { syncRoster } from './roster-sync';

/** Each step is `async (runtime) => void` and throws on failure. They run in order; one failure skips no other. */
export const SYNC_STEPS = [syncRoster];
