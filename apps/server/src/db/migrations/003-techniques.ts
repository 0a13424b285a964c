export default `
create table techniques (
  id uuid primary key,
  "ownerId" uuid not null references users on delete cascade,
  name text not null,
  discipline text not null,
  type text not null,
  position text,
  tags text[] not null,
  description text,
  visibility text not null,
  "academyId" uuid,
  "isFavorite" boolean not null,
  "followUpIds" uuid[] not null,
  "counterIds" uuid[] not null,
  "receivedFromName" text,
  "copiedFromId" uuid,
  "sentMediaIds" uuid[],
  "savedFromWallAt" timestamptz,
  "isUnread" boolean not null,
  "createdAt" timestamptz not null,
  "updatedAt" timestamptz not null,
  "editTimes" jsonb,
  version integer not null
);
create index on techniques ("ownerId", version);
create index on techniques ("copiedFromId", "ownerId") where "copiedFromId" is not null;

create table notes (
  id uuid primary key,
  "userId" uuid not null references users on delete cascade,
  "techniqueId" uuid not null references techniques on delete cascade,
  kind text not null,
  text text not null,
  url text,
  "createdAt" timestamptz not null,
  "updatedAt" timestamptz not null,
  "editTimes" jsonb,
  version integer not null
);
create index on notes ("userId", version);
create index on notes ("techniqueId");
`;
