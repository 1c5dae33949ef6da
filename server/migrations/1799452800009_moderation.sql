-- Up Migration

create table moderators (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  -- Null once the moderator is removed. The row stays because the log refers to it.
  password_hash text,
  created_at timestamptz not null
);

create table moderator_sessions (
  token_hash text primary key,
  moderator_id uuid not null references moderators,
  expires_at timestamptz not null
);

-- Holds only ids and codes, so that deleting an account never needs to change it.
create table moderation_log (
  id bigint primary key generated always as identity,
  moderator_id uuid not null references moderators,
  action text not null,
  subject_id uuid,
  report_id uuid,
  code text check (code ~ '^[a-z_]+$'),
  created_at timestamptz not null
);
create index on moderation_log (subject_id);
create index on moderation_log (report_id);

create function reject_log_change() returns trigger language plpgsql as $$
begin
  raise exception 'moderation_log is append-only';
end $$;

create trigger append_only before update or delete or truncate on moderation_log
  for each statement execute function reject_log_change();

create index on accounts (id) where suspension_reason is not null;
