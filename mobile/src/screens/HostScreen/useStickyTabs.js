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
 * out. A view's own header, after its controls, sticks below them in the same way.
 * FlashList's `stickyHeaderIndices` applies only to rows, which an empty list doesn't have.
 */
export function useStickyTabs({ hasStickyHeader }) {
  const listRef = useRef(null);
  const [viewportHeight, measureViewport] = useMeasuredHeight();
  const [overviewHeight, measureOverview] = useMeasuredHeight();
  const [tabsHeight, measureTabs] = useMeasuredHeight();
  const [controlsHeight, measureControls] = useMeasuredHeight();
  const [headerHeight, measureHeader] = useMeasuredHeight();
  const [isStuck, setIsStuck] = useState(false);
  const [isHeaderStuck, setIsHeaderStuck] = useState(false);
  const tabsOffset = overviewHeight + space.md;
  const headerOffset = tabsOffset + controlsHeight + space.md;
  useScrollToTop(listRef);
  return {
    isStuck,
    isHeaderStuck,
    tabsHeight,
    headerHeight,
    measureViewport,
    measureOverview,
    measureTabs,
    measureControls,
    measureHeader,
    scrollToTabs: () => listRef.current.scrollToOffset({ offset: tabsOffset, animated: !isStuck }),
    listProps: {
      ref: listRef,
      // Otherwise a short or loading list would clamp the offset and pull the tabs down.
      minContentHeight: (hasStickyHeader ? headerOffset : tabsOffset) + viewportHeight,
      onScroll({ nativeEvent: { contentOffset } }) {
        setIsStuck(contentOffset.y > tabsOffset + OFFSET_TOLERANCE);
        setIsHeaderStuck(contentOffset.y > headerOffset + OFFSET_TOLERANCE);
      },
    },
  };
}
