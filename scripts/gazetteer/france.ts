import { FRENCH_OVERSEAS, isInFrance } from '../../server/src/features/places/countries';
import { keyOf } from '../../server/src/features/places/keys';
import { lenderOf } from './borrowed-points';
import type { Entry, Point } from './entry';
import {
  communes,
  departments,
  frenchRegions,
  groupBy,
  landmarks,
  readableNames,
  towns,
  type Commune,
  type Town,
} from './sources';

const ROMAN_NUMERALS =
  'I II III IV V VI VII VIII IX X XI XII XIII XIV XV XVI XVII XVIII XIX XX'.split(' ');
const NUMBERED_DISTRICT = /^(Paris|Lyon|Marseille) (\d+)/;
/** For a quarter of Paris, whose population the sources do not give. */
const QUARTER_POPULATION = 5000;

const countryOf = (commune: Commune): string => FRENCH_OVERSEAS[commune.departement] ?? 'FR';
const byPopulation = (a: { population?: number }, b: { population?: number }): number =>
  (b.population ?? 0) - (a.population ?? 0);
const inDepartment = (country: string, department: string | null, name: string): string =>
  `${country === 'FR' ? (department ?? '') : country}/${keyOf(name).replace(/^l[ae]?s? /, '')}`;

const frenchTowns = towns.filter((town) => isInFrance(town.countryCode)).sort(byPopulation);
const frenchLandmarks = landmarks.filter((landmark) => isInFrance(landmark.country));
const townsByCode = groupBy(frenchTowns, (town) => town.admin4Code ?? town.admin2Code ?? []);
const townsByName = groupBy(frenchTowns, (t) => inDepartment(t.countryCode, t.admin2Code, t.name));
const landmarksByName = groupBy(frenchLandmarks, (l) => inDepartment(l.country, l.admin2, l.name));
const townsByCountry = groupBy(frenchTowns, (town) => town.countryCode);

const current = communes.filter(({ type }) => type === 'commune-actuelle').sort(byPopulation);
const formerCommunes = groupBy(communes, (commune) => commune.chefLieu ?? []);
const arrondissements = groupBy(communes, (commune) => commune.commune ?? []);

/** INSEE's communes, placed by GeoNames, with their arrondissements and districts. */
export function frenchEntries(): Entry[] {
  const ownPoints = new Map(current.map((commune) => [commune, ownPoint(commune)]));
  const borrowedPoint = lenderOf(ownPoints);

  const entries = current.flatMap((commune) => {
    const own = ownPoints.get(commune);
    const point = own ?? borrowedPoint(commune);
    if (!point) return [];
    const entry = entryOf(commune, point, own ? 'town' : 'village');
    return [entry, ...arrondissementsOf(commune, entry), ...districtsOf(commune, entry)];
  });
  const listed = new Set(entries.map((entry) => `${entry.countryCode}/${keyOf(entry.town)}`));
  return [
    ...entries,
    ...frenchTowns
      .filter((town) => !town.admin4Code && !listed.has(`${town.countryCode}/${keyOf(town.name)}`))
      .map((town) => ({ ...bareEntry(town), countryCode: town.countryCode, areas: ['France'] })),
  ];
}

const townsOf = ({ code, anciensCodes = [] }: Commune): Town[] =>
  [code, ...anciensCodes].flatMap((each) => townsByCode.get(each) ?? []);

function seatOf(commune: Commune): Town | undefined {
  const inside = townsOf(commune);
  const name = inDepartment(countryOf(commune), commune.departement, commune.nom);
  return (
    inside.find((town) => keyOf(town.name) === keyOf(commune.nom)) ??
    townsByName.get(name)?.find((town) => town.featureCode !== 'PPLX') ??
    inside[0]
  );
}

function ownPoint(commune: Commune): Point | undefined {
  const seat = seatOf(commune);
  if (seat) return { lat: seat.latitude, lng: seat.longitude, timezone: seat.timezone };

  const country = countryOf(commune);
  const [landmark] =
    landmarksByName.get(inDepartment(country, commune.departement, commune.nom)) ?? [];
  const [capital] = townsByCountry.get(country) ?? [];
  if (!capital) return undefined;
  if (landmark)
    return { lat: Number(landmark.lat), lng: Number(landmark.lng), timezone: capital.timezone };
  // Saint-Martin and Saint-Barthélemy are one commune each, named after the island.
  const isWholeTerritory = commune.nom === departments.get(commune.departement);
  return isWholeTerritory ? bareEntry(capital) : undefined;
}

