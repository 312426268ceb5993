import { namesAgree, wordsOfName } from '../../accounts/names';
import type { Person } from './person';

export interface Entry {
  id: string;
  name: string;
  phone: string | null;
  email: string | null;
  notes: string;
}

/** Past this, a number is a salon's own or a filler, and only the very same name is a match. */
const MAX_SHARING = 20;

/** Finds the entry that a person from a file already has. */
export class Matcher {
  private readonly byContact = new Map<string, Entry[]>();
  private readonly byName = new Map<string, Entry>();
  private readonly exactly = new Map<string, Entry>();
  private readonly byNoteLine = new Map<string, Entry>();

  /** Call it again once an entry has gained a phone or a mail. */
  add(entry: Entry): void {
    const name = sortedWords(entry.name);
    for (const line of entry.notes.split('\n')) this.byNoteLine.set(line, entry);
    const contacts = [entry.phone, entry.email].filter((contact) => contact !== null);
    if (contacts.length === 0 || !this.byName.has(name)) this.byName.set(name, entry);
    for (const contact of contacts) {
      const sharing = this.byContact.get(contact) ?? [];
      if (sharing.length < MAX_SHARING) this.byContact.set(contact, [...sharing, entry]);
      this.exactly.set(`${contact} ${name}`, entry);
    }
  }

  /** The entry into which someone was merged. */
  findAlias(line: string): Entry | undefined {
    return this.byNoteLine.get(line);
  }

  /** A shared phone or mail is not enough: a mother books for her daughters on her own number. */
  find(person: Person): Entry | undefined {
    const name = sortedWords(person.name);
    const contacts = [...person.phones, ...person.emails];
    const reached =
      contacts.map((contact) => this.exactly.get(`${contact} ${name}`)).find(Boolean) ??
      contacts
        .flatMap((contact) => this.byContact.get(contact) ?? [])
        .find((entry) => namesAgree(entry.name, person.name));
    if (reached) return reached;

    const namesake = this.byName.get(name);
    if (!namesake || contacts.length === 0) return namesake;
    // A first name alone is too common to hand its owner a stranger's number.
    return !namesake.phone && !namesake.email && name.includes(' ') ? namesake : undefined;
  }
}

const sortedWords = (name: string): string => wordsOfName(name).sort().join(' ') || name;
