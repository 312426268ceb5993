import { MAX_IMPORT_ROWS } from '@tresse/contract/clients/schemas';
import iconv from 'iconv-lite';
import libqp from 'libqp';

import { Refusal } from '../../../platform/refusal';
import type { Contact } from './contact';

export const CARD_START = /^[ \t\uFEFF]*BEGIN:VCARD[ \t]*$/im;

/** Apple puts a group, such as `item1.`, before the name. */
const WANTED =
  /^(?:[\w-]+\.)?(FN|N|NICKNAME|ORG|TEL|EMAIL|NOTE|ADR|URL|X-SOCIALPROFILE)(;(?:[^:"]|"[^"]*"){0,500})?:(.*)$/is;
const QUOTED_PRINTABLE = /^[^:]*QUOTED-PRINTABLE/i;
const MAX_PROPERTY_LENGTH = 20_000;
/** More than the largest file holds of a folded photo. */
const MAX_LINES = 500_000;

interface Property {
  name: string;
  /** In capitals and unparsed, since version 2.1 writes `;CELL` where the others write `;TYPE=cell`. */
  parameters: string;
  value: string;
}

/**
 * Reads versions 2.1, 3.0 and 4.0, as far as a client book needs them. Android exports 2.1, which
 * ical.js refuses, and whose encoded lines the vcf package cuts short.
 */
export function readVcards(text: string): Contact[] {
  const cards = text.split(CARD_START, MAX_IMPORT_ROWS + 2).slice(1);
  if (cards.length > MAX_IMPORT_ROWS) throw new Refusal('import_too_large');
  return cards.map((card, index) => contactOf(unfold(card).flatMap(propertyOf), index + 1));
}

/** A line goes on after a leading space or, if it is quoted-printable, after a final `=`. */
function unfold(card: string): string[] {
  const lines: string[] = [];
  let isEncoded = false;
  let goesOn = false;
  for (const line of card.split(/\r{0,2}\n|\r/, MAX_LINES)) {
    const isFolded = goesOn || /^[ \t]/.test(line);
    if (!isFolded) isEncoded = QUOTED_PRINTABLE.test(line);
    const piece = isFolded && !goesOn ? line.slice(1) : line;
    goesOn = isEncoded && line.trimEnd().endsWith('=');
    const start = isFolded ? (lines.pop() ?? '') : '';
    lines.push(start + (goesOn ? piece.trimEnd().slice(0, -1) : piece));
  }
  return lines;
}

function propertyOf(line: string): Property | [] {
  const [, name, written = '', value = ''] = WANTED.exec(line.slice(0, MAX_PROPERTY_LENGTH)) ?? [];
  if (!name) return [];
  const parameters = written.toUpperCase();
  return {
    name: name.toUpperCase(),
    parameters,
    value: QUOTED_PRINTABLE.test(line) ? unquoted(value, parameters) : value,
  };
}

function unquoted(value: string, parameters: string): string {
  const [, charset = ''] = /CHARSET="?([\w-]+)/.exec(parameters) ?? [];
  // Outlook leaves out the charset when it is Windows' own.
  return iconv.decode(
    libqp.decode(value),
    iconv.encodingExists(charset) ? charset : 'windows-1252',
  );
}

function contactOf(properties: Property[], row: number): Contact {
  const all = (name: string) => properties.filter((property) => property.name === name);
  const texts = (name: string) => all(name).map(({ value }) => unescaped(value));
  const parts = (name: string) => partsOf(all(name)[0]?.value ?? '');
  const addresses = all('ADR').map(({ value }) => partsOf(value));
  const isMobile = ({ parameters }: Property) => Number(parameters.includes('CELL'));

  const [family, given, middle] = parts('N');
  const names = [
    texts('FN')[0],
    [given, middle, family].join(' '),
    texts('NICKNAME')[0],
    parts('ORG')[0],
  ];
  return {
    row,
    name: names.find((name) => name?.trim()) ?? '',
    phones: all('TEL')
      .filter(({ parameters }) => !parameters.includes('FAX'))
      .sort((a, b) => isMobile(b) - isMobile(a))
      .map(({ value }) => unescaped(value).replace(/^tel:/i, '')),
    emails: texts('EMAIL'),
    homes: addresses.filter(hasStreet).map(inOneLine),
    notes: [
      texts('NOTE'),
      addresses.filter((address) => !hasStreet(address)).map(inOneLine),
      texts('URL'),
      texts('X-SOCIALPROFILE'),
    ]
      .flat()
      .filter(Boolean)
      .join('\n'),
  };
}

/** An address's third part. */
const hasStreet = (address: string[]): boolean => Boolean(address[2]?.trim());

const inOneLine = (address: string[]): string => address.filter(Boolean).join(', ');

const partsOf = (value: string): string[] => value.split(/(?<!\\);/).map(unescaped);

const unescaped = (value: string): string =>
  value.replace(/\\([n,;:\\])/gi, (_, escaped: string) => (/n/i.test(escaped) ? '\n' : escaped));
