import pLimit from 'p-limit';
import { createSubscription } from '@/store/alert-store';
import { checkFeeds } from './alert-check';

/** Keeps the background task and the stored subscription consistent with the preferences, and runs the checks. */
export function createAlertMonitor(runtime) {
  const { alertStore, clock, networkMonitor, notifier, preferencesStore, rosterStore } = runtime;
  const runExclusively = pLimit(1);
  let latestCheck = null;

  /** Returns null when alerts are off, no constituency is set or its seat is vacant. */
  function getFollowedMember() {
    const { notificationsOn, myConstituencyId } = preferencesStore.getState();
    const constituency = rosterStore.getState().roster.constituenciesById.get(myConstituencyId);
    return (notificationsOn && constituency?.member) || null;
  }

  function subscribeToTargetChange(listener) {
    const getTarget = () => `${preferencesStore.getState().notificationsOn}/${getFollowedMember()?.id}`;
    let target = getTarget();
    function handleStoreChange() {
      if (getTarget() === target) return;
      target = getTarget();
      listener();
    }
    const stopFunctions = [preferencesStore, rosterStore].map((store) => store.subscribe(handleStoreChange));
    return () => stopFunctions.forEach((stop) => stop());
  }

  async function reconcilePermission() {
    const isGranted = await notifier.hasPermission();
    if (isGranted && alertStore.getState().isPermissionDenied) {
      await alertStore.update({ isPermissionDenied: false });
    }
    if (!isGranted && preferencesStore.getState().notificationsOn) {
      await alertStore.update({ isPermissionDenied: true });
      await preferencesStore.update({ notificationsOn: false });
    }
  }

  // A followDate in the future means that the device's clock was changed; it would suppress every alert.
  async function reconcileSubscription(member) {
    const { subscription } = alertStore.getState();
    const today = clock.getToday();
    const isCurrent = member
      ? subscription?.memberId === member.id && subscription.followDate <= today
      : !subscription;
    if (!isCurrent) await alertStore.update({ subscription: member && createSubscription(member.id, today) });
  }

  // The task stays registered during a vacancy, so alerts resume after the by-election.
  function reconcileBackgroundTask() {
    return preferencesStore.getState().notificationsOn
      ? notifier.registerBackgroundCheck(runQueuedCheck)
      : notifier.unregisterBackgroundCheck();
  }

  async function runCheck(signal) {
    // After a failed read the stores hold defaults, which must not be mistaken for "alerts are off".
    const loadResults = await Promise.all([preferencesStore.load(), alertStore.load()]);
    if (loadResults.includes(false)) return false;

    await reconcilePermission();
    const member = getFollowedMember();
    await reconcileSubscription(member);
    await reconcileBackgroundTask();
    if (!member) return true;
    return (await networkMonitor.fetchIsOnline()) && checkFeeds(runtime, { member, signal });
  }

  async function runCancelableCheck() {
    const controller = new AbortController();
    const unsubscribe = subscribeToTargetChange(() => controller.abort());
    const hasSucceeded = await runCheck(controller.signal).catch(() => false);
    unsubscribe();
    return hasSucceeded;
  }

  /** Checks run one at a time, and calls that arrive during a check share the next one. */
  function runQueuedCheck() {
    if (runExclusively.pendingCount === 0) latestCheck = runExclusively(runCancelableCheck);
    return latestCheck;
  }

  return {
    /** Resolves to whether the check succeeded. Never rejects. */
    check: runQueuedCheck,

    /** Calls `listener` when alerts are turned on or off, or the followed member changes. */
    subscribeToTargetChange,

    /** Shows the system's prompt where it still can. Resolves to whether notifications are allowed. */
    async requestPermission() {
      const isGranted = await notifier.requestPermission();
      await alertStore.update({ isPermissionDenied: !isGranted });
      return isGranted;
    },
  };
}
