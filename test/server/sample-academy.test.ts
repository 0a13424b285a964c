import { expect, test } from 'vitest';
import { addSampleAcademy } from '../../dev/sample-academy/add-sample-academy';
import { requireSuccess } from '../support/api-client';
import { setUpServer } from '../support/server-fixture';

const server = await setUpServer();
const developer = await server.createUser();
const { academyId } = await addSampleAcademy(server.services, developer.id, 14);

async function listItems(path) {
  return (await requireSuccess(developer.get(`${path}?academyId=${academyId}`))).items;
}

test('the academy has members, roster entries and join requests', async () => {
  const members = await listItems('/memberships');

  expect(members.filter((member) => member.status === 'active')).toHaveLength(60);
  expect(members.filter((member) => member.isRoster)).toHaveLength(16);
  expect(members.filter((member) => member.status === 'pending')).toHaveLength(3);
});

test('the wall has every kind of post', async () => {
  const rows = await server.db.selectFrom('posts').select('kind').distinct().execute();

  expect(rows.map((row) => row.kind).sort()).toEqual([
    'announcement',
    'checkin',
    'grading',
    'praise',
    'technique',
  ]);
});

test("every table of the developer's diary has rows", async () => {
  const { rows } = await requireSuccess(developer.get('/sync'));

  expect(rows.techniques).toHaveLength(41);
  expect(Object.keys(rows).filter((table) => rows[table].length === 0)).toEqual([]);
});

test('no sample person has a way to sign in', async () => {
  const { rows } = await server.services.pool.query(`
    select id from users where coalesce(email, "googleSub") is not null
    union select "userId" from sign_ins`);

  expect(rows).toEqual([{ id: developer.id }]);
});

test('a second run adds nothing', async () => {
  const countWrites = async () =>
    (await server.services.pool.query('select from diary_writes')).rowCount;
  const writeCount = await countWrites();

  const result = await addSampleAcademy(server.services, developer.id, 14);

  expect(result).toEqual({ academyId, isNew: false });
  expect(await countWrites()).toBe(writeCount);
});
