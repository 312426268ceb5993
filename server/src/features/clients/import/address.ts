import { wordsOfName } from '../../accounts/names';

const ADDRESS = /^(?:adresse|address)$/;
const FILLER = /^(?:d|de|du|la|l|cliente?|customer)$/;
const KIND_OF_PLACE = /^(?:home|domicile|business|work|bureau|other|autre)$/;
/** These name a street only beside the word "address". */
const FORM = /^(?:formatted|postale?|complete|full|mailing|line|ligne|complement|)$/;
const PARTS = [
  ['street', /^(?:rue|voie|street)$/],
  ['postcode', /^(?:codepostal|postalcode|postcode|zip(?:code)?|cp)$/],
  ['town', /^(?:ville|city|town|commune|localite)$/],
  ['number', /^(?:n|no|nr)$/],
] as const;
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
  const words = wordsOfName(heading.replace(/\d\s*$/, '')).filter((word) => !FILLER.test(word));
  const isWhich = (word: string) => KIND_OF_PLACE.test(word) || /^\d$/.test(word);
  const telling = words.filter((word) => !ADDRESS.test(word) && !isWhich(word)).join('');
  const isAddress = words.some((word) => ADDRESS.test(word)) && FORM.test(telling);
  const part = isAddress ? 'street' : PARTS.find(([, names]) => names.test(telling))?.[0];
  return part ? { index, part, which: words.filter(isWhich).join() } : [];
}

/** Each of a row's streets with its postcode and town, and the columns that this says in full. */
export function addressesOf(
  cells: string[],
  columns: AddressColumn[],
): { text: string; said: number[] }[] {
  const filled = columns
    .map((column) => ({ ...column, text: cells[column.index] ?? '' }))
    .filter(({ text }) => text);
  const places = new Set(filled.filter(({ part }) => part === 'street').map(({ which }) => which));
  return [...places].map((place) => {
    const own = filled.filter(
      ({ part, which }) => which === place || (!which && part !== 'street'),
    );
    const all = (wanted: Part) => own.filter(({ part }) => part === wanted);
    const [number, postcode, town] = [all('number')[0], all('postcode')[0], all('town')[0]];
    const lines = all('street').flatMap(({ text }) => text.split(/\s*[\r\n]\s*/));
    const street = [number?.text, [...new Set(lines)].join(', ')].filter(Boolean).join(' ');
    const lacking = [postcode?.text, town?.text].filter((text) => text && !ends(street, text));
    return {
      text: [street, lacking.join(' ')].filter(Boolean).join(', '),
      said: [...all('street'), number, postcode, town].flatMap((column) => column?.index ?? []),
    };
  });
}

/** Only what follows a comma or a postcode counts, since a town's name may be the street's: rue de Paris. */
function ends(street: string, text: string): boolean {
  const [ending = ''] = /(?:,|\s\d{4,5}\b).*/.exec(street) ?? [];
  return wordsOfName(ending).join(' ').includes(wordsOfName(text).join(' '));
}
