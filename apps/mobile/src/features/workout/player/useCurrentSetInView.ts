import { useCallback, useEffect, useRef } from 'react';
import type { ScrollView, View } from 'react-native';

import { spacing } from '../../../theme/tokens';

export type CurrentSetInView = ReturnType<typeof useCurrentSetInView>;

/** Keeps the current set clear of the keyboard and the rest timer. Spread each part on its view. */
export function useCurrentSetInView(liftIndex: number) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const rowRef = useRef<View>(null);
  const scrollHeight = useRef(Infinity);

  function reveal() {
    if (!contentRef.current) return;
    rowRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const hidden = top + height + spacing.lg - scrollHeight.current;
      scrollRef.current?.scrollTo({ y: Math.max(0, hidden) });
    });
  }

  function onScrollHeight(height: number) {
    const shrank = height < scrollHeight.current;
    scrollHeight.current = height;
    if (shrank) reveal();
  }

  const toTop = useCallback(() => scrollRef.current?.scrollTo({ y: 0 }), []);
  useEffect(() => void toTop(), [liftIndex, toTop]);

  return {
    toTop,
    screen: { scrollRef, onScrollHeight },
    content: { ref: contentRef, collapsable: false },
    row: { ref: rowRef, onLayout: reveal },
  };
}
