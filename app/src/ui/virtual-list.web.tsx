import type { ReactNode } from 'react';
import { FlatList } from 'react-native';

import type { VirtualListProps } from './virtual-list-props';

// The router already brings FlatList to the first screen, and it keeps rows in reading order.
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactNode {
  return <FlatList {...props} initialNumToRender={2} maxToRenderPerBatch={2} windowSize={5} />;
}
