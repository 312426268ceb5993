import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** What the phones' list and the browser's have in common. */
export interface VirtualListProps<Item> {
  data: Item[];
  extraData: unknown;
  keyExtractor: (item: Item) => string;
  renderItem: (row: { item: Item; index: number }) => ReactElement;
  ItemSeparatorComponent?: () => ReactNode;
  ListHeaderComponent: ReactElement;
  ListFooterComponent: ReactElement;
  onEndReached: () => void;
  onEndReachedThreshold: number;
  refreshing?: boolean;
  onRefresh?: () => void;
  keyboardShouldPersistTaps: 'handled';
  style: StyleProp<ViewStyle>;
  contentContainerStyle: StyleProp<ViewStyle>;
}
