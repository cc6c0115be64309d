import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** The margins, keyboard behavior and pull-to-refresh of every scrolling body. `onRefresh` returns a promise. */
export function useScrollProps(onRefresh) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh() {
    setIsRefreshing(true);
    return onRefresh().finally(() => setIsRefreshing(false));
  }

  return {
    contentContainerStyle: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN + insets.bottom },
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={colors.link}
        colors={[colors.link]}
        progressBackgroundColor={colors.panel}
      />
    ),
  };
}
