import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { space } from '../../theme';

// Scroll offsets are rounded to device pixels.
const OFFSET_TOLERANCE = 1;

function useMeasuredHeight() {
  const [height, setHeight] = useState(0);
  return [height, ({ nativeEvent }) => setHeight(nativeEvent.layout.height)];
}

/**
 * State for tabs that follow an overview in a list's header and stick to the top once it scrolls
 * out. FlashList's `stickyHeaderIndices` applies only to rows, which an empty list doesn't have.
 */
export function useStickyTabs() {
  const listRef = useRef(null);
  const [viewportHeight, measureViewport] = useMeasuredHeight();
  const [overviewHeight, measureOverview] = useMeasuredHeight();
  const [tabsHeight, measureTabs] = useMeasuredHeight();
  const [isStuck, setIsStuck] = useState(false);
  const tabsOffset = overviewHeight + space.md;
  useScrollToTop(listRef);
  return {
    isStuck,
    tabsHeight,
    measureViewport,
    measureOverview,
    measureTabs,
    scrollToTabs: () => listRef.current.scrollToOffset({ offset: tabsOffset, animated: !isStuck }),
    listProps: {
      ref: listRef,
      // Otherwise a short or loading list would clamp the offset and pull the tabs down.
      minContentHeight: tabsOffset + viewportHeight,
      onScroll: ({ nativeEvent }) =>
        setIsStuck(nativeEvent.contentOffset.y > tabsOffset + OFFSET_TOLERANCE),
    },
  };
}
