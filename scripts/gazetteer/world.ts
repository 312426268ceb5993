import { isInFrance } from '../../server/src/features/places/countries';
import type { Entry } from './entry';
import { groupBy, provinces, readableNames, towns, type Town } from './sources';

/** Where French is spoken, and Britain: every town of GeoNames is kept. Elsewhere, the larger ones. */
const COVERED_IN_FULL = new Set(
  'BE BF BI BJ CA CD CF CG CH CI CM DJ GA GB GN HT KM LU MC MG ML MU NE RW SN TD TG'.split(' '),
);
const SMALLEST_TOWN = 5000;

const MULTILINGUAL = new Set(['BE', 'CH', 'LU']);
const ALWAYS_NAMED_WITH_PROVINCE = new Set(['AU', 'CA', 'US']);

/** GeoNames has these in English, though their own people write them in French. */
const LOCAL_NAMES: Record<string, string> = { 'BE.Brussels': 'Bruxelles' };

/** GeoNames numbers Canada's provinces; elsewhere its code is the one that people write. */
const POSTAL_ABBREVIATIONS: Record<string, string> = {
  'CA.01': 'AB',
  'CA.02': 'BC',
  'CA.03': 'MB',
  'CA.04': 'NB',
  'CA.05': 'NL',
  'CA.07': 'NS',
  'CA.08': 'ON',
  'CA.09': 'PE',
  'CA.10': 'QC',
  'CA.11': 'SK',
  'CA.12': 'YT',
  'CA.13': 'NT',
  'CA.14': 'NU',
};

/** Cities made of boroughs that GeoNames lists as towns, by the start of their area's code. */
const CITIES_OF_BOROUGHS: Record<string, string[]> = {
  'BE.BRU.BRU': ['Bruxelles', 'Brussels', 'Brussel'],
  'GB.ENG.GLA': ['London', 'Londres'],
  'CA.10.06': ['Montréal'],
};

export function worldEntries(): Entry[] {
  const kept = towns.filter(
    ({ countryCode, population }) =>
      !isInFrance(countryCode) && (population >= SMALLEST_TOWN || COVERED_IN_FULL.has(countryCode)),
  );
  const namesakes = groupBy(kept, nameInCountry);
  return kept.map((town) => entryOf(town, namesakes.get(nameInCountry(town))?.length !== 1));
}

const nameInCountry = ({ countryCode, name }: Town): string => `${countryCode}.${name}`;

function entryOf(town: Town, hasNamesake: boolean): Entry {
  const { countryCode, population } = town;
  const provinceCode = `${countryCode}.${town.admin1Code ?? ''}`;
  const province = provinces.get(provinceCode);
  const abbreviation =
    POSTAL_ABBREVIATIONS[provinceCode] ?? town.admin1Code?.match(/^[A-Z]+$/)?.[0];
  const showsProvince = hasNamesake || ALWAYS_NAMED_WITH_PROVINCE.has(countryCode);
  const city = CITIES_OF_BOROUGHS[`${provinceCode}.${town.admin2Code ?? ''}`] ?? [];
  return {
    town: LOCAL_NAMES[nameInCountry(town)] ?? town.name,
    region: (showsProvince && province) || null,
    countryCode,
    timezone: town.timezone,
    lat: town.latitude,
    lng: town.longitude,
    population,
    kind: town.featureCode === 'PPLX' ? 'district' : 'town',
    names: [town.name],
    lesserNames: hasOtherNamesInUse(town) ? readableNames(town) : [],
    hamlets: [],
    postcodes: [],
    areas: [province, abbreviation, ...city].filter((name) => name !== undefined),
  };
}

function hasOtherNamesInUse({ countryCode, population, timezone, featureCode }: Town): boolean {
  if (featureCode === 'PPLC' || population >= 1_000_000) return true;
  if (MULTILINGUAL.has(countryCode)) return population >= 10_000;
  return population >= 100_000 && /^(Europe|Africa)\/|New_York|Chicago/.test(timezone);
}
