import { LANGUAGES, type Language } from '@tresse/contract/primitives';

import { keyOf } from './keys';

/** They have a country code of their own, and French communes and postcodes. */
export const FRENCH_OVERSEAS = {
  '971': 'GP',
  '972': 'MQ',
  '973': 'GF',
  '974': 'RE',
  '975': 'PM',
  '976': 'YT',
  '977': 'BL',
  '978': 'MF',
  '986': 'WF',
  '987': 'PF',
  '988': 'NC',
} as Record<string, string>;

const FRENCH_CODES = new Set(['FR', ...Object.values(FRENCH_OVERSEAS)]);

export const isInFrance = (countryCode: string): boolean => FRENCH_CODES.has(countryCode);

const EVERYDAY_NAMES: Record<string, string[]> = {
  CD: ['RDC', 'RD Congo', 'DRC', 'République démocratique du Congo', 'Congo'],
  CG: ['Congo', 'République du Congo'],
  CI: ['Ivory Coast', 'RCI'],
  GB: ['UK', 'Angleterre', 'Écosse', 'Grande-Bretagne', 'Great Britain'],
  GF: ['Guyane'],
  NL: ['Hollande', 'Holland', 'The Netherlands', 'Nederland'],
  PF: ['Polynésie', 'Tahiti'],
  RE: ['Île de la Réunion'],
  US: ['USA', 'United States of America'],
};

const countryNames = {
  fr: new Intl.DisplayNames('fr', { type: 'region', fallback: 'none' }),
  en: new Intl.DisplayNames('en', { type: 'region', fallback: 'none' }),
};

export const countryName = (code: string, language: Language): string | undefined =>
  countryNames[language].of(code);

/** The keys of what people call a country, in both languages. */
export function countryKeys(code: string): string[] {
  const names = LANGUAGES.flatMap((language) => countryName(code, language) ?? []);
  return [...names, ...(EVERYDAY_NAMES[code] ?? [])].map(keyOf);
}

const LETTERS = Array.from('ABCDEFGHIJKLMNOPQRSTUVWXYZ');

export const ALL_COUNTRY_KEYS: ReadonlySet<string> = new Set(
  LETTERS.flatMap((first) => LETTERS.flatMap((second) => countryKeys(first + second))),
);
