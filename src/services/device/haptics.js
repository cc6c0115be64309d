import * as Haptics from 'expo-haptics';

// Some devices have no haptic engine; that must not fail the action that the feedback accompanies.
const ignoreError = () => {};

export const haptics = {
  playSelection: () => Haptics.selectionAsync().catch(ignoreError),
  playSuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreError),
};
