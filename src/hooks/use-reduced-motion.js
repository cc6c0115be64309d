import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion as useLaunchReducedMotion } from 'react-native-reanimated';
import { usePreference } from './use-preferences';

/** True when either the system's setting or the app's asks for reduced motion. */
export function useReducedMotion() {
  // Reanimated provides the value at launch synchronously, so the first frame is already correct.
  const [isSystemEnabled, setIsSystemEnabled] = useState(useLaunchReducedMotion());
  const isPreferenceEnabled = usePreference('reducedMotion');

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsSystemEnabled);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsSystemEnabled);
    return () => subscription.remove();
  }, []);

  return isSystemEnabled || isPreferenceEnabled;
}
