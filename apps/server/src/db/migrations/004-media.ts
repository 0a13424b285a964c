export default `
create table media (
  id uuid primary key,
  "userId" uuid not null references users on delete cascade,
  "techniqueId" uuid not null references techniques on delete cascade,
  kind text not null,
  "storagePath" text not null unique,
  "thumbnailPath" text unique,
  "durationSec" integer,
  "sizeBytes" integer not null,
  "isFileMissing" boolean,
  "isCopy" boolean,
  "createdAt" timestamptz not null,
  "updatedAt" timestamptz not null,
  "editTimes" jsonb,
  version integer not null
);
create index on media ("userId", version);
create index on media ("techniqueId");

create table pending_media_copies (
  "sourceMediaId" uuid not null references media on delete cascade,
  "techniqueId" uuid not null references techniques on delete cascade,
  primary key ("sourceMediaId", "techniqueId")
);
create index on pending_media_copies ("techniqueId");

-- Filled in the transaction that deletes the row, cascades included, so a crash loses no deletion.
create table pending_file_deletions (path text primary key);

create function queue_file_deletions() returns trigger language plpgsql as $$
begin
  insert into pending_file_deletions
  select path from deleted_media, unnest(array["storagePath", "thumbnailPath"]) as path
  where path is not null
  on conflict do nothing;
  return null;
end $$;

create trigger queue_file_deletions after delete on media
  referencing old table as deleted_media
  for each statement execute function queue_file_deletions();
`;
