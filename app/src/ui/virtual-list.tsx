import { LegendList } from '@legendapp/list/react-native';
import type { ReactNode } from 'react';

import type { VirtualListProps } from './virtual-list-props';

export function VirtualList<Item>(props: VirtualListProps<Item>): ReactNode {
  return <LegendList {...props} recycleItems={false} keyboardDismissMode="on-drag" />;
}
