-- The gazetteer. All of it is derived from files that ship with the code and is replaced whole, so
-- nothing refers to these rows, and a backup leaves them out.
create table gazetteer_version (version text primary key);

-- What may be said beside a town's name to tell which one is meant: "93", "ontario", "belgique".
create table place_areas (
  id integer primary key,
  keys text[] not null
);

create table places (
  id integer primary key,
  town text not null,
  -- Shown between the town and the country.
  region text,
  country_code text not null,
  timezone text not null,
  lat double precision not null,
  lng double precision not null,
  population integer not null,
  -- A town has a point of its own; a village without one borrows its neighbour's.
  kind text not null check (kind in ('town', 'village', 'arrondissement', 'district')),
  area_id integer not null
);
create index places_by_latitude on places (lat, lng) where kind in ('town', 'arrondissement');

-- Every name and postcode of a place, as a search key.
create table place_names (
  key text collate "C" not null,
  place_id integer not null,
  -- How likely the key is to mean this place: about a hundred times the log of its population.
  weight smallint not null,
  -- Known well enough to be picked out from among unknown words.
  prominent boolean not null
);
create index place_names_by_key on place_names (key);
create index place_names_worth_a_typo on place_names (key) where weight >= 480;
