import { randomUUID } from 'node:crypto';

import {
  MAX_NOTES_LENGTH,
  MAX_REPORTED_ROWS,
  ROW_REMARKS,
  type ImportReport,
  type RowRemark,
} from '@tresse/contract/clients/schemas';

import { aliasOf } from '../alias';
import { showPhone } from '../phones';
import { Matcher, type Entry } from './matcher';
import type { Person } from './person';

type Result = 'added' | 'completed' | RowRemark;

/** As many as an entry holds. A part of a line would come in again with the same file. */
const wholeLinesOf = (notes: string): string =>
  notes.slice(0, notes.lastIndexOf('\n', MAX_NOTES_LENGTH) + 1).trimEnd();

/** What an import will do to a book, worked out one person at a time. It never replaces a value. */
export class Plan {
  readonly matcher = new Matcher();
  readonly added = new Set<Entry>();
  readonly completed = new Set<Entry>();
  private readonly tallies = new Map<Result, ImportReport['added']>();

  constructor(private readonly countryCode: string) {}

  place(person: Person): void {
    if (!person.name) return this.count('no_name', person);
    const [phone = null] = person.phones;
    const [email = null] = person.emails;
    const known = this.matcher.find(person) ?? this.findMerged({ name: person.name, phone, email });

    if (!known) {
      const entry = { id: randomUUID(), name: person.name, phone, email, notes: person.notes };
      this.added.add(entry);
      this.matcher.add(entry);
      return this.countKept('added', person);
    }
    const isRepeat = this.added.has(known);
    const newLines = this.linesLacking(known, person);
    const allNotes = [known.notes, ...newLines].filter(Boolean).join('\n');
    const notes = allNotes.length > MAX_NOTES_LENGTH ? wholeLinesOf(allNotes) : allNotes;
    if (notes !== allNotes) this.count('notes_cut', person, '');
    if ((known.phone || !phone) && (known.email || !email) && notes === known.notes) {
      return this.count(isRepeat ? 'repeated_in_file' : 'already_in_book', person);
    }
    known.phone ??= phone;
    known.email ??= email;
    known.notes = notes;
    this.matcher.add(known);
    if (!isRepeat) this.completed.add(known);
    this.countKept(isRepeat ? 'repeated_in_file' : 'completed', person);
  }

  report(): ImportReport {
    return {
      added: this.tallyOf('added'),
      completed: this.tallyOf('completed'),
      remarks: ROW_REMARKS.map((reason) => ({ reason, ...this.tallyOf(reason) })).filter(
        ({ count }) => count > 0,
      ),
    };
  }

  /** What the row says and the entry will not: another number or address, or a line of notes. */
  private linesLacking(entry: Entry, { phones, emails, notes }: Person): string[] {
    const show = (phone: string) => showPhone(phone, this.countryCode);
    const contacts = [...phones.map(show).filter((number) => !notes.includes(number)), ...emails];
    const [phone, email] = [entry.phone ?? phones[0], entry.email ?? emails[0]];
    const known = new Set([
      phone && show(phone),
      email,
      // A merge keeps them in a line with their name.
      ...phones.map(show).filter((number) => entry.notes.includes(number)),
      ...entry.notes.split(/[\s,;:()]+/).filter((word) => emails.includes(word)),
      ...entry.notes.split('\n').map((line) => line.trim()),
    ]);
    return [...new Set([...contacts, ...notes.split('\n')])].filter(
      (line) => !known.has(line.trim()),
    );
  }

  /** A name alone could be any line of any note. */
  private findMerged(person: Pick<Entry, 'name' | 'phone' | 'email'>): Entry | undefined {
    const hasContact = Boolean(person.phone ?? person.email);
    return hasContact ? this.matcher.findAlias(aliasOf(person, this.countryCode)) : undefined;
  }

  private countKept(result: Result, person: Person): void {
    this.count(result, person);
    for (const { reason, value } of person.flaws) this.count(reason, person, value);
  }

  private count(result: Result, { row, name, phones, emails }: Person, value?: string): void {
    const tally = this.tallyOf(result);
    this.tallies.set(result, tally);
    if (++tally.count > MAX_REPORTED_ROWS) return;
    const contact = phones[0] ? showPhone(phones[0], this.countryCode) : emails[0];
    tally.rows.push({ row, name, value: value ?? contact ?? '' });
  }

  private tallyOf(result: Result): ImportReport['added'] {
    return this.tallies.get(result) ?? { count: 0, rows: [] };
  }
}
