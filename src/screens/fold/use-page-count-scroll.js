import { useEffect, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { spacing } from '../../theme';

/**
 * Scrolls the page count card into view when choosing a binding adds it, and when
 * the keyboard shortens the scroll view.
 */
export function usePageCountScroll(hasCard) {
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef(null);
  const viewportHeight = useRef(0);
  const cardBottom = useRef(0);
  const isScrollPending = useRef(false);

  useEffect(() => {
    if (!hasCard) {
      isScrollPending.current = true;
    }
  }, [hasCard]);

  function scrollToCard() {
    scrollRef.current.scrollTo({
      y: Math.max(0, cardBottom.current + spacing.md - viewportHeight.current),
      animated: !isMotionReduced,
    });
  }

  function onLayout({ nativeEvent: { layout } }) {
    const isShorter = layout.height < viewportHeight.current;
    viewportHeight.current = layout.height;
    if (hasCard && isShorter) {
      scrollToCard();
    }
  }

  function onCardLayout({ nativeEvent: { layout } }) {
    cardBottom.current = layout.y + layout.height;
    if (isScrollPending.current) {
      isScrollPending.current = false;
      scrollToCard();
    }
  }

  return { scrollProps: { ref: scrollRef, onLayout }, onCardLayout };
}