function entryOf(commune: Commune, point: Point, kind: Entry['kind']): Entry {
  const { nom, departement, population = 0 } = commune;
  const countryCode = countryOf(commune);
  const department = departments.get(departement) ?? '';
  const seat = seatOf(commune);
  const isLarge = population >= 20_000;
  return {
    town: nom,
    region: countryCode === 'FR' && department !== nom ? department : null,
    countryCode,
    timezone: point.timezone,
    lat: point.lat,
    lng: point.lng,
    population,
    kind,
    names: [],
    lesserNames: [
      ...shortForms(nom, isLarge),
      ...(seat ? [seat.name] : []),
      ...(seat && population >= 100_000 ? readableNames(seat) : []),
    ],
    hamlets: (formerCommunes.get(commune.code) ?? []).map((former) => former.nom),
    // A city's postcodes belong to its arrondissements.
    postcodes: arrondissements.has(commune.code) ? [] : (commune.codesPostaux ?? []),
    areas: [
      'France',
      departement,
      department,
      frenchRegions.get(commune.region) ?? '',
      // Corsica's postcodes start with 20, though its departments are 2A and 2B.
      ...(/^2[AB]$/.test(departement) ? ['20'] : []),
    ],
  };
}

/** What people leave of a long name: Aulnay for Aulnay-sous-Bois, Boulogne for Boulogne-Billancourt. */
function shortForms(name: string, isLarge: boolean): string[] {
  const head = /^(.+?)-(?:sur|sous|en|l[aeè]s?|lez|d[eu]s?|aux?|et)-|^(.+?)-[ld]'/.exec(name);
  const first = /^((?:Sainte?-)?[^-]+)-/.exec(name);
  const short = head?.[1] ?? head?.[2] ?? (isLarge ? first?.[1] : undefined);
  return short && !/^(Sainte?s?|Fort|Pointe|Port|Pont|Mont|Bois|Val)$/.test(short) ? [short] : [];
}

function arrondissementsOf(commune: Commune, city: Entry): Entry[] {
  return (arrondissements.get(commune.code) ?? []).map(
    ({ nom, codesPostaux = [], population = 0 }) => {
      const number = Number(NUMBERED_DISTRICT.exec(nom)?.[2]);
      const padded = String(number).padStart(2, '0');
      const label = new RegExp(`^${commune.nom} ${padded}\\b`);
      const point = frenchLandmarks.find(({ name }) => label.test(name));
      if (!point) throw new Error(`GeoNames has no point for ${nom}`);
      const roman = ROMAN_NUMERALS[number - 1] ?? '';
      return {
        ...city,
        town: nom.replace(' Arrondissement', ''),
        region: null,
        lat: Number(point.lat),
        lng: Number(point.lng),
        population,
        kind: 'arrondissement',
        lesserNames: [commune.nom],
        hamlets: [],
        postcodes: codesPostaux,
        areas: [...city.areas, String(number), padded, `${number}e`, roman, `${roman}e`],
      };
    },
  );
}

/** The other places of GeoNames inside a commune: La Défense, Lomme, the quarters of Paris. */
function districtsOf(commune: Commune, parent: Entry): Entry[] {
  const seat = seatOf(commune);
  const districts = townsOf(commune)
    .filter((town) => town !== seat)
    .map(bareEntry);
  const quarters = (commune.nom === 'Paris' ? frenchLandmarks : [])
    .filter(({ country, admin2 }) => country === 'FR' && admin2 === commune.departement)
    .map(({ name, lat, lng }) => ({
      ...bareEntry({
        name,
        latitude: Number(lat),
        longitude: Number(lng),
        population: QUARTER_POPULATION,
        timezone: parent.timezone,
      }),
    }));
  return [...districts, ...quarters]
    .filter(({ town }) => !NUMBERED_DISTRICT.test(town) && keyOf(town) !== keyOf(commune.nom))
    .map((district) => ({
      ...district,
      region: commune.nom,
      countryCode: parent.countryCode,
      areas: [...parent.areas, commune.nom],
    }));
}

function bareEntry(
  town: Pick<Town, 'name' | 'latitude' | 'longitude' | 'population' | 'timezone'>,
): Entry {
  return {
    town: town.name,
    region: null,
    countryCode: 'FR',
    timezone: town.timezone,
    lat: town.latitude,
    lng: town.longitude,
    population: town.population,
    kind: 'district',
    names: [],
    lesserNames: [],
    hamlets: [],
    postcodes: [],
    areas: [],
  };
}
