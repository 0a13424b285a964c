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
create index on sign_ins ("expiresAt");

create table email_codes (
  "emailHash" text primary key,
  "codeHash" text not null,
  "attemptCount" smallint not null,
  "expiresAt" timestamptz not null
);

-- rate-limiter-flexible requires these columns, in this order.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
`;
