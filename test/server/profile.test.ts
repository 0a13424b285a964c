import sharp from 'sharp';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { pullRows } from '../support/api-client';
import { buildDisciplineInput } from '../support/inputs';
import { setUpServer } from '../support/server-fixture';

const server = await setUpServer();
let user;

beforeEach(async () => {
  user = await server.createUser('Ana Costa');
});

test('an edit keeps the fields that it does not name', async () => {
  const { body } = await user.patch('/profile', { theme: 'dark' });
  expect(body).toMatchObject({ displayName: 'Ana Costa', weeklyGoal: 3, theme: 'dark' });
});

test('an edit cannot blank the name', async () => {
  const { body } = await user.patch('/profile', { displayName: ' ' });
  expect(body.fields).toEqual({ displayName: 'Digite seu nome.' });
});

test('the photo is stored small and without metadata', async () => {
  const photo = await sharp({
    create: { width: 800, height: 600, channels: 3, background: 'navy' },
  })
    .withExif({ IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '23/1 33/1 0/1' } })
    .jpeg()
    .toBuffer();
  const { body } = await user.patch('/profile', {
    avatarUrl: `data:image/jpeg;base64,${photo.toString('base64')}`,
  });
  const { width, height, exif } = await sharp(
    Buffer.from(body.avatarUrl.split(',')[1], 'base64'),
  ).metadata();
  expect({ width, height, exif }).toEqual({ width: 192, height: 192, exif: undefined });
});

test('an unreadable photo is refused', async () => {
  const response = await user.patch('/profile', { avatarUrl: 'data:image/png;base64,AAAA' });
  expect(response).toMatchObject({ status: 422, body: { code: 'invalid_photo' } });
});

test('a photo is checked without waiting for the lock of the diary', async () => {
  const client = await server.services.pool.connect();
  onTestFinished(() => client.release(true));
  await client.query('begin');
  await client.query('select from diaries where "userId" = $1 for update', [user.id]);

  const response = await user.patch('/profile', { avatarUrl: 'data:image/png;base64,AAAA' });

  expect(response.body.code).toBe('invalid_photo');
});

test('two spellings of a discipline leave one row', async () => {
  await user.post('/disciplines', buildDisciplineInput({ discipline: 'Kung Fu' }));
  await user.post('/disciplines', buildDisciplineInput({ discipline: 'kung-fú' }));
  expect((await pullRows(user)).disciplines).toMatchObject([{ discipline: 'Kung Fu' }]);
});

test('editing the belt of a discipline replaces its baseline', async () => {
  const { id } = (await user.post('/disciplines', buildDisciplineInput())).body;
  const { body } = await user.patch(`/disciplines/${id}`, {
    currentBelt: 'Roxa',
    currentDegree: 2,
  });
  expect(body).toMatchObject({ baselineBelt: 'Roxa', currentBelt: 'Roxa', currentDegree: 2 });
});
