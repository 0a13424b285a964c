import fc from 'fast-check';
import { expect, test } from 'vitest';
import { requireSuccess } from '../support/api-client';
import { buildCheckInInput } from '../support/inputs';
import { createTechniqueOwner } from '../support/media-api';
import { readFixture } from '../support/media-files';
import { setUpServer } from '../support/server-fixture';
import { downloadExport, packZip, sendImport, unpackZip } from '../support/transfer';

const server = await setUpServer();
const owner = await createTechniqueOwner(server);
await requireSuccess(owner.post('/checkins', buildCheckInInput()));
const archive = await downloadExport(server.url, owner);
const workbook = (await unpackZip(archive))['treinos.xlsx'];

/** Sends copies of `bytes` in which four bytes are overwritten. */
function expectNoServerError(bytes, sendFile) {
  const patchArbitrary = fc.uint8Array({ minLength: 4, maxLength: 4 });
  const offsetArbitrary = fc.noBias(fc.nat(bytes.length - 4));
  return fc.assert(
    fc.asyncProperty(patchArbitrary, offsetArbitrary, async (patch, offset) => {
      const corrupted = Buffer.from(bytes);
      corrupted.set(patch, offset);

      expect((await sendFile(corrupted)).status).toBeLessThan(500);
    }),
    { seed: 2026, numRuns: 20, endOnFailure: true },
  );
}

function previewFile(bytes) {
  return sendImport(server.url, owner, bytes, { dryRun: true });
}

test.each([
  ['archive', archive],
  ['workbook', workbook],
])('a corrupt %s causes no server error', async (_name, bytes) => {
  await expectNoServerError(bytes, previewFile);
});

test('a corrupt sheet in an intact workbook causes no server error', async () => {
  const files = await unpackZip(workbook);
  const path = 'xl/worksheets/sheet1.xml';

  await expectNoServerError(files[path], async (xml) =>
    previewFile(await packZip({ ...files, [path]: xml })),
  );
});

test.each([
  ['rotated-with-location.mov', 'video'],
  ['video.webm', 'video'],
  ['audio.ogg', 'audio'],
])('a corrupt %s causes no server error', async (name, kind) => {
  await expectNoServerError(readFixture(name), async (bytes) => {
    const reply = await owner.upload(kind, bytes);
    // An accepted file would count towards the technique's limit.
    await owner.delete(`/media/${owner.techniqueId}/${reply.id}`);
    return reply;
  });
});
