export default `
create table users (
  id uuid primary key,
  email text unique,
  "passwordHash" text,
  "googleSub" text unique,
  "createdAt" timestamptz not null
);

create table sign_ins (
  id uuid primary key,
  "userId" uuid not null references users on delete cascade,
  "expiresAt" timestamptz not null
);
create index on sign_ins ("userId");
`;
