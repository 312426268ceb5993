import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Page } from '@tresse/contract/primitives';

import { useBreakpoint } from './breakpoints';
import { Button } from './button';
import { Divider } from './divider';
import { useHost } from './host';
import { type Query, shownData, Waiting, type WaitingProps } from './query-view';
import { useRefresh } from './refresh';
import { Row, Stack } from './stack';
import { Text } from './text';
import { type Space, space } from './tokens';
import { VirtualList } from './virtual-list';

interface PagedQuery<Item> extends Query<{ pages: Page<Item>[] }> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

interface ListProps<Item> extends WaitingProps {
  query: PagedQuery<Item>;
  empty: ReactNode;
  renderItem: (item: Item, index: number) => ReactNode;
  /** Scrolls with the rows, and stays in every state. */
  header?: ReactNode;
  /** After the last row of the last page. */
  footer?: ReactNode;
  /** Kept clear below the end, for a button that floats there. */
  clearance?: number;
  /** The id of an item to leave out. */
  except?: string;
  columns?: number;
  /** Between rows. Without one they are ruled. */
  gap?: Space;
}

export const columnGap = (medium: boolean): Space => (medium ? 'xl' : 'md');

/** An endless list of a paged query, for a Screen with `scroll={false}`. It pads its own sides. */
export function List<Item extends { id: string | number }>({
  empty,
  renderItem,
  header,
  footer,
  clearance,
  except,
  columns = 1,
  gap,
  ...waiting
}: ListProps<Item>): ReactNode {
  const { t } = useLingui();
  const { gutter, medium } = useBreakpoint();
  const { describeError } = useHost();
  const { query } = waiting;
  const refresh = useRefresh(query.refetch);
  const pages = shownData(query)?.pages;
  const items = useMemo(
    () => distinctItemsOf(pages ?? []).filter(({ id }) => id !== except),
    [pages, except],
  );
  const lines = useMemo(() => inLinesOf(columns, items), [columns, items]);

  function renderEnd() {
    if (!pages) return null;
    if (!query.hasNextPage) return items.length === 0 ? empty : footer;
    return (
      <>
        {Boolean(query.error) && (
          <Text role="alert" variant="small" align="center" muted>
            {describeError(query.error)}
          </Text>
        )}
        <Button
          variant="quiet"
          label={t`Show more`}
          busy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      </>
    );
  }

  return (
    <VirtualList
      {...refresh}
      data={lines}
      extraData={renderItem}
      keyExtractor={(line) => String(line[0]?.id)}
      renderItem={({ item: line, index: lineIndex }) => (
        <Row
          align="stretch"
          gap={columnGap(medium)}
          style={{ paddingBottom: space[gap ?? 'none'] }}
        >
          {Array.from({ length: columns }, (_, column) => {
            const item = line[column];
            const index = lineIndex * columns + column;
            return (
              <Stack grow key={item?.id ?? column}>
                {item && renderItem(item, index)}
              </Stack>
            );
          })}
        </Row>
      )}
      ItemSeparatorComponent={gap ? undefined : Divider}
      ListHeaderComponent={
        <>
          <Stack gap="lg" style={Boolean(header) && styles.header}>
            {header}
          </Stack>
          {/* Not in the footer, which would be seen to jump when the rows arrive. */}
          {!pages && <Waiting {...waiting} />}
        </>
      }
      ListFooterComponent={<View style={{ paddingBottom: clearance }}>{renderEnd()}</View>}
      onEndReachedThreshold={1.5}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetching && !query.error) void query.fetchNextPage();
      }}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}
    />
  );
}

/** A row that moved while its list was being read can be on two pages. */
const distinctItemsOf = <Item extends { id: string | number }>(pages: Page<Item>[]) => [
  ...new Map(pages.flatMap((page) => page.items).map((item) => [item.id, item])).values(),
];

const inLinesOf = <Item,>(size: number, items: Item[]) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, line) =>
    items.slice(line * size, (line + 1) * size),
  );

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingTop: space.xs, paddingBottom: space.xxl },
  header: { paddingBottom: space.lg },
});
