export default `
create table diaries (
  "userId" uuid primary key references users on delete cascade,
  version integer not null default 0,
  stamp text not null default ''
) with (fillfactor = 50);

create table diary_writes (
  "userId" uuid not null references users on delete cascade,
  version integer not null,
  stamp text not null,
  "idempotencyKey" uuid,
  "isCancelled" boolean not null default false,
  primary key ("userId", version),
  unique ("userId", "idempotencyKey")
);

create table tombstones (
  "userId" uuid not null references users on delete cascade,
  id uuid not null,
  "table" text not null,
  version integer not null,
  primary key ("userId", id, "table")
);
create index on tombstones ("userId", version);

create table profiles (
  id uuid primary key references users on delete cascade,
  "displayName" text not null,
  "avatarUrl" text,
  "avatarHash" text generated always as (left(md5("avatarUrl"), 12)) stored,
  "weeklyGoal" smallint not null,
  theme text not null,
  "reminderTime" text,
  "createdAt" timestamptz not null,
  "updatedAt" timestamptz not null,
  "editTimes" jsonb,
  version integer not null
);

create table disciplines (
  id uuid primary key,
  "userId" uuid not null references users on delete cascade,
  discipline text not null,
  "currentBelt" text not null,
  "currentDegree" smallint not null,
  "baselineBelt" text not null,
  "baselineDegree" smallint not null,
  "baselineDate" date not null,
  "createdAt" timestamptz not null,
  "updatedAt" timestamptz not null,
  "editTimes" jsonb,
  version integer not null,
  unique ("userId", discipline)
);

-- A diary row has no foreign key to academy data: a cascade would change it without a new version.
create table gradings (
  id uuid primary key,
  "userId" uuid not null references users on delete cascade,
  discipline text not null,
  belt text not null,
  degree smallint not null,
  date date not null,
  "recordedBy" uuid,
  confirmed boolean not null,
  "academyId" uuid,
  "createdAt" timestamptz not null,
  "updatedAt" timestamptz not null,
  "editTimes" jsonb,
  version integer not null
);
create index on gradings ("userId", version);
create index on gradings ("recordedBy") where confirmed;

create table checkins (
  id uuid primary key,
  "userId" uuid not null references users on delete cascade,
  "academyId" uuid,
  "sessionId" uuid,
  discipline text not null,
  "durationMin" smallint not null,
  note text,
  visibility text not null,
  "occurredAt" timestamptz not null,
  "localDate" date not null,
  "techniqueIds" uuid[] not null,
  attire text,
  "updatedAt" timestamptz not null,
  "editTimes" jsonb,
  version integer not null
);
create index on checkins ("userId", version);
create index on checkins ("userId", "localDate");
`;
