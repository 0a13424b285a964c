export const ALLOWED = 'allowed';

export const STAFF = ['instructor', 'owner'];
export const MEMBERS = ['author', 'buddy', 'student', ...STAFF];
export const ACCOUNTS = ['nonMember', 'pending', 'removed', 'otherOwner', ...MEMBERS];
export const EVERYONE = ['anonymous', ...ACCOUNTS];

export function assignOutcome(actorNames, outcome) {
  return Object.fromEntries(actorNames.map((name) => [name, outcome]));
}

/** The outcome by actor. Other accounts get `refusalStatus`, unless `statusOverrides` names them. */
export function allowOnly(actorNames, refusalStatus = 403, statusOverrides = {}) {
  return {
    anonymous: 401,
    ...assignOutcome(ACCOUNTS, refusalStatus),
    ...statusOverrides,
    ...assignOutcome(actorNames, ALLOWED),
  };
}

export const PUBLIC = allowOnly(EVERYONE);
export const SIGNED_IN = allowOnly(ACCOUNTS);
export const MEMBERS_ONLY = allowOnly(MEMBERS);
export const STAFF_ONLY = allowOnly(STAFF);
export const OWNER_ONLY = allowOnly(['owner']);
export const AUTHOR_OR_STAFF = allowOnly(['author', ...STAFF]);
export const AUTHOR_ONLY = allowOnly(['author'], 404);
/** For a create that repeats the id of one of the author's rows. */
export const AUTHOR_ID_ONLY = allowOnly(['author'], 409);
