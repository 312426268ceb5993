import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface Size {
  width: number;
  height: number;
}

/** A view's size, given its `onLayout`. It outlasts the view being hidden behind another screen. */
export function useSize(
  guess: Size = { width: 0, height: 0 },
): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>();
  function onLayout({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    if (width > 0) setSize({ width, height });
  }
  return [size ?? guess, onLayout];
}
