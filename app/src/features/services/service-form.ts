import { priceToText, typedPrice } from '@tresse/contract/money/prices';
import { type Language, problem, type Skill } from '@tresse/contract/primitives';
import { axesOf } from '@tresse/contract/services/grid';
import {
  AddOn,
  type Hair,
  type Service,
  ServiceDraft,
  Variant,
} from '@tresse/contract/services/schemas';
import * as v from 'valibot';

import type { Form } from '@/platform/forms/use-form';
import { newId } from '@/platform/ids';

export type Pricing = 'single' | 'list' | 'grid';

interface Named {
  id: string;
  name: string;
}

/** A price as it is typed. In a grid, an empty one is a combination that she does not offer. */
interface Priced {
  id: string;
  priceCents: string;
  durationMin: number;
}

/** It keeps what was typed for each kind of pricing, so that switching between them loses nothing. */
export interface ServiceValues {
  name: string;
  skill: Skill;
  description: string;
  pricing: Pricing;
  priceCents: string;
  durationMin: number;
  /** A list uses each row's first cell. */
  rows: (Named & { cells: Priced[] })[];
  columns: Named[];
  addOns: (Named & Priced)[];
  hair: Hair;
  hairPacks: number | null;
  preparation: string;
  redoAfterWeeks: number | null;
}

export interface PricedPartProps {
  form: Form<ServiceValues>;
  currency: string;
}

export const isBlank = ({ priceCents }: Priced): boolean => priceCents.trim() === '';

export const blankCell = (durationMin: number): Priced => ({
  id: newId(),
  priceCents: '',
  durationMin,
});

export const named = (name = ''): Named => ({ id: newId(), name });

export function blankService(skill: Skill): ServiceValues {
  return {
    name: '',
    skill,
    description: '',
    pricing: 'single',
    priceCents: '',
    durationMin: 120,
    ...blankGrid(120),
    addOns: [],
    hair: 'none',
    hairPacks: null,
    preparation: '',
    redoAfterWeeks: null,
  };
}

function blankGrid(durationMin: number): Pick<ServiceValues, 'rows' | 'columns'> {
  return {
    columns: [named()],
    rows: [named(), named()].map((row) => ({ ...row, cells: [blankCell(durationMin)] })),
  };
}

export function valuesOf(service: Service, currency: string, language: Language): ServiceValues {
  const { variants, addOns, id: _id, active: _active, ...fields } = service;
  const typed = ({ id, priceCents, durationMin }: Variant | AddOn | Service): Priced => ({
    id,
    priceCents: priceToText(priceCents, currency, language),
    durationMin,
  });
  const { rows, columns } = axesOf(variants);
  const isGrid = columns.length > 0;
  const cellAt = (row: string, column: string | null) => {
    const variant = variants.find((cell) => cell.row === row && cell.column === column);
    if (variant) return typed(variant);
    // A grid grows longer downward and to the right, and too short a time would overbook her.
    const before = variants.filter(
      (cell) =>
        rows.indexOf(cell.row) <= rows.indexOf(row) &&
        columns.indexOf(cell.column ?? '') <= columns.indexOf(column ?? ''),
    );
    return blankCell(Math.max(service.durationMin, ...before.map((cell) => cell.durationMin)));
  };

  return {
    ...fields,
    priceCents: typed(service).priceCents,
    pricing: isGrid ? 'grid' : rows.length > 0 ? 'list' : 'single',
    ...blankGrid(service.durationMin),
    ...(isGrid && { columns: columns.map((column) => named(column)) }),
    ...(rows.length > 0 && {
      rows: rows.map((row) => ({
        ...named(row),
        cells: (isGrid ? columns : [null]).map((column) => cellAt(row, column)),
      })),
    }),
    addOns: addOns.map((addOn) => ({ ...typed(addOn), name: addOn.name })),
  };
}

/** Checks only the fields that the chosen pricing shows, by the contract's rules. */
export function serviceSchema(currency: string): v.GenericSchema<ServiceValues, ServiceDraft> {
  const price = typedPrice(currency);
  const cell = { id: v.string(), priceCents: price, durationMin: Variant.entries.durationMin };
  const notOffered = v.object({ ...cell, priceCents: v.string() });

  const schemaFor = (values: ServiceValues) => {
    const columnCount = { single: 0, list: 1, grid: values.columns.length }[values.pricing];
    const rows = values.pricing === 'single' ? [] : values.rows;
    const columns = values.pricing === 'grid' ? values.columns : [];
    // A row or column without any price would vanish on saving, so its first cell is asked for.
    const cellSchema = (row: ServiceValues['rows'][number], rowIndex: number, index: number) => {
      const isBlankIn = ({ cells }: typeof row) => !cells[index] || isBlank(cells[index]);
      const isNeeded =
        (index === 0 && row.cells.slice(0, columnCount).every(isBlank)) ||
        (rowIndex === 0 && rows.every(isBlankIn));
      return isBlankIn(row) && !isNeeded ? notOffered : v.object(cell);
    };

    return v.pipe(
      v.object({
        ...v.omit(ServiceDraft, ['variants']).entries,
        priceCents: values.pricing === 'single' ? price : v.fallback(price, 0),
        columns: v.tuple(
          columns.map((_, index) =>
            v.object({ name: nameAt(columns, index, Variant.entries.row) }),
          ),
        ),
        rows: v.tuple(
          rows.map((row, rowIndex) =>
            v.object({
              name: nameAt(rows, rowIndex, Variant.entries.row),
              cells: v.tuple(
                Array.from({ length: columnCount }, (_, index) => cellSchema(row, rowIndex, index)),
              ),
            }),
          ),
        ),
        addOns: v.tuple(
          values.addOns.map((_, index) =>
            v.object({
              ...AddOn.entries,
              name: nameAt(values.addOns, index, AddOn.entries.name),
              priceCents: price,
            }),
          ),
        ),
      }),
      v.transform(({ rows, columns, ...draft }): ServiceDraft => {
        const variants = rows.flatMap(({ name: row, cells }) =>
          cells.flatMap(({ priceCents, ...rest }, index) =>
            typeof priceCents === 'number'
              ? [{ ...rest, priceCents, row, column: columns[index]?.name ?? null }]
              : [],
          ),
        );
        return { ...draft, variants };
      }),
    );
  };

  return v.lazy((values) => schemaFor(values as ServiceValues)) as v.GenericSchema<
    unknown,
    ServiceDraft
  > as v.GenericSchema<ServiceValues, ServiceDraft>;
}

/** The rule for one name of a list, which must differ from those before it. */
function nameAt(list: Named[], index: number, rule: v.GenericSchema<string>) {
  const taken = list.slice(0, index).map(({ name }) => name.trim().toLowerCase());
  return v.pipe(
    rule,
    v.check((name) => !taken.includes(name.toLowerCase()), problem('duplicate')),
  );
}
