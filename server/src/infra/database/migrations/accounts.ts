export const accounts = /* sql */ `
create table accounts (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  password_hash text,
  created_at timestamptz not null
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  account_id uuid not null references accounts on delete cascade,
  expires_at timestamptz not null
);
create index on sessions (account_id);
`;
