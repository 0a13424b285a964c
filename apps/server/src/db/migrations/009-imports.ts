export default `
create table imports (
  id uuid primary key,
  "userId" uuid not null references users on delete cascade,
  "fileName" text,
  replacements jsonb not null,
  "createdAt" timestamptz not null
);
create index on imports ("userId");

create table imported_rows (
  "importId" uuid not null references imports on delete cascade,
  "table" text not null,
  "rowIds" uuid[] not null,
  "sourceIds" uuid[] not null,
  primary key ("importId", "table")
);
`;
