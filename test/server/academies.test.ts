import { describe, expect, test } from 'vitest';
import { buildAcademyInput, createAcademy } from '../support/academies';
import { addRosterEntry } from '../support/attendance';
import { buildCheckInInput, buildTechniqueInput } from '../support/inputs';
import { setUpServer } from '../support/server-fixture';
import { listAllItems } from '../support/wall';

const server = await setUpServer();

async function searchAcademies(query) {
  const user = await server.createUser();
  return (await user.get(`/academies?q=${encodeURIComponent(query)}`)).body.items;
}

describe('creating', () => {
  test('the creator becomes the owner', async () => {
    const user = await server.createUser();
    const { status, body } = await user.post('/academies', buildAcademyInput());
    expect(status).toBe(201);
    expect(body.ownerId).toBe(user.id);
    expect((await user.get('/memberships')).body.items).toMatchObject([
      { academyId: body.id, role: 'owner', status: 'active' },
    ]);
  });

  test('the invite code has 8 characters and no look-alikes', async () => {
    const academy = await createAcademy(server);
    expect(academy.inviteCode).toMatch(/^[^0O1IL2Z5S8B]{8}$/);
  });

  test('a repeated create returns the same academy', async () => {
    const academy = await createAcademy(server);
    const { body } = await academy.owner.post('/academies', buildAcademyInput({ id: academy.id }));
    expect(body.inviteCode).toBe(academy.inviteCode);
  });

  test("another user's id is a conflict", async () => {
    const academy = await createAcademy(server);
    const nonMember = await server.createUser();
    const { status } = await nonMember.post('/academies', buildAcademyInput({ id: academy.id }));
    expect(status).toBe(409);
  });

  test.each([
    ['name', '  '],
    ['city', ''],
    ['disciplines', []],
    ['timeZone', 'America/Atlantida'],
  ])('an invalid %s is refused by name', async (field, value) => {
    const user = await server.createUser();
    const { status, body } = await user.post('/academies', buildAcademyInput({ [field]: value }));
    expect(status).toBe(422);
    expect(Object.keys(body.fields)).toEqual([field]);
  });
});

describe('searching', () => {
  test('a name matches without case, accents, hyphens or spaces, and reveals no code', async () => {
    const { id, name, city, disciplines } = await createAcademy(server, { name: 'Dojô Mata-Leão' });
    for (const query of ['mata leao', 'MATALEÃO', 'leao dojo', 'dojo sao paulo']) {
      expect(await searchAcademies(query)).toEqual([{ id, name, city, disciplines }]);
    }
  });

  test.each(['', '%', '_', "' or true --"])('the query %j matches nothing', async (query) => {
    await createAcademy(server);
    expect(await searchAcademies(query)).toEqual([]);
  });

  test('each match is listed once across pages', async () => {
    const user = await server.createUser();
    const inputs = Array.from({ length: 51 }, () => buildAcademyInput({ name: 'Rede Tatame' }));
    for (const input of inputs) await user.post('/academies', input);
    const items = await listAllItems(user, '/academies?q=redetatame');
    expect(items.map(({ id }) => id).sort()).toEqual(inputs.map(({ id }) => id).sort());
  });

  test('a whole invite code matches, and part of one does not', async () => {
    const { id, inviteCode } = await createAcademy(server);
    expect(await searchAcademies(inviteCode.toLowerCase())).toMatchObject([{ id }]);
    expect(await searchAcademies(inviteCode.slice(0, 7))).toEqual([]);
  });

  test('a renamed academy is found only by its new name', async () => {
    const academy = await createAcademy(server, { name: 'Equipe Aurora' });
    await academy.owner.patch(`/academies/${academy.id}`, { name: 'Equipe Boreal' });
    expect(await searchAcademies('boreal')).toMatchObject([{ id: academy.id }]);
    expect(await searchAcademies('aurora')).toEqual([]);
  });
});

