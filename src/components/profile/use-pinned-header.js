import { useState } from 'react';
import { interpolate, useAnimatedRef, useAnimatedStyle, useScrollOffset } from 'react-native-reanimated';
import { useReducedMotion } from '@/hooks/use-reduced-motion';

// An MP's header at the default text size. It positions the strip until the first layout event.
const ESTIMATED_HEADER_HEIGHT = 245;
// The scroll offsets between which the name in the header passes under the top bar.
const TITLE_FADE_OFFSETS = [50, 90];

/**
 * Keeps a strip below a list's header until the header has scrolled away, then at the top. Both styles follow the
 * scroll offset on the UI thread, so scrolling renders nothing.
 */
export function usePinnedHeader() {
  const listRef = useAnimatedRef();
  const scrollOffset = useScrollOffset(listRef);
  const isMotionReduced = useReducedMotion();
  const [headerHeight, setHeaderHeight] = useState(ESTIMATED_HEADER_HEIGHT);

  const stripStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(0, headerHeight - scrollOffset.get()) }],
  }));
  const titleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), TITLE_FADE_OFFSETS, [0, 1], 'clamp'),
  }));

  return {
    listRef,
    headerHeight,
    stripStyle,
    titleStyle,
    handleHeaderLayout: (event) => setHeaderHeight(event.nativeEvent.layout.height),
    scrollPastHeader: () =>
      listRef.current.scrollToOffset({ offset: headerHeight, animated: !isMotionReduced }),
    /** Shows the first row without moving the strip. */
    scrollToFirstRow: () => {
      if (scrollOffset.get() > headerHeight)
        listRef.current.scrollToOffset({ offset: headerHeight, animated: false });
    },
  };
}
