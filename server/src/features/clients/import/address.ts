import { wordsOfName } from '../../accounts/names';
import { wordsOfHeading } from './columns';

const ADDRESS = /^(?:adresse|address)$/;
const FILLER = /^(?:d|de|du|la|l)$/;
const CLIENT = /^(?:cliente?|customer)$/;
const KIND_OF_PLACE = /^(?:home|domicile|business|work|travail|bureau|other|autre)$/;
/** These name a street only beside the word "address". */
const FORM = /^(?:formatted|postale?|complete|full|mailing|line|ligne|complement|)$/;
const PARTS = [
  ['street', /^(?:rue|voie|street)$/],
  ['postcode', /^(?:codepostal|postalcode|postcode|zip(?:code)?|cp)$/],
  ['town', /^(?:ville|city|town|commune|localite)$/],
  ['number', /^(?:house|street)?(?:n|no|nr|numero|number)(?:rue|voie)?$/],
] as const;
const HOUSE_NUMBER = /^\d{1,4} ?(?:bis|ter|[a-z])?$/i;
type Part = (typeof PARTS)[number][0];

export interface AddressColumn {
  index: number;
  part: Part;
  /** Tells one of a person's addresses from another: "Home City", "Address 2 - City". */
  which: string;
}

export function addressColumnsOf(headings: string[]): AddressColumn[] {
  const columns = headings.flatMap(columnOf);
  // Anywhere else, "N°" counts the rows.
  const opensStreet = (index: number) =>
    index > 0 && columns.some((next) => next.index === index + 1 && next.part === 'street');
  return columns.filter(({ part, index }) => part !== 'number' || opensStreet(index));
}

function columnOf(heading: string, index: number): AddressColumn | [] {
  // A last digit counts the lines of one address.
  const words = wordsOfHeading(heading.replace(/\d\s*$/, '')).filter((word) => !FILLER.test(word));
  const isWhich = (word: string) => KIND_OF_PLACE.test(word) || /^\d$/.test(word);
  const telling = words.filter((word) => !ADDRESS.test(word) && !isWhich(word));
  const form = telling.filter((word) => !CLIENT.test(word)).join('');
  const isAddress = words.some((word) => ADDRESS.test(word)) && FORM.test(form);
  const part = isAddress ? 'street' : PARTS.find(([, names]) => names.test(telling.join('')))?.[0];
  return part ? { index, part, which: words.filter(isWhich).join() } : [];
}

/** Each of a row's streets with its postcode and town, and the columns that this says in full. */
export function addressesOf(
  cells: string[],
  columns: AddressColumn[],
): { text: string; said: number[] }[] {
  const filled = columns
    .map((column) => ({ ...column, text: cells[column.index] ?? '' }))
    .filter(({ text }) => text && !text.includes('@'));
  const places = new Set(filled.filter(({ part }) => part === 'street').map(({ which }) => which));
  return [...places].map((place) => {
    const own = filled.filter(({ which }) => which === place || (!which && !places.has('')));
    const all = (wanted: Part) => own.filter(({ part }) => part === wanted);
    const street = joinLines(all('street').flatMap(({ text }) => text.split(/\s*[\r\n]\s*/)));
    const number = all('number').find(({ text }) => HOUSE_NUMBER.test(text) && !/^\d/.test(street));
    const locality = [...all('postcode').slice(0, 1), ...all('town').slice(0, 1)];
    const lacking = locality.filter(({ text }) => !localityIn(street).includes(keyOf(text)));
    return {
      text: [
        number ? `${number.text} ${street}` : street,
        lacking.map(({ text }) => text).join(' '),
      ]
        .filter(Boolean)
        .join(', '),
      said: [...all('street'), ...locality, ...(number ? [number] : [])].map(({ index }) => index),
    };
  });
}

const keyOf = (text: string): string => wordsOfName(text).join(' ');

/** An exporter may give the whole address in one column, and its street again in the next. */
const joinLines = (lines: string[]): string =>
  lines.reduce((text, line) => (`, ${text},`.includes(`, ${line},`) ? text : `${text}, ${line}`));

/** What stands whole after a comma, and a postcode with its town. "Rue de Paris" does not say Paris. */
const localityIn = (street: string): string[] =>
  street
    .split(/,|\s(\d{4,5})\b/)
    .slice(1)
    .filter(Boolean)
    .map(keyOf);
