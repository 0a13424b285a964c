export default `
create table posts (
  id uuid primary key,
  "academyId" uuid not null references academies on delete cascade,
  "authorId" uuid not null references users on delete cascade,
  kind text not null,
  "refId" uuid,
  "targetUserId" uuid references users on delete cascade,
  text text,
  "createdAt" timestamptz not null,
  unique ("refId", kind)
);
`;
