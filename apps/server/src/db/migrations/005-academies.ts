export default `
create table academies (
  id uuid primary key,
  name text not null,
  city text not null,
  "searchText" text not null default '',
  disciplines text[] not null,
  "timeZone" text not null,
  "inviteCode" text not null unique,
  "ownerId" uuid references users on delete set null,
  "createdAt" timestamptz not null
);
create index on academies ("ownerId");

create table memberships (
  id uuid primary key,
  "academyId" uuid not null references academies on delete cascade,
  "userId" uuid not null references users on delete cascade,
  role text not null,
  status text not null,
  "joinedAt" timestamptz not null,
  "isRoster" boolean not null default false,
  check (role = 'student' or not "isRoster"),
  unique ("academyId", "userId")
);
create index on memberships ("userId");
`;
