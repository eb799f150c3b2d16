export const calendar = /* sql */ `
create table calendar_links (
  professional_id uuid primary key references professionals on delete cascade,
  state text not null,
  busy_refreshed_at timestamptz
);

create table busy_blocks (
  professional_id uuid not null references calendar_links on delete cascade,
  start_at timestamptz not null,
  end_at timestamptz not null
);
create index on busy_blocks (professional_id, end_at);
`;
