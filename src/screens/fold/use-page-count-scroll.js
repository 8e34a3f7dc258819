import { useEffect, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import {
  isBoundStyle,
  isValidPageCount,
} from '../../domain/folding/fold-styles';
import { spacing } from '../../theme';

/**
 * Scrolls the page count card into view when choosing a binding adds it, when the
 * screen opens with an invalid `pageCount`, and when the keyboard shortens the
 * scroll view.
 */
export function usePageCountScroll({ foldStyle, pageCount }) {
  const hasCard = isBoundStyle(foldStyle);
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef(null);
  const viewportHeight = useRef(0);
  const cardBottom = useRef(0);
  const isScrollPending = useRef(!isValidPageCount(pageCount));

  useEffect(() => {
    if (!hasCard) {
      isScrollPending.current = true;
    }
  }, [hasCard]);

  // On mount, the two layout events arrive in either order.
  function runPendingScroll() {
    const isMeasured = viewportHeight.current > 0 && cardBottom.current > 0;
    if (!hasCard || !isMeasured || !isScrollPending.current) {
      return;
    }
    isScrollPending.current = false;
    scrollRef.current.scrollTo({
      y: Math.max(0, cardBottom.current + spacing.md - viewportHeight.current),
      animated: !isMotionReduced,
    });
  }

  function onLayout({ nativeEvent: { layout } }) {
    if (layout.height < viewportHeight.current) {
      isScrollPending.current = true;
    }
    viewportHeight.current = layout.height;
    runPendingScroll();
  }

  function onCardLayout({ nativeEvent: { layout } }) {
    cardBottom.current = layout.y + layout.height;
    runPendingScroll();
  }

  return { scrollProps: { ref: scrollRef, onLayout }, onCardLayout };
}
