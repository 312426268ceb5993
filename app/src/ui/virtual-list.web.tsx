import type { ReactNode } from 'react';
import { FlatList } from 'react-native';

import { TARGET } from './tokens';
import type { VirtualListProps } from './virtual-list-props';

/** What the keyboard reaches is scrolled clear of a button that floats at the bottom. */
const FOCUS_ROOM: object = { scrollPaddingBottom: 2 * TARGET };

// The router already brings FlatList to the first screen, and it keeps rows in reading order.
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactNode {
  return (
    <FlatList
      {...props}
      style={[props.style, FOCUS_ROOM]}
      initialNumToRender={2}
      maxToRenderPerBatch={2}
      windowSize={5}
    />
  );
}
