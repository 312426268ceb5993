import { ALL_COUNTRY_KEYS, isInFrance } from '../../server/src/features/places/countries';
import { keyOf } from '../../server/src/features/places/keys';
import { OPENS_STREET } from '../../server/src/features/places/street-words';
import type { Entry } from './entry';
import { provinces } from './sources';

export interface Name {
  key: string;
  weight: number;
  prominent: boolean;
}

// A hundred points are a factor of ten in population. "France first" is a weight and not a rule:
// a French town counts thirty times its size, so Vienne is in Isère but Montréal is in Canada.
const MAINLAND_WEIGHT = 150;
const OVERSEAS_WEIGHT = 130;
const LESSER_NAME_COST = 50;
const DISTRICT_COST = 80;
const HAMLET_POPULATION = 300;

const PROMINENT_IN_FRANCE = 15_000;
const PROMINENT_ABROAD = 150_000;

const PROVINCE_KEYS = new Set(
  [...provinces].filter(([code]) => /^(US|CA)\./.test(code)).map(([, name]) => keyOf(name)),
);

/** Every key that a place is found by, each with the highest weight that it earns. */
export function namesOf(entry: Entry): Name[] {
  const weight = weightOf(entry, entry.population);
  const names = new Map<string, Name>();
  const add = (key: string, weight: number, prominent: boolean): void => {
    if (key && !names.has(key)) names.set(key, { key, weight, prominent });
  };

  const ownKeys = [entry.town, ...entry.names].map(keyOf);
  for (const key of ownKeys) add(key, weight, isProminent(entry, key));
  for (const key of ownKeys.flatMap(withoutArticle)) {
    add(key, weight - LESSER_NAME_COST, key.includes(' ') && isProminent(entry, key));
  }
  for (const key of entry.lesserNames.map(keyOf)) {
    if (ALL_COUNTRY_KEYS.has(key) || OPENS_STREET.has(key)) continue;
    const isWellKnown = isInFrance(entry.countryCode) || entry.population >= 5 * PROMINENT_ABROAD;
    add(key, weight - LESSER_NAME_COST, isWellKnown && key.length > 4 && isProminent(entry, key));
  }
  for (const key of entry.hamlets.map(keyOf)) {
    add(key, Math.min(weight, weightOf(entry, HAMLET_POPULATION)), false);
  }
  for (const postcode of entry.postcodes) add(postcode, weight, true);
  return [...names.values()];
}

function weightOf({ countryCode, kind }: Entry, population: number): number {
  const overseas = isInFrance(countryCode) ? OVERSEAS_WEIGHT : 0;
  const home = countryCode === 'FR' ? MAINLAND_WEIGHT : overseas;
  const district = kind === 'district' ? DISTRICT_COST : 0;
  return Math.round(100 * Math.log10(Math.max(population, 100))) + home - district;
}

function isProminent({ countryCode, population, kind, areas }: Entry, key: string): boolean {
  if (isInFrance(countryCode)) return kind !== 'district' && population >= PROMINENT_IN_FRANCE;
  // "Ontario" beside other words is the province, though a city in California bears its name.
  if (PROVINCE_KEYS.has(key) && !areas.map(keyOf).includes(key)) return false;
  return population >= PROMINENT_ABROAD && key.length > 3;
}

/** "Blanc-Mesnil" for Le Blanc-Mesnil, but never "rue Saint-Pierre" for La Rue-Saint-Pierre. */
function withoutArticle(key: string): string[] {
  const [, rest] = /^(?:le|la|les|l|the) (.+)/.exec(key) ?? [];
  return rest && !OPENS_STREET.has(rest.split(' ')[0] ?? '') ? [rest] : [];
}
