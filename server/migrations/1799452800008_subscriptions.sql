-- Up Migration

-- A row outlives its account, so that a refunded receipt stays refunded for the next account.
create table subscriptions (
  store text not null,
  -- Apple's original transaction id, or Google's purchase token.
  purchase_id text not null,
  account_id uuid references accounts on delete set null,
  product_id text,
  expires_at timestamptz,
  grace_until timestamptz,
  -- False after a refund or a replacement, and while a payment is pending or on hold.
  is_entitled boolean not null,
  -- A final row is never updated or checked again.
  is_final boolean not null default false,
  -- These two order the store's statements about one purchase.
  purchased_at timestamptz not null,
  signed_at timestamptz not null,
  entitled_until timestamptz generated always as (
    case when is_entitled then greatest(expires_at, grace_until) end
  ) stored,
  primary key (store, purchase_id)
);
create index on subscriptions (account_id);

create table apple_notifications (
  id text primary key,
  received_at timestamptz not null
);

create index on accounts (premium_until) where premium_until is not null;
