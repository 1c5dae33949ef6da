-- Up Migration

create table verification_attempts (
  id uuid primary key default gen_random_uuid(),
  profile_id uuid not null references profiles,
  pose_code text not null,
  pose_expires_at timestamptz not null,
  selfie_key uuid,
  -- Null until the selfie is submitted.
  result text check (result in ('pending', 'verified', 'rejected')),
  submitted_at timestamptz,
  reviewed_at timestamptz
);
create index on verification_attempts (profile_id);
create index on verification_attempts (submitted_at) where result = 'pending';

create table reports (
  id uuid primary key default gen_random_uuid(),
  reporter_account_id uuid references accounts on delete set null,
  -- Null for a wali's report and for one from the public form.
  reporter_profile_id uuid references profiles,
  -- Null for a report from the public form until a moderator identifies the profile.
  target_profile_id uuid references profiles,
  -- Kept so that deleting the reported profile does not avoid a suspension.
  target_account_id uuid references accounts on delete set null,
  contact_email text,
  reason text not null,
  details text not null,
  evidence jsonb,
  state text not null default 'open' check (state in ('open', 'dismissed', 'actioned')),
  created_at timestamptz not null,
  closed_at timestamptz
);
create index on reports (reporter_account_id);
create index on reports (target_account_id);
create index on reports (created_at) where state = 'open';
