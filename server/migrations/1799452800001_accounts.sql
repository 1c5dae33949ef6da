-- Up Migration

create table accounts (
  id uuid primary key default gen_random_uuid(),
  email text not null,
  email_verified boolean not null default false,
  password_hash text not null,
  role text not null check (role in ('member', 'wali')),
  language text not null,
  units text not null,
  email_notices boolean not null default true,
  consent_version text not null,
  consented_at timestamptz not null,
  premium_until timestamptz,
  suspension_reason text,
  created_at timestamptz not null
);

-- Pending sign-ups can share an address, so that none of them locks out its real owner.
create unique index accounts_verified_email on accounts (email) where email_verified;
create index accounts_pending_email on accounts (email, created_at) where not email_verified;

create table sessions (
  id uuid primary key default gen_random_uuid(),
  token_hash text not null unique,
  account_id uuid not null references accounts on delete cascade,
  device_id text,
  device_model text,
  app_version text,
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index on sessions (account_id);

create table email_tokens (
  account_id uuid not null references accounts on delete cascade,
  purpose text not null,
  token_hash text not null unique,
  code_hash text,
  attempt_count integer not null default 0,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  primary key (account_id, purpose)
);

-- Keyed hashes of the addresses of accounts that were deleted while suspended.
create table barred_emails (email_hash text primary key);

create table rate_limits (
  key_hash text primary key,
  hit_times timestamptz[] not null,
  expires_at timestamptz not null
);

-- Apart from `accounts` because it is rewritten every minute for each connected account.
create table account_activity (
  account_id uuid primary key references accounts on delete cascade,
  connected_at timestamptz not null default '-infinity',
  notice_sent_at timestamptz not null default '-infinity',
  wali_digest_sent_at timestamptz not null default '-infinity'
);
