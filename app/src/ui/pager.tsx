import { type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';

import type { PagerProps } from './pager-props';

export function Pager<Item>({
  items,
  renderItem,
  width,
  height,
  index,
  onIndexChange,
}: PagerProps<Item>): ReactNode {
  const carousel = useRef<CarouselRef>(null);
  const [firstIndex] = useState(index);
  useEffect(() => {
    if (carousel.current?.getCurrentIndex() !== index) carousel.current?.scrollTo({ index });
  }, [index]);
  return (
    // On Android a modal is outside the app's own gesture root.
    <GestureHandlerRootView style={{ width, height }}>
      <Carousel
        ref={carousel}
        style={{ width, height }}
        data={items}
        defaultIndex={firstIndex}
        renderWindowSize={3}
        // Leaves vertical drags to the page.
        onConfigurePanGesture={(pan) => pan.activeOffsetX([-10, 10])}
        onSnapToItem={onIndexChange}
        renderItem={(page) => (
          <View aria-hidden={page.index !== index} style={{ width, height }}>
            {renderItem(page.item, page.index)}
          </View>
        )}
      />
    </GestureHandlerRootView>
  );
}
