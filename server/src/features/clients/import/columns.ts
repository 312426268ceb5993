import { wordsOfName } from '../../accounts/names';

/** Says nothing of what a column holds: "Nom du client", "Phone 1 - Value", "Tél. (optional)". */
const FILLER = new Set(
  `de du des la le l d s the of client cliente clients clientes e customer contact value valeur
   number numero num no n nr address adresse optional facultatif required obligatoire
   home domicile perso personnel personal work business bureau pro professionnel other autre
   primary principal principale main secondary secondaire`.split(/\s+/),
);

/** Each is matched against a whole heading, less its filler, digits, accents and spaces. */
const HEADINGS = {
  fullName:
    /^(?:fullname|displayname|nomcomplet|nomaffiche|nomaafficher|(?:nom|prenom)s?(?:et)?(?:nom|prenom)s?|first(?:name)?(?:and)?lastname|name(?:and)?surname)$/,
  firstName: /^(?:first(?:name)?|givenname|forename|prenoms?)$/,
  middleName: /^(?:middlename|additionalname|deuxiemeprenom)$/,
  lastName: /^(?:last(?:name)?|familyname|surname|nomfamille|nomusage)$/,
  // A surname beside a column of first names, and a whole name otherwise.
  name: /^(?:names?|noms?)$/,
  nickname: /^(?:nickname|surnom|pseudo)$/,
  company: /^(?:company(?:name)?|organi[sz]ation(?:name)?|societe|entreprise)$/,
  mobile:
    /^(?:tel|telephone|phone)?(?:mobile?|mob|portable|port|cell(?:ulaire)?|gsm|whatsapp)(?:phone)?$/,
  phone: /^(?:(?:tel|telephone|phone)s?(?:fixe)?|fixe|landline)$/,
  email: /^(?:e?mails?|courriels?|messagerie|mel|electronique|courrierelectronique)$/,
  notes: /^(?:notes?|memo|comments?|commentaires?|remarques?|remarks?|observations?|infos?)$/,
  // What an address book or a booking tool writes for its own use.
  ignored:
    /^(?:id|photo|initiale?s|fileas|labels|groupmembership|priorit[ye]|private|prive|sensitivity|criterediffusion)$|phonetic|yomi|fax|telecopie|assistant|(?:mail|phone|website)(?:label|type|displayname)$|.messagerie$|^(?:label|type)$/,
};

export type Columns = Record<keyof typeof HEADINGS, number[]>;

const KINDS = Object.keys(HEADINGS) as (keyof Columns)[];
const LONGEST_HEADING = 60;

/** Where each kind of value is, if this row is a header. */
export function columnsOf(row: string[]): Columns {
  const kinds = row.map(kindOf);
  const columns = Object.fromEntries(
    KINDS.map((kind) => [kind, kinds.flatMap((found, index) => (found === kind ? [index] : []))]),
  );
  return columns as Columns;
}

export const wordsOfHeading = (heading: string): string[] =>
  wordsOfName(heading.replace(/(?<=\p{Ll})(?=\p{Lu})/gu, ' '));

function kindOf(heading: string): keyof Columns | undefined {
  if (heading.length > LONGEST_HEADING || heading.includes('@')) return undefined;
  const words = wordsOfHeading(heading.replace(/\d/g, ' '));
  const telling = words.filter((word) => !FILLER.has(word)).join('');
  if (telling) return KINDS.find((kind) => HEADINGS[kind].test(telling));

  const whole = words.join('');
  if (/^(?:cliente?s?|customer|contact)$/.test(whole)) return 'name';
  if (/^(?:n|no|nr)$/.test(whole) || heading === '#') return 'ignored';
  return /^(?:numero|(?:contact)?number)$/.test(whole) ? 'phone' : undefined;
}

/** How many kinds of column were recognised, or 0 without one that names a person. */
export function strengthOf(columns: Columns): number {
  const found = KINDS.filter((kind) => columns[kind].length > 0);
  return found.some((kind) => /name$/i.test(kind)) ? found.length : 0;
}
