import { requireSuccess } from './api-client';

export function buildAcademyInput(overrides = {}) {
  return {
    id: crypto.randomUUID(),
    name: 'Academia Exemplo',
    city: 'São Paulo',
    disciplines: ['Jiu-Jitsu', 'Muay Thai'],
    timeZone: 'America/Sao_Paulo',
    ...overrides,
  };
}

/** A Thursday class at 19:30, which is half an hour after `NOW`. */
export function buildSessionInput(academyId, overrides = {}) {
  return {
    id: crypto.randomUUID(),
    academyId,
    weekday: 4,
    startTime: '19:30',
    durationMin: 90,
    discipline: 'Jiu-Jitsu',
    level: 'Fundamentos',
    ...overrides,
  };
}

/**
 * Creates an academy through the API. `owner` and the results of `addUser` and `addMember` are users
 * as `server.createUser` returns them, plus their `membershipId`.
 */
export async function createAcademy(server, { owner = undefined, ...overrides } = {}) {
  const founder = owner ?? (await server.createUser('Helena Prado'));
  const academy = await requireSuccess(founder.post('/academies', buildAcademyInput(overrides)));
  const { items } = await requireSuccess(founder.get('/memberships'));
  const ownMembership = items.find((membership) => membership.academyId === academy.id);

  /** `state` is a role, 'pending' or 'removed'. */
  async function addUser(user, state = 'student') {
    const request = { id: crypto.randomUUID(), academyId: academy.id };
    const { id } = await requireSuccess(user.post('/memberships', request));
    const updateMembership = (changes) =>
      requireSuccess(founder.patch(`/memberships/${id}`, changes));
    if (state === 'removed') {
      await updateMembership({ status: 'active' });
      await updateMembership({ status: 'removed' });
    } else if (state !== 'pending') {
      await updateMembership({ status: 'active', role: state });
    }
    return { ...user, membershipId: id };
  }

  return {
    ...academy,
    owner: { ...founder, membershipId: ownMembership.id },
    addUser,
    addMember: async (displayName?, state?) => addUser(await server.createUser(displayName), state),
    addSession: (fields?) =>
      requireSuccess(founder.post('/sessions', buildSessionInput(academy.id, fields))),
  };
}
