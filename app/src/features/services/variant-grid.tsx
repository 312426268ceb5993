import { useLingui } from '@lingui/react/macro';
import { MAX_GRID_COLUMNS, MAX_GRID_ROWS } from '@tresse/contract/services/schemas';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Form } from '@/platform/forms/use-form';
import { useBreakpoint } from '@/ui/breakpoints';
import { Card } from '@/ui/card';
import { Labelled } from '@/ui/labelled';
import { Row, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { space, TARGET } from '@/ui/tokens';

import { AddButton } from './add-button';
import { NameLine } from './name-line';
import { PricedLine } from './priced-line';
import { blankCell, named, type PricedPartProps, type ServiceValues } from './service-form';

/** A screen of reading width holds this many columns side by side, and a phone none. */
const COLUMNS_IN_A_TABLE = 4;

/** Sizes by lengths, or a plain list of options: each with its own price and duration. */
export function VariantGrid({ form, currency }: PricedPartProps): ReactNode {
  const { t } = useLingui();
  const { wide, cramped } = useBreakpoint();
  const { pricing, rows, columns } = form.values;
  const isGrid = pricing === 'grid';
  const asTable = wide && isGrid && columns.length <= COLUMNS_IN_A_TABLE;
  const isHeadedAbove = asTable || cramped;
  const edit = gridEdits(form);
  const rowLabel = (number: number) => (isGrid ? t`Size ${number}` : t`Option ${number}`);
  const columnLabel = (number: number) => t`Length ${number}`;

  const columnNames = columns.map(({ id }, index) => (
    <View key={id} style={styles.columnName}>
      <NameLine
        label={columnLabel(index + 1)}
        placeholder={t`Mid-back, for instance`}
        {...form.field(`columns.${index}.name`)}
        onRemove={columns.length > 1 ? () => edit.removeColumn(index) : undefined}
      />
    </View>
  ));

  return (
    <Stack gap="md">
      {isGrid && (
        <Labelled label={t`Lengths`}>
          <Stack gap="sm">
            <Row wrap gap="sm" align="flex-start">
              {columnNames}
            </Row>
            {columns.length < MAX_GRID_COLUMNS && (
              <AddButton label={t`Add a length`} onPress={edit.addColumn} />
            )}
          </Stack>
        </Labelled>
      )}
      {isGrid && (
        <Stack gap="xxs">
          <Text variant="small" strong>{t`Sizes`}</Text>
          <Text variant="small" muted>
            {t`Leave a price empty for a combination that you don’t offer.`}
          </Text>
        </Stack>
      )}

      {rows.map((row, rowIndex) => {
        const rowName = row.name.trim() || rowLabel(rowIndex + 1);
        const cells = row.cells.slice(0, isGrid ? undefined : 1).map((cell, index) => {
          const columnName = columns[index]?.name.trim() ?? '';
          const heading = columnName || columnLabel(index + 1);
          return (
            <View
              key={cell.id}
              style={[asTable && styles.tableCell, !isHeadedAbove && styles.line]}
            >
              {isGrid && (
                <View style={isHeadedAbove ? styles.above : styles.beside}>
                  <Text variant="small" muted numberOfLines={asTable ? 1 : undefined}>
                    {heading}
                  </Text>
                </View>
              )}
              <Stack grow={!isHeadedAbove}>
                <PricedLine
                  {...{ form, currency }}
                  path={`rows.${rowIndex}.cells.${index}`}
                  name={isGrid ? `${rowName}, ${heading}` : rowName}
                  durationMin={cell.durationMin}
                  optional={isGrid}
                />
              </Stack>
            </View>
          );
        });
        return (
          <Card key={row.id} padding="md" gap="sm">
            <NameLine
              label={rowLabel(rowIndex + 1)}
              placeholder={isGrid ? t`Medium, for instance` : t`Under 50 locs, for instance`}
              {...form.field(`rows.${rowIndex}.name`)}
              onRemove={rows.length > 1 ? () => edit.removeRow(rowIndex) : undefined}
            />
            {asTable ? (
              <Row gap="sm" align="flex-start">
                {cells}
              </Row>
            ) : (
              cells
            )}
          </Card>
        );
      })}
      {rows.length < MAX_GRID_ROWS && (
        <AddButton label={isGrid ? t`Add a size` : t`Add an option`} onPress={edit.addRow} />
      )}
    </Stack>
  );
}

/** A new cell starts with the duration of its neighbour, which is usually close. */
function gridEdits(form: Form<ServiceValues>) {
  const { rows, columns, durationMin } = form.values;
  const without = <Item,>(items: Item[], removed: number) =>
    items.filter((_, index) => index !== removed);
  return {
    addRow: () => {
      const above = rows.at(-1)?.cells;
      const cells = columns.map((_, index) =>
        blankCell(above?.[index]?.durationMin ?? durationMin),
      );
      form.focusWhenShown(`rows.${rows.length}.name`);
      form.set('rows', [...rows, { ...named(), cells }]);
    },
    removeRow: (index: number) => {
      form.set('rows', without(rows, index));
    },
    addColumn: () => {
      const lengthened = rows.map((row) => ({
        ...row,
        cells: [...row.cells, blankCell(row.cells.at(-1)?.durationMin ?? durationMin)],
      }));
      form.focusWhenShown(`columns.${columns.length}.name`);
      form.set('rows', lengthened);
      form.set('columns', [...columns, named()]);
    },
    removeColumn: (index: number) => {
      const shortened = rows.map((row) => ({ ...row, cells: without(row.cells, index) }));
      form.set('columns', without(columns, index));
      form.set('rows', shortened);
    },
  };
}

const styles = StyleSheet.create({
  columnName: { flexGrow: 1, flexBasis: 240 },
  tableCell: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'flex-start' },
  above: { paddingBottom: space.xs },
  beside: { width: '26%', minHeight: TARGET, justifyContent: 'center', paddingRight: space.xs },
});
