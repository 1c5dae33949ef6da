-- Up Migration

create table wali_links (
  id uuid primary key default gen_random_uuid(),
  ward_profile_id uuid not null references profiles,
  wali_name text not null,
  wali_email text not null,
  language text not null,
  wali_account_id uuid references accounts on delete cascade,
  state text not null check (state in ('invited', 'active', 'revoked')),
  end_reason text check (end_reason in ('revoked', 'declined', 'stepped_down')),
  token_hash text unique,
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create unique index on wali_links (ward_profile_id, wali_email);
create index on wali_links (wali_account_id);
create index on wali_links (wali_email);

create table profile_invitations (
  profile_id uuid not null references profiles,
  kind text not null check (kind in ('consent', 'handover')),
  email text not null,
  language text not null,
  token_hash text unique,
  recipient_account_id uuid references accounts on delete cascade,
  expires_at timestamptz not null,
  primary key (profile_id, kind)
);
create index on profile_invitations (recipient_account_id);
create index on profile_invitations (email);
