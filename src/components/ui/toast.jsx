import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToast } from '@/hooks/use-toast';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const TOAST_DURATION_MS = 8_000;
const TAB_BAR_CLEARANCE = 72;

export function Toast() {
  const { toast, dismissToast } = useToast();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(dismissToast, TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast, dismissToast]);

  if (!toast) return null;
  return (
    <View className="absolute inset-x-4" style={{ bottom: insets.bottom + TAB_BAR_CLEARANCE }}>
      <Touchable
        accessibilityHint="Dismisses this message"
        className="flex-row items-center gap-3 rounded-control bg-foreground px-4 py-3"
        onPress={dismissToast}
      >
        <Text variant="caption" tone="panel" className="flex-1">
          {toast.message}
        </Text>
        <Icon name="x" size={16} tone="panel" />
      </Touchable>
    </View>
  );
}
