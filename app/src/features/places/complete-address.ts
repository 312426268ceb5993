import type { Place } from '@tresse/contract/places/schemas';

/** Enough to tell the town being typed from a word of the street, and few enough to forgive a typo. */
const LETTERS_COMPARED = 3;

const POSTCODE = /\b\d{5}\b/g;

const withSaints = (text: string) => text.replace(/\bst(e?)(?=[\s.-]+\p{L})/giu, 'saint$1');

const plain = (text: string) =>
  withSaints(text)
    .normalize('NFD')
    .replace(/[^\p{L}\d]/gu, '')
    .toLowerCase();

/** Whether an address already says its town, as people write it: `st-denis`, `75018 Paris`. */
export const spellsTown = (address: string, town: string): boolean =>
  plain(address).includes(plain(town.replace(/\s\d.*/, '')));

/** False while the town is half typed, when the best suggestion is only a guess. */
export const namesTown = (typed: string, { town }: Place): boolean =>
  typed.search(POSTCODE) >= 0 || spellsTown(typed, town);

/** A search without the words, postcode or arrondissement that name this town, if it has any. */
export function withoutTown(text: string, { town }: Place): string | undefined {
  const name = town.split(/[\s-]/).map(plain);
  const isOfTown = (word: string) => name.includes(plain(word)) || /^\d+(e|ème)?$/.test(word);
  const words = withSaints(text).split(/[\s,-]+/);
  return words.some(isOfTown) ? words.filter((word) => !isOfTown(word)).join(' ') : undefined;
}

/** Writes the chosen town in place of its half-typed name, and keeps the street and postcode. */
export function completeAddress(typed: string, { town, formattedAddress }: Place): string {
  const postcode = [...typed.matchAll(POSTCODE)].at(-1);
  const afterPostcode = postcode ? postcode.index + postcode[0].length : 0;
  const opening = plain(town).slice(0, LETTERS_COMPARED);
  const wordStarts = [...typed.matchAll(/[^\s,]+/g)].map(({ index }) => index);
  const townStart = wordStarts.findLast((index) => {
    const letters = plain(typed.slice(index)).slice(0, LETTERS_COMPARED);
    return index >= afterPostcode && letters !== '' && opening.startsWith(letters);
  });

  const kept = typed.slice(0, townStart).replace(/[\s,]+$/, '');
  if (kept === '') return formattedAddress;
  return `${kept}${kept.length === afterPostcode ? ' ' : ', '}${formattedAddress}`;
}
