export default `
create table sessions (
  id uuid primary key,
  "academyId" uuid not null references academies on delete cascade,
  weekday smallint not null,
  date date,
  "startTime" text not null,
  "durationMin" smallint not null,
  discipline text not null,
  level text,
  "cancelledDates" text[] not null default '{}',
  "deletedAt" timestamptz
);
create index on sessions ("academyId");
`;
