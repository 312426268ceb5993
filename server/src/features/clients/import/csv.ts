import { MAX_IMPORT_ROWS, MAX_NOTES_LENGTH } from '@tresse/contract/clients/schemas';
import { CsvError, parse } from 'csv-parse/sync';

import { Refusal } from '../../../platform/refusal';
import { addressColumnsOf, addressesOf, type AddressColumn } from './address';
import { columnsOf, strengthOf, type Columns } from './columns';
import type { Contact } from './contact';

const DELIMITERS = [',', ';', '\t', '|'];
/** Enough for a title, a `sep=` line and an export's preamble. */
const HEADER_WITHIN = 30;
/** Excel saves rows that were only ever formatted, so empty ones get their own allowance. */
const MAX_LINES = 10 * MAX_IMPORT_ROWS;
const MAX_LINE_LENGTH = 100_000;
const MAX_CELL_LENGTH = 2 * MAX_NOTES_LENGTH;
const MAX_LABEL_LENGTH = 80;
const TOTAL = /^total[\s:\d]*$/i;
const LINE_BREAKS = ['\r\n', '\n', '\r'];

interface Header {
  /** From 1. */
  line: number;
  delimiter: string;
  cells: string[];
  columns: Columns;
  addressColumns: AddressColumn[];
  /** The cells of any other column go in the notes, under their heading. */
  used: Set<number>;
}

export function readCsv(text: string): Contact[] {
  const header = findHeader(text);
  const contacts: Contact[] = [];
  let row = header.line;
  try {
    parse(text.replace(new RegExp(`^(?:[^\r\n]*(?:\r\n|\n|\r|$)){${header.line}}`), ''), {
      ...dialect(header.delimiter),
      on_record(cells: string[]) {
        row += 1;
        const isHeaderAgain = header.cells.every((heading, index) => heading === cells[index]);
        const opening = cells.find((cell) => cell.trim());
        if (!isHeaderAgain && opening && !TOTAL.test(opening)) {
          contacts.push(contactOf(cells, header, row));
        }
        if (contacts.length > MAX_IMPORT_ROWS || row > MAX_LINES) {
          throw new Refusal('import_too_large');
        }
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw error.code === 'CSV_QUOTE_NOT_CLOSED' || error.code === 'CSV_MAX_RECORD_SIZE'
      ? new Refusal('quote_unclosed', { figures: { row: row + 1 } })
      : new Refusal('file_unreadable');
  }
  return contacts;
}

const dialect = (delimiter: string) => ({
  delimiter,
  record_delimiter: LINE_BREAKS,
  relax_column_count: true,
  relax_quotes: true,
  // A tab is white space, and trimming would swallow empty cells.
  ltrim: delimiter !== '\t',
  max_record_size: MAX_LINE_LENGTH,
});

/** The line and delimiter that yield the most known headings. */
function findHeader(text: string): Header {
  const lines = text.slice(0, MAX_LINE_LENGTH).split(/\r\n|\n|\r/, HEADER_WITHIN);
  const candidates = lines.flatMap((line, index) =>
    DELIMITERS.map((delimiter) => {
      const [cells = []] = parse(line, { ...dialect(delimiter), skip_records_with_error: true });
      return { line: index + 1, delimiter, cells, columns: columnsOf(cells) };
    }),
  );
  const [best] = candidates.sort(
    (a, b) => strengthOf(b.columns) - strengthOf(a.columns) || b.cells.length - a.cells.length,
  );
  if (!best || strengthOf(best.columns) === 0) throw new Refusal('columns_unknown');
  const used = Object.values({ ...best.columns, nickname: [], company: [] }).flat();
  return {
    ...best,
    addressColumns: addressColumnsOf(best.cells.map(labelOf)),
    used: new Set(used),
  };
}

function contactOf(cells: string[], header: Header, row: number): Contact {
  const { columns } = header;
  const texts = cells.map((cell) => plainText(cell.slice(0, MAX_CELL_LENGTH)));
  const all = (kind: keyof Columns) => columns[kind].flatMap((index) => texts[index] || []);
  const first = (kind: keyof Columns) => all(kind)[0] ?? '';

  // Beside a column of surnames, "Name" is the whole name, or else the first name.
  const whole = first('fullName') || (columns.lastName.length > 0 ? first('name') : '');
  const surname = first(columns.lastName.length > 0 ? 'lastName' : 'name');
  const given = [first('firstName'), first('middleName')].filter(Boolean).join(' ');
  const name =
    first('fullName') ||
    joinNames(given || whole, surname) ||
    first('nickname') ||
    first('company');
  const homes = addressesOf(texts, header.addressColumns);
  const notes = texts.reduce((kept, text, index) => {
    const isSaid =
      text === name || header.used.has(index) || homes.some(({ said }) => said.includes(index));
    if (!text || isSaid || kept.length > MAX_CELL_LENGTH) return kept;
    const heading = labelOf(header.cells[index] ?? '');
    return `${kept}\n${heading ? `${heading} · ` : ''}${text}`;
  }, all('notes').join('\n'));
  return {
    row,
    name,
    // Google writes several values in one cell, as people do.
    phones: [...all('mobile'), ...all('phone')].flatMap((cell) => cell.split(/:::|[\n;|]/)),
    emails: all('email').flatMap((cell) =>
      cell.split(/:::|[\n;]|[,/](?=\s*[\w.+-]{1,64}@)(?<=@\S{1,64}\s?.)/),
    ),
    homes: homes.map(({ text }) => text),
    notes,
  };
}

const labelOf = (heading: string): string =>
  heading.slice(0, MAX_LABEL_LENGTH).replace(/[\s:]+$/, '');

function joinNames(given: string, surname: string): string {
  const words = (name: string) => ` ${name.toLowerCase()} `;
  if (given.includes(' ') && words(given).includes(words(surname))) return given;
  if (surname.includes(' ') && words(surname).includes(words(given))) return surname;
  return `${given} ${surname}`.trim();
}

/** Takes off what exports add to keep a spreadsheet from computing a cell, or write for nothing. */
function plainText(cell: string): string {
  const text = cell
    .trim()
    .replace(/^="(.*)"$/s, '$1')
    .replace(/^'(?=[\d=+\-@])/, '');
  return /^(?:-+|—|#?n\/a|null|none|\?|0\/0\/00|unspecified|non spécifié)$/i.test(text) ? '' : text;
}
