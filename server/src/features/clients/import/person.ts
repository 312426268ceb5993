import {
  ADDRESS_MARK,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  type RowRemark,
} from '@tresse/contract/clients/schemas';
import { Email } from '@tresse/contract/primitives';
import * as v from 'valibot';

import { findPhones, showPhone } from '../phones';
import type { Contact } from './contact';

/** A contact made fit for the book. */
export interface Person {
  row: number;
  name: string;
  /** The first of each is the one that the book keeps. The others are in the notes. */
  phones: string[];
  emails: string[];
  notes: string;
  flaws: { reason: RowRemark; value: string }[];
}

const MAX_VALUES = 5;
const MAX_VALUE_LENGTH = 254;
/** 3,36123E+10: the spreadsheet has thrown the last digits away. */
const ROUNDED = /^\d[.,]\d+E\+?\d+$/i;

export function personOf(contact: Contact, countryCode: string): Person {
  const flaws: Person['flaws'] = [];
  function readAll(
    written: string[],
    read: (value: string) => string[] | { reason: RowRemark },
  ): string[] {
    const values = written.map((value) => oneLine(value, MAX_VALUE_LENGTH)).filter(Boolean);
    const readable = values.slice(0, MAX_VALUES).flatMap((value) => {
      const result = read(value);
      if (Array.isArray(result)) return result;
      flaws.push({ ...result, value });
      return [];
    });
    return [...new Set(readable)];
  }

  const keptWhole = new Map<string, string>();
  const phones = readAll(contact.phones, (value) => {
    if (ROUNDED.test(value)) return { reason: 'phone_rounded' };
    const { phones, saysMore } = findPhones(value, countryCode);
    if (saysMore) for (const phone of phones) keptWhole.set(phone, value);
    return phones.length > 0 ? phones : { reason: 'phone_unreadable' };
  });
  const emails = readAll(contact.emails, (value) => {
    const read = v.safeParse(Email, value.replace(/^mailto:|^.*<|>$/gi, ''));
    return read.success ? [read.output] : { reason: 'email_unreadable' };
  });
  const notes = [
    ...new Set(keptWhole.values()),
    ...phones
      .slice(1)
      .flatMap((phone) => (keptWhole.has(phone) ? [] : showPhone(phone, countryCode))),
    ...emails.slice(1),
    ...flaws.map(({ value }) => value),
    ...contact.homes.map((home) => ADDRESS_MARK + oneLine(home, MAX_NOTES_LENGTH)),
    contact.notes.replace(/\r\n?/g, '\n').trim(),
  ]
    .filter(Boolean)
    .join('\n');
  if (notes.length > MAX_NOTES_LENGTH) flaws.push({ reason: 'notes_cut', value: '' });

  return {
    row: contact.row,
    name: /[\p{L}\p{N}\p{So}]/u.test(contact.name) ? oneLine(contact.name, MAX_NAME_LENGTH) : '',
    phones,
    emails,
    notes: storable(notes, MAX_NOTES_LENGTH),
    flaws,
  };
}

const oneLine = (text: string, length: number): string =>
  storable(text.replace(/\s+/g, ' ').trim(), length);

/** Without control codes, direction marks or the half of an emoji that a cut leaves. */
const storable = (text: string, length: number): string =>
  text
    .slice(0, length)
    .replace(/(?![\n\t])[\p{Cc}\p{Surrogate}\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069]/gu, '')
    .normalize()
    .trim();
