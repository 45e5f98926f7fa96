import { useEffect, useMemo, useState } from 'react';
import { Animated, PanResponder } from 'react-native';

/** The sheet fades in as it rises, so a short rise is enough and suits Reduce Motion too. */
const RISE = 48;
const DRAG_SLOP = 6;
const DRAG_TO_CLOSE = 80;

function settle(offset: Animated.Value): void {
  Animated.spring(offset, { toValue: 0, bounciness: 0, useNativeDriver: true }).start();
}

/** Raises a sheet as it appears, and lets a thumb pull it down to close it. */
export function useSheetMotion(close: () => void) {
  const [offset] = useState(() => new Animated.Value(RISE));

  useEffect(() => settle(offset), [offset]);

  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_, { dy }) => offset.setValue(Math.max(0, dy - DRAG_SLOP)),
        onPanResponderTerminate: () => settle(offset),
        onPanResponderRelease: (_, { dy }) => {
          if (dy > DRAG_TO_CLOSE) close();
          // Its owner may keep it open, to ask about unsaved text.
          settle(offset);
        },
      }),
    [offset, close],
  );

  return { slide: { transform: [{ translateY: offset }] }, panHandlers };
}
