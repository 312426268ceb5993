import type { Variant } from './schemas';

type Cell = Pick<Variant, 'row' | 'column'>;

/** The names of a grid's rows and columns, in order. A plain list has no columns. */
export function axesOf(variants: readonly Cell[]): { rows: string[]; columns: string[] } {
  const rows = [...new Set(variants.map(({ row }) => row))];
  const columnsByRow = rows.map((name) =>
    variants.flatMap(({ row, column }) => (row === name && column !== null ? [column] : [])),
  );

  // A row may lack cells, so the next column is one that no row puts after another still to come.
  const columns: string[] = [];
  for (;;) {
    const left = columnsByRow.map((names) => names.filter((name) => !columns.includes(name)));
    const heads = left.flatMap((names) => names.slice(0, 1));
    const next = heads.find((name) => left.every((names) => names.indexOf(name) < 1)) ?? heads[0];
    if (next === undefined) return { rows, columns };
    columns.push(next);
  }
}
