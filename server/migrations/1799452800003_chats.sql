-- Up Migration

create table interests (
  id uuid primary key default gen_random_uuid(),
  from_profile_id uuid not null references profiles,
  to_profile_id uuid not null references profiles,
  -- The daily limit and the wait after a refusal outlive the sending profile.
  from_account_id uuid references accounts on delete set null,
  message text not null,
  state text not null check (state in ('pending', 'accepted', 'declined', 'withdrawn', 'expired')),
  created_at timestamptz not null,
  expires_at timestamptz not null,
  resolved_at timestamptz
);
create unique index on interests (from_profile_id, to_profile_id)
  where state in ('pending', 'accepted');
create index on interests (from_profile_id, created_at, id);
create index on interests (to_profile_id, created_at, id);
create index on interests (from_account_id, to_profile_id);
create index on interests (coalesce(resolved_at, created_at));
create index on interests (expires_at) where state = 'pending';

create table chats (
  id uuid primary key default gen_random_uuid(),
  woman_profile_id uuid not null references profiles,
  man_profile_id uuid not null references profiles,
  state text not null default 'active' check (state in ('active', 'ended')),
  ended_by text check (ended_by in ('member', 'wali')),
  -- The member's profile id or the wali's account id.
  ended_by_reader_id uuid,
  closing_note text,
  is_revealed boolean not null default false,
  last_sequence integer not null default 0,
  last_sent_at timestamptz not null,
  created_at timestamptz not null,
  unique (woman_profile_id, man_profile_id),
  check (state = 'active' or not is_revealed)
) with (fillfactor = 70);
create index on chats (man_profile_id);

create table messages (
  id uuid not null,
  chat_id uuid not null references chats on delete cascade,
  -- Counts from 1 within a chat, so that a client can detect a gap.
  sequence integer not null,
  sender_profile_id uuid,
  client_id uuid,
  type text not null check (type in ('text', 'photo', 'voice', 'notice')),
  text text,
  notice text,
  media_key uuid,
  preview_uri text,
  duration_sec smallint,
  waveform smallint[],
  sent_at timestamptz not null,
  primary key (chat_id, sent_at),
  unique (chat_id, sender_profile_id, client_id)
);
create index on messages using brin (sent_at);

create table chat_reads (
  -- The member's profile id or the wali's account id.
  reader_id uuid not null,
  chat_id uuid not null references chats on delete cascade,
  read_at timestamptz not null,
  primary key (chat_id, reader_id)
);
create index on chat_reads (reader_id);
