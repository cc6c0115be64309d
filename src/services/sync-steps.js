import { syncRecentDigests } from './digest-sync';
import { syncRecentDivisions } from './division-sync';
import { syncRoster } from './roster-sync';

/**
 * Each step is `async (runtime) => void` and throws on failure. They run in order; one failure skips no other.
 * The roster takes 75 requests, so it follows the steps that the first screen shows.
 */
export const SYNC_STEPS = [syncRecentDigests, syncRecentDivisions, syncRoster];
