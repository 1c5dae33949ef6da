-- Up Migration

-- A deleted profile stays as a row of nulls, which its chats and reports still reference.
create table profiles (
  id uuid primary key default gen_random_uuid(),
  owner_account_id uuid references accounts,
  -- The owner at deletion, so that a later report of its chats still reaches an account.
  former_account_id uuid references accounts on delete set null,
  created_for text,
  gender text,
  first_name text,
  birth_date date,
  city jsonb,
  lat double precision,
  lng double precision,
  location_source text check (location_source in ('device', 'city')),
  ethnicity text,
  languages text[],
  faith_level text,
  prayer text,
  hijab text,
  beard text,
  marital_history text,
  has_children boolean,
  wants_children text,
  marriage_timeline text,
  relocate boolean,
  bio text,
  profession text,
  height_cm smallint,
  education text,
  sect text,
  faith_background text,
  photo_keys uuid[],
  photos_blurred boolean,
  verification text not null default 'none'
    check (verification in ('none', 'pending', 'verified', 'rejected')),
  reject_reason text,
  is_confirmed boolean not null default false,
  is_handed_over boolean not null default false,
  is_paused boolean not null default false,
  is_taken_down boolean not null default false,
  is_suspended boolean not null default false,
  departure_reason text,
  status text not null generated always as (
    case
      when owner_account_id is null then 'deleted'
      when is_suspended then 'suspended'
      when is_paused or is_taken_down then 'hidden'
      else 'active'
    end
  ) stored,
  created_at timestamptz not null,
  check (
    owner_account_id is null
    or num_nulls(created_for, gender, first_name, birth_date, city, lat, lng, photo_keys,
      photos_blurred) = 0
  )
);
create index on profiles (owner_account_id);
create index on profiles (former_account_id) where former_account_id is not null;

-- Apart from `profiles` so that these frequent writes touch none of the search indexes.
create table profile_activity (
  profile_id uuid primary key references profiles,
  last_active_at timestamptz not null,
  explore_seen_at jsonb not null default '{}'
);

create table filters (
  profile_id uuid primary key references profiles,
  criteria jsonb not null
);

create table likes (
  from_profile_id uuid not null references profiles,
  to_profile_id uuid not null references profiles,
  created_at timestamptz not null,
  primary key (from_profile_id, to_profile_id)
);
create index on likes (to_profile_id, created_at, from_profile_id);
create index on likes (from_profile_id, created_at, to_profile_id);

create table visits (
  from_profile_id uuid not null references profiles,
  to_profile_id uuid not null references profiles,
  visited_at timestamptz not null,
  primary key (from_profile_id, to_profile_id)
);
create index on visits (to_profile_id, visited_at, from_profile_id);

-- A block binds both accounts. The profile ids let it follow a profile through a handover.
create table blocks (
  id uuid primary key default gen_random_uuid(),
  blocker_account_id uuid not null references accounts on delete cascade,
  blocked_account_id uuid not null references accounts on delete cascade,
  blocker_profile_id uuid not null references profiles,
  blocked_profile_id uuid not null references profiles,
  created_at timestamptz not null,
  unique (blocker_account_id, blocked_account_id, blocked_profile_id)
);
create index on blocks (blocked_account_id, blocker_account_id);
