export const calendar = /* sql */ `
create table calendar_links (
  professional_id uuid primary key references professionals on delete cascade,
  state text not null,
  -- Encrypted. A disconnected link keeps it only until its events are removed and the grant is revoked.
  refresh_token text not null,
  calendar_id text not null,
  checked_calendar_ids text[] not null,
  last_sync_at timestamptz,
  busy_refreshed_at timestamptz,
  refresh_started_at timestamptz,
  unreadable boolean not null default false
);

create table busy_blocks (
  professional_id uuid not null references calendar_links on delete cascade,
  calendar_id text not null,
  start_at timestamptz not null,
  end_at timestamptz not null
);
create index on busy_blocks (professional_id, end_at);

-- One for each appointment that has, or should have, an event. It outlives an erased appointment until the event
-- has gone too.
create table calendar_events (
  appointment_id uuid primary key,
  professional_id uuid not null references professionals on delete cascade,
  -- Where the event may exist. It is set before the first write, since that write's reply can be lost.
  calendar_id text,
  -- Part of the event's id. It rises when Google will not take a deleted event back.
  generation integer not null default 0,
  -- Rises with each change, so that a write which was overtaken is done again.
  version integer not null default 0,
  sync_state text not null default 'pending',
  due_at timestamptz,
  leased_until timestamptz,
  attempts integer not null default 0,
  written_at timestamptz,
  meeting_url text,
  clash_noted boolean not null default false
);
create index on calendar_events (professional_id);
create index on calendar_events (due_at) where due_at is not null;
`;
