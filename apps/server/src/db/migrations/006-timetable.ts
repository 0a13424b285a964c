export default `
create table sessions (
  id uuid primary key,
  "academyId" uuid not null references academies on delete cascade,
  weekday smallint not null,
  "startTime" text not null,
  "durationMin" smallint not null,
  discipline text not null,
  level text,
  "deletedAt" timestamptz
);
create index on sessions ("academyId");
`;
