import type { FlatListProps } from 'react-native';

/** The `renderScrollComponent` of an inverted list. Phones read rows by their place, and need none. */
export const renderInvertedScroll: FlatListProps<unknown>['renderScrollComponent'] = undefined;
