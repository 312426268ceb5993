/** One place of the gazetteer, before it is split into tables. */
export interface Entry {
  town: string;
  region: string | null;
  countryCode: string;
  timezone: string;
  lat: number;
  lng: number;
  population: number;
  kind: 'town' | 'village' | 'arrondissement' | 'district';
  /** Other names that are as good as `town`, and lesser ones: short, former or foreign. */
  names: string[];
  lesserNames: string[];
  /** Of small places that it has absorbed. */
  hamlets: string[];
  postcodes: string[];
  /** The names and codes of what it lies in, besides its country. */
  areas: string[];
}

export type Point = Pick<Entry, 'lat' | 'lng' | 'timezone'>;
