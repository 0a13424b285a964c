export default `
-- "discipline" is the class's at roll call, so that editing the class rewrites no history.
create table marks (
  id uuid primary key,
  "academyId" uuid not null references academies on delete cascade,
  "sessionId" uuid not null references sessions on delete cascade,
  "localDate" date not null,
  "userId" uuid not null references users on delete cascade,
  discipline text not null,
  unique ("sessionId", "localDate", "userId")
);
create index on marks ("userId", "academyId", "localDate", "sessionId");
create index on marks ("userId", "academyId", discipline, "localDate") include ("sessionId");
create index on marks ("academyId", "localDate") include ("userId", "sessionId");

create index on checkins ("userId", "academyId", "localDate", "sessionId")
  include (visibility) where "academyId" is not null;
create index on checkins ("userId", "academyId", discipline, "localDate")
  include ("sessionId") where "academyId" is not null;
create index on checkins ("academyId", "localDate")
  include ("userId", "sessionId") where "academyId" is not null;

-- Lets staff delete a student's grading twice, when only its id is known.
create index on tombstones (id) where "table" = 'gradings';

create table starting_ranks (
  "userId" uuid not null references users on delete cascade,
  "academyId" uuid not null references academies on delete cascade,
  discipline text not null,
  belt text not null,
  degree smallint not null,
  "gradingId" uuid,
  "classCount" smallint not null,
  primary key ("userId", "academyId", discipline)
);
create index on starting_ranks ("academyId");

-- Redirects the writes that devices queued for a roster entry before it was merged.
create table roster_merges (
  "entryId" uuid primary key,
  "academyId" uuid not null references academies on delete cascade,
  "userId" uuid not null references users on delete cascade
);
create index on roster_merges ("userId");
create index on roster_merges ("academyId");

create table belt_requirements (
  "academyId" uuid not null references academies on delete cascade,
  discipline text not null,
  belt text not null,
  "classCount" smallint,
  "monthCount" smallint,
  primary key ("academyId", discipline, belt)
);
`;
