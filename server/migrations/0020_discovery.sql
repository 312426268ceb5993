create extension if not exists unaccent;

-- Kilometres from the Earth's centre. Straight lines between such points are in the same order as
-- distances over the ground, and an index can give that order.
create function earth_point(lat double precision, lng double precision) returns cube
  immutable parallel safe
  return cube(array[
    6371.0088 * cos(radians(lat)) * cos(radians(lng)),
    6371.0088 * cos(radians(lat)) * sin(radians(lng)),
    6371.0088 * sin(radians(lat))
  ]);

-- The straight line that spans a distance over the ground.
create function chord_of(ground_km double precision) returns double precision
  immutable parallel safe
  return 2 * 6371.0088 * sin(ground_km / (2 * 6371.0088));

create function fold_text(typed text) returns text
  stable parallel safe
  return lower(unaccent(normalize(typed, nfkd)));

-- Two words that are one slip of the finger apart have one of these in common.
create function less_one_letter(word text) returns text[]
  immutable parallel safe
  return array(select overlay(word placing '' from at for 1) from generate_series(1, length(word) + 1) at);

create function words_in(written text) returns tsvector
  stable parallel safe
  return (
    select array_to_tsvector(array_remove(regexp_split_to_array(
      -- N'Diaye is found as "ndiaye" and as "diaye".
      folded || ' ' || translate(folded, '''', ''),
      -- Letters are given by range, since [:alpha:] depends on the database's locale.
      '[^a-z0-9\u00c0-\u1fff\u3040-\ud7a3]+'
    ), ''))
    from (select fold_text(written) offset 0) once (folded)
  );

-- The rest of a bio would mislead: "no locs" is not an offer of locs.
create function hair_types_in(bio text) returns text
  stable parallel safe
  return (
    select 'natural ' || string_agg(found[1], ' ')
    from regexp_matches(
      fold_text(bio), '\m([34][abc]|crepus?|frises?|boucles|coily|kinky|curly|natural|naturels)\M', 'g'
    ) found
  );

-- What Discover filters and orders by, for each listed provider. It holds her public point only.
create view listing_sources as
  select
    listed.user_id as provider_id,
    listed.lat,
    listed.lng,
    -- Lower is better. Everyone starts as if with five reviews of four stars, so that one perfect
    -- visit does not top the list.
    -(coalesce(star_sum, 0) + 5 * 4)::double precision / (coalesce(review_count, 0) + 5) as rank,
    listed.mode,
    chord_of(listed.travel_radius_km) as reach,
    offered.skills || 'any'::text as skills,
    words_in(concat_ws(
      ' ', listed.display_name, menu.names, hair_types_in(listed.bio),
      array_to_string(array_remove(offered.skills, 'other'), ' ')
    )) as words
  from listed_providers listed
  left join ratings on ratings.provider_id = listed.user_id
  cross join lateral (
    select array_agg(skill) as skills, string_agg(name, ' ') as names
    from services where provider_id = listed.user_id and active
  ) menu
  cross join lateral (
    select array(select distinct unnest(listed.skills || menu.skills) order by 1) as skills
  ) offered;

-- The tables of this file are derived, and kept current by the triggers at its end.
create table listings (
  provider_id uuid primary key,
  lat double precision not null,
  lng double precision not null,
  rank double precision not null,
  mode text not null check (mode in ('salon', 'mobile', 'both')),
  -- Her travel radius, as a chord.
  reach double precision not null,
  -- Those that she declares, those of her services, and "any".
  skills text[] not null,
  words tsvector not null
);
create index listings_by_word on listings using gin (words) with (fastupdate = off);

-- Each point once for each skill on offer there: thousands of providers may share their town's.
create table listing_points (
  skill text collate "C" not null,
  lat double precision not null,
  lng double precision not null,
  point cube not null generated always as (earth_point(lat, lng)) stored,
  primary key (lat, lng, skill)
);
create index listing_points_nearest on listing_points using gist (skill, point) where skill <> 'any';
create index listing_points_nearest_any on listing_points using gist (point) where skill = 'any';

create table listing_words (
  word text collate "C" primary key,
  -- How many listings have it.
  uses integer not null
);
create index listing_words_by_slip on listing_words using gin (less_one_letter(word))
  with (fastupdate = off);

-- Each active service, with the words that lead to it: its own, her name and her hair types.
create view offer_sources as
  select provider_id, skill, price_cents, duration_min,
    hers.words || words_in(concat_ws(' ', name, nullif(skill, 'other'))) as words
  from (
    select user_id, words_in(concat_ws(' ', display_name, hair_types_in(bio))) as words
    from listed_providers
  ) hers
  join services on provider_id = user_id and active;

create table listing_offers (
  provider_id uuid not null,
  skill text collate "C" not null,
  price_cents integer not null,
  duration_min integer not null,
  words tsvector not null
);
create index listing_offers_by_provider on listing_offers (provider_id);

create function card_photo(photo_id uuid) returns json
  stable parallel safe
  return (
    select json_build_array(id, width, height, thumbhash)
    from photos where id = photo_id and not hidden and audience <> 'nobody'
  );

-- All that a card shows but for what changes with the searcher and the time: a row for each skill.
create view card_sources as
  select listings.provider_id, chosen.skill, listings.lat, listings.lng, rank, listings.mode, reach, words,
    currency, menu.*, json_build_array(
      handle, display_name, listed.skills, town, timezone, coalesce(review_count, 0), coalesce(star_sum, 0),
      card_photo(listed.photo_id),
      card_photo((
        select photo_id from portfolio_items item join photos on photos.id = photo_id
        where item.provider_id = listings.provider_id and not hidden and audience <> 'nobody'
        order by item.skill = chosen.skill desc, position limit 1
      ))
    )::text as face, routine
  from listings
  join listed_providers listed on listed.user_id = listings.provider_id
  join routines on routines.provider_id = listings.provider_id
  left join ratings on ratings.provider_id = listings.provider_id
  cross join unnest(listings.skills) chosen (skill)
  cross join lateral (
    select min(price_cents) as lowest_price_cents, min(duration_min) as shortest_min
    from services
    where provider_id = listings.provider_id and active and chosen.skill in (skill, 'any')
  ) menu;

-- A card repeats its listing, so that a search walks one index and joins nothing.
create table listing_cards (
  provider_id uuid not null,
  skill text collate "C" not null,
  lat double precision not null,
  lng double precision not null,
  rank double precision not null,
  mode text not null,
  reach double precision not null,
  words tsvector not null,
  currency text not null,
  lowest_price_cents integer,
  shortest_min integer,
  face text not null,
  routine text not null,
  primary key (provider_id, skill)
);
-- Each holds all that a pin needs.
create index listing_cards_by_point on listing_cards (lat, lng, skill, rank, provider_id)
  include (mode, reach, currency, lowest_price_cents);
create index listing_cards_by_rank on listing_cards (skill, rank, provider_id)
  include (lat, lng, mode, currency, lowest_price_cents);

-- For after a bulk load, made with the triggers off.
create function rebuild_listings() returns void language sql as $$
  delete from listings;
  delete from listing_points;
  delete from listing_words;
  delete from listing_cards;
  delete from listing_offers;
  insert into listings select * from listing_sources order by lat, lng, rank, provider_id;
  insert into listing_cards select * from card_sources order by skill, lat, lng, rank, provider_id;
  insert into listing_offers select * from offer_sources order by provider_id;
  insert into listing_points (skill, lat, lng)
    select distinct unnest(skills), lat, lng from listings order by 1, 2, 3;
  insert into listing_words
    select word, count(*) from listings, unnest(tsvector_to_array(words)) word group by word;
$$;
select rebuild_listings();

-- Its argument names the column that holds the provider's id.
create function refresh_listing() returns trigger language plpgsql as $$
declare
  provider uuid := to_jsonb(coalesce(new, old)) ->> tg_argv[0];
  was listings;
  fresh listings;
  old_words text[];
  new_words text[];
begin
  -- All of a transaction's changes are made by now, so once is enough.
  if current_setting('tresse.refreshed', true) = provider::text then return null; end if;
  perform set_config('tresse.refreshed', provider::text, true);

  -- One refresh at a time, so that each sees what the last one committed. The triggers wait for the
  -- commit, which makes this the last lock that a transaction takes: it cannot deadlock.
  perform pg_advisory_xact_lock('listings'::regclass::oid::bigint);

  select * into was from listings where provider_id = provider;
  select * into fresh from listing_sources where provider_id = provider;

  delete from listings where provider_id = provider;
  delete from listing_cards where provider_id = provider;
  delete from listing_offers where provider_id = provider;
  if fresh.provider_id is not null then
    insert into listings values (fresh.*);
    insert into listing_cards select * from card_sources where provider_id = provider;
    insert into listing_offers select * from offer_sources where provider_id = provider;
    insert into listing_points (skill, lat, lng)
      select unnest(fresh.skills), fresh.lat, fresh.lng on conflict do nothing;
  end if;
  delete from listing_points where (lat, lng) = (was.lat, was.lng) and not exists (
    select from listing_cards card where (lat, lng) = (was.lat, was.lng) and card.skill = listing_points.skill
  );

  old_words := tsvector_to_array(coalesce(was.words, ''));
  new_words := tsvector_to_array(coalesce(fresh.words, ''));
  insert into listing_words select word, 1 from unnest(new_words) word where word <> all(old_words)
    on conflict (word) do update set uses = listing_words.uses + 1;
  update listing_words set uses = uses - 1 where word = any(old_words) and word <> all(new_words);
  delete from listing_words where word = any(old_words) and uses = 0;
  return null;
end
$$;

create constraint trigger providers_refresh_listing after insert or update or delete on providers
  initially deferred for each row execute function refresh_listing('user_id');
create constraint trigger services_refresh_listing
  after insert or delete or update of name, skill, price_cents, duration_min, active on services
  initially deferred for each row execute function refresh_listing('provider_id');
create constraint trigger hours_refresh_listing after insert or update or delete on weekly_hours
  initially deferred for each row execute function refresh_listing('provider_id');
create constraint trigger ratings_refresh_listing after insert or update or delete on ratings
  initially deferred for each row execute function refresh_listing('provider_id');
create constraint trigger portfolio_refresh_listing after insert or update or delete on portfolio_items
  initially deferred for each row execute function refresh_listing('provider_id');
create constraint trigger photos_refresh_listing after update of hidden, audience on photos
  initially deferred for each row when (old.audience in ('listing', 'public'))
  execute function refresh_listing('owner_id');
create constraint trigger users_refresh_listing
  after update of display_name, photo_id, suspended_at, deleted_at on users
  initially deferred for each row when (old.role = 'provider') execute function refresh_listing('id');
