-- Up Migration

create table media (
  key uuid primary key,
  purpose text not null
    check (purpose in ('profile_photo', 'chat_photo', 'voice', 'selfie', 'evidence')),
  owner_account_id uuid references accounts,
  -- An upload is unattached while both `profile_id` and `report_id` are null.
  profile_id uuid references profiles,
  chat_id uuid references chats,
  report_id uuid references reports,
  content_type text not null,
  -- A data URI with no recoverable detail: the Explore teaser, or a chat photo's cover.
  preview_uri text,
  duration_sec smallint,
  created_at timestamptz not null
);
create index on media (owner_account_id);
create index on media (profile_id);
create index on media (chat_id) where chat_id is not null;
create index on media (report_id) where report_id is not null;

create table media_renditions (
  key uuid not null,
  rendition text not null,
  bytes bytea not null,
  primary key (key, rendition)
);

-- JPEG and AAC are already compressed.
alter table media_renditions alter bytes set storage external;
