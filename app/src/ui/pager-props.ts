import type { ReactElement } from 'react';

export interface PagerProps<Item> {
  items: Item[];
  renderItem: (item: Item, index: number) => ReactElement;
  width: number;
  height: number;
  index: number;
  onIndexChange: (index: number) => void;
}
