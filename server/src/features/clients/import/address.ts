import { wordsOfName } from '../../accounts/names';

const PARTS = {
  postcode: /^(?:codepostal|postalcode|postcode|zip(?:code)?|cp)$/,
  town: /^(?:ville|city|town|commune|localite)$/,
  street: /^(?:rue|street|formatted|postale?|complete|full|mailing|line|ligne)?$/,
};
const ADDRESS = /^(?:adresse|address)$/;
/** Tells one of a person's addresses from another: "Home City", "Address 2 - City". */
const WHICH = /^(?:\d|home|domicile|business|work|bureau|other|autre)$/;
const FILLER = /^(?:de|du|la|l|cliente?|customer)$/;

export interface AddressColumn {
  index: number;
  part: string;
  which: string;
}

export function addressColumnsOf(headings: string[]): AddressColumn[] {
  return headings.flatMap((heading, index) => {
    const words = wordsOfName(heading).filter((word) => !FILLER.test(word));
    const telling = words.filter((word) => !ADDRESS.test(word) && !WHICH.test(word)).join('');
    if (!telling && !words.some((word) => ADDRESS.test(word))) return [];
    const [part] = Object.entries(PARTS).find(([, names]) => names.test(telling)) ?? [];
    return part ? { index, part, which: words.filter((word) => WHICH.test(word)).join() } : [];
  });
}

/** A row's first street with its postcode and town, and the columns that this says in full. */
export function addressOf(
  cells: string[],
  columns: AddressColumn[],
): { text: string; said: number[] } | undefined {
  const textOf = (column?: AddressColumn) =>
    (column && cells[column.index]?.replace(/,?\s*[\r\n]\s*/g, ', ')) ?? '';
  const filled = columns.filter(textOf);
  const street = filled.find(({ part }) => part === 'street');
  if (!street) return undefined;

  const beside = (wanted: string) =>
    filled.find(({ part, which }) => part === wanted && ['', street.which].includes(which));
  const [postcode, town] = [textOf(beside('postcode')), textOf(beside('town'))];
  const written = textOf(street);
  const place = saysWhere(written, postcode, town) ? '' : `${postcode} ${town}`.trim();
  const text = [written, place].filter(Boolean).join(', ');
  const said = filled.filter((column) => text.includes(textOf(column)));
  return { text, said: said.map(({ index }) => index) };
}

/** A town's name counts only after a comma or a postcode, since it may be the street's: rue de Paris. */
const saysWhere = (street: string, postcode: string, town: string): boolean =>
  postcode ? street.includes(postcode) : street.replace(/\d{4,5} /g, ', ').includes(`, ${town}`);
