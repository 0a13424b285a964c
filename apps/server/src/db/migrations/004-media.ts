export default `
create table media (
  id uuid primary key,
  "userId" uuid not null references users on delete cascade,
  "techniqueId" uuid not null references techniques on delete cascade,
  kind text not null,
  "storagePath" text not null unique,
  "durationSec" integer,
  "sizeBytes" integer not null,
  "createdAt" timestamptz not null,
  "updatedAt" timestamptz not null,
  version integer not null
);
create index on media ("userId", version);
create index on media ("techniqueId");
`;
