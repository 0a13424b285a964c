import { noteRoutes } from '@diario/core/api/notes';
import { techniqueRoutes } from '@diario/core/api/techniques';
import { beforeEach, expect, test } from 'vitest';
import { buildTechniqueRow } from '../support/diary-rows';
import { buildNoteInput, buildTechniqueInput } from '../support/inputs';
import { setUpServer } from '../support/server-fixture';
import { openTestDevice } from '../support/test-device';

const server = await setUpServer();
let phone;
let laptop;
let id;

beforeEach(async () => {
  const user = await server.createUser();
  phone = await openTestDevice(server, user);
  laptop = await openTestDevice(server, user);
  id = crypto.randomUUID();
  await phone.diary.saveWrite(techniqueRoutes.create, buildTechniqueInput({ id }));
});

async function synchronizeDevices() {
  for (const device of [phone, laptop, phone]) await device.synchronize();
}

test('a rename on one device and new tags on another both stand', async () => {
  await synchronizeDevices();
  await phone.diary.saveWrite(techniqueRoutes.update, { id, name: 'Americana' });
  await laptop.diary.saveWrite(techniqueRoutes.update, { id, tags: ['básico'] });

  await synchronizeDevices();

  for (const device of [phone, laptop]) {
    expect(device.listRows('techniques')).toMatchObject([{ name: 'Americana', tags: ['básico'] }]);
  }
});

test('creating, editing and deleting offline leaves no row and no error', async () => {
  await phone.diary.saveWrite(techniqueRoutes.update, { id, name: 'Americana' });
  await phone.diary.saveWrite(noteRoutes.create, buildNoteInput(id));
  await phone.diary.saveWrite(techniqueRoutes.remove, { id });

  await synchronizeDevices();

  expect(phone.getView().queue).toEqual([]);
  for (const device of [phone, laptop]) {
    expect([...device.listRows('techniques'), ...device.listRows('notes')]).toEqual([]);
  }
});

test.each([
  ['an edit', techniqueRoutes.update, () => ({ id, description: 'Dominar o punho.' })],
  ['a note', noteRoutes.create, () => buildNoteInput(id)],
])(
  '%s of a technique deleted elsewhere is refused with its text',
  async (_name, route, buildInput) => {
    await synchronizeDevices();
    const input = buildInput();
    await phone.diary.saveWrite(techniqueRoutes.remove, { id });
    await laptop.diary.saveWrite(route, input);

    await synchronizeDevices();

    expect(laptop.listRows('techniques')).toEqual([]);
    expect(laptop.getView().refusedWrites).toMatchObject([
      { refusal: { code: 'deleted' }, write: { input } },
    ]);
  },
);

test.each([
  ['a NUL character', 'Pega\0da'],
  ['half an emoji', `Pegada${'🥋'.slice(0, 1)}`],
])('a note with %s arrives without it', async (_name, text) => {
  await phone.diary.saveWrite(noteRoutes.create, buildNoteInput(id, { text }));

  await synchronizeDevices();

  expect(laptop.listRows('notes')).toMatchObject([{ text: 'Pegada' }]);
});

test('a whole row sent to the create route, as recovery does, keeps every field', async () => {
  const { ownerId, ...row } = buildTechniqueRow({
    receivedFromName: 'Rafael Lima',
    copiedFromId: crypto.randomUUID(),
    isUnread: true,
    isFavorite: true,
    followUpIds: [id],
    createdAt: '2025-05-01T12:00:00.000Z',
  });
  await phone.diary.saveWrite(techniqueRoutes.create, row);

  await synchronizeDevices();

  expect(laptop.getView().tables.techniques.get(row.id)).toMatchObject(row);
});
