import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

const SWIPE = 40;

/** Spread on a view, to turn its pages with a sideways swipe: 1 to the next, -1 to the previous. */
export function useSwipe(onTurn: (direction: 1 | -1) => void): ViewProps {
  const origin = useRef({ x: 0, y: 0 });
  const travel = ({ nativeEvent }: GestureResponderEvent) => ({
    x: nativeEvent.pageX - origin.current.x,
    y: nativeEvent.pageY - origin.current.y,
  });
  return {
    onStartShouldSetResponderCapture({ nativeEvent }) {
      origin.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
      return false;
    },
    onMoveShouldSetResponderCapture(event) {
      const { x, y } = travel(event);
      return Math.abs(x) > SWIPE / 2 && Math.abs(x) > 2 * Math.abs(y);
    },
    onResponderTerminationRequest: () => false,
    onResponderRelease(event) {
      const { x } = travel(event);
      if (Math.abs(x) > SWIPE) onTurn(x < 0 ? 1 : -1);
    },
  };
}
