-- Up Migration

-- Both extensions are trusted, so the database's owner can create them without being a superuser.
create extension if not exists cube;
create extension if not exists btree_gist;

-- The chord between two such vectors sorts as the haversine distance does, and needs no special
-- case at the poles or the 180th meridian.
create function to_unit_vector(lat double precision, lng double precision) returns cube
  language sql immutable strict parallel safe
  return cube(array[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)]);

alter table profiles
  add unit_vector cube generated always as (to_unit_vector(lat, lng)) stored,
  -- Counts down, so that the newest of the profiles at one distance comes first.
  add recency_rank integer generated always as identity
    (increment by -1 minvalue 1 maxvalue 2147483647),
  -- One lexeme for each answer that a filter can select. filterConditions.js queries them.
  add traits tsvector generated always as (array_to_tsvector(array_remove(
    languages || array[
      'ethnicity:' || ethnicity,
      'faith:' || faith_level,
      'prayer:' || prayer,
      'sect:' || sect,
      'marital:' || marital_history,
      'children:' || wants_children,
      'timeline:' || marriage_timeline,
      'for:' || created_for,
      case when relocate then 'relocate' end,
      case when verification = 'verified' then 'verified' end
    ], null))) stored;

-- A scan returns rows by distance and then rank, and skips every subtree whose birth dates or traits
-- rule out a match. GiST groups the rows at one point by the second column, so that is the one most
-- often filtered. The predicates must stay as buildListedCondition writes them.
create index profiles_discover_women on profiles
  using gist (unit_vector, birth_date, traits, recency_rank)
  where status = 'active' and gender <> 'male';
create index profiles_discover_men on profiles
  using gist (unit_vector, birth_date, traits, recency_rank)
  where status = 'active' and gender <> 'female';

-- Shows quickly that a combination of common traits matches nobody, which no subtree above can.
create index profiles_discover_traits on profiles using gin (traits)
  with (fastupdate = off) where status = 'active';