test('renewing the invite code invalidates the old one', async () => {
  const { id, owner, inviteCode } = await createAcademy(server);
  const { body } = await owner.post(`/academies/${id}/invite-code`);
  expect((await owner.get(`/invites/${inviteCode}`)).status).toBe(404);
  expect((await owner.get(`/invites/${body.inviteCode}`)).body.id).toBe(id);
});

test.each([
  ['PATCH', ''],
  ['POST', '/invite-code'],
  ['POST', '/transfer'],
  ['DELETE', ''],
])('an instructor is refused %s /academies/:id%s', async (method, suffix) => {
  const academy = await createAcademy(server);
  const instructor = await academy.addMember('Rafael Lima', 'instructor');
  const body = method === 'DELETE' ? undefined : { name: 'Outra', userId: instructor.id };
  const { status } = await instructor.request(method, `/academies/${academy.id}${suffix}`, body);
  expect(status).toBe(403);
});

describe('transferring', () => {
  test('the recipient becomes the owner and the caller an instructor', async () => {
    const academy = await createAcademy(server);
    const student = await academy.addMember();
    await academy.owner.post(`/academies/${academy.id}/transfer`, { userId: student.id });
    expect((await academy.owner.get('/memberships')).body.items[0].role).toBe('instructor');
    expect((await student.patch(`/academies/${academy.id}`, {})).body.ownerId).toBe(student.id);
  });

  test.each(['pending', 'removed'])('a %s member cannot be the recipient', async (state) => {
    const academy = await createAcademy(server);
    const { id: userId } = await academy.addMember('Ana Costa', state);
    const { status } = await academy.owner.post(`/academies/${academy.id}/transfer`, { userId });
    expect(status).toBe(422);
  });
});

describe('closing', () => {
  test("members' shared rows reach their devices as private", async () => {
    const academy = await createAcademy(server);
    const student = await academy.addMember();
    const sharing = { academyId: academy.id, visibility: 'academy' };
    await student.post('/checkins', buildCheckInInput(sharing));
    await student.post('/techniques', buildTechniqueInput(sharing));
    const { cursor } = (await student.get('/sync')).body;

    await academy.owner.delete(`/academies/${academy.id}`);

    const { rows } = (await student.get(`/sync?cursor=${cursor}`)).body;
    expect(rows.checkins).toMatchObject([{ visibility: 'private' }]);
    expect(rows.techniques).toMatchObject([{ visibility: 'private', academyId: null }]);
    expect((await student.get('/memberships')).body.items).toEqual([]);
  });

  test('roster entries are deleted, archived ones included', async () => {
    const academy = await createAcademy(server);
    const entries = [await addRosterEntry(academy, 'Davi'), await addRosterEntry(academy, 'Lia')];
    await academy.owner.patch(`/memberships/${entries[1].id}`, { status: 'removed' });
    const userIds = entries.map((entry) => entry.id);
    const users = server.db.selectFrom('users').select('id').where('id', 'in', userIds);
    expect(await users.execute()).toHaveLength(2);
    await academy.owner.delete(`/academies/${academy.id}`);
    expect(await users.execute()).toEqual([]);
  });

  test('closing twice succeeds', async () => {
    const { id, owner } = await createAcademy(server);
    await owner.delete(`/academies/${id}`);
    expect((await owner.delete(`/academies/${id}`)).status).toBe(200);
  });

  test('check-ins sent during the closure are kept, and private', async () => {
    const academy = await createAcademy(server);
    const students = await Promise.all(
      ['Ana', 'Bruno', 'Carla'].map((name) => academy.addMember(name)),
    );
    const sharing = { academyId: academy.id, visibility: 'academy' };
    await Promise.all([
      academy.owner.delete(`/academies/${academy.id}`),
      ...students.map((student) => student.post('/checkins', buildCheckInInput(sharing))),
    ]);
    for (const student of students) {
      const { rows } = (await student.get('/sync')).body;
      expect(rows.checkins).toMatchObject([{ visibility: 'private' }]);
    }
  });
});
