import { useId } from 'react';

const DOUBLE_TAP_MS = 400;
const THUMB_DRIFT = 24;

interface Tap {
  pageX: number;
  pageY: number;
  at: number;
}

interface TouchStart {
  timeStamp: number;
  nativeEvent: { changedTouches: ArrayLike<{ pageX: number; pageY: number }> };
}

let underWay: Tap | undefined;
let previous: (Tap & { control: string }) | undefined;

function onTouchStart({ nativeEvent, timeStamp }: TouchStart): void {
  const touch = nativeEvent.changedTouches[0];
  underWay = touch && { pageX: touch.pageX, pageY: touch.pageY, at: timeStamp };
}

const isDouble = (first: Tap, second: Tap) =>
  second.at - first.at < DOUBLE_TAP_MS &&
  Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY) < THUMB_DRIFT;

/**
 * The first half of a double tap often brings another control under the thumb, which the second
 * half must not press. A control whose `label` has changed counts as another. The same one can be
 * pressed as fast as one likes, as a stepper is.
 */
export function useMeantPress<Press extends { preventDefault: () => void }>(
  onPress: ((event: Press) => void) | undefined,
  label = '',
): { onTouchStart: typeof onTouchStart; onPress: typeof onPress } {
  const control = useId() + label;
  return {
    onTouchStart,
    onPress:
      onPress &&
      ((event) => {
        if (isMeant(control)) onPress?.(event);
        // A browser would otherwise follow the link by itself.
        else event.preventDefault();
      }),
  };
}

function isMeant(control: string): boolean {
  const tap = underWay;
  underWay = undefined;
  if (tap && previous && previous.control !== control && isDouble(previous, tap)) return false;
  previous = tap && { ...tap, control };
  return true;
}
