import { createRuleError, createTooLargeError } from '@diario/core/api/errors';
import { formatFileSize, MEGABYTE } from '@diario/core/rules/media-text';
import { ARCHIVE_FORMAT, ARCHIVE_FORMAT_VERSION, ARCHIVE_PATHS } from '../exports/archive-format';
import { createDamagedFileError, createUnsupportedFileError } from './problems';
import type { ZipEntries, ZipEntry } from './zip-reader';

export const MAX_MANIFEST_BYTES = 64 * MEGABYTE;
/** A parsed `{}` takes some thirty times its two bytes, so size alone does not bound memory. */
const MAX_CONTAINER_COUNT = 1_000_000;

export type Manifest = Record<string, unknown>;

/** Safari unpacks downloads, and packing the directory again puts every path under its name. */
export function findManifestEntry(entries: ZipEntries) {
  for (const [path, entry] of entries) {
    const rootDirectory = path.slice(0, path.lastIndexOf('/') + 1);
    if (path === rootDirectory + ARCHIVE_PATHS.manifest) return { entry, rootDirectory };
  }
}

function createManifestSizeError() {
  return createTooLargeError(
    `Os registros do arquivo passam do limite de ${formatFileSize(MAX_MANIFEST_BYTES)}, sem contar as mídias.`,
  );
}

function validateContainerCount(json: string): void {
  const openingBracket = /[[{]/g;
  for (let count = 1; openingBracket.test(json); count++) {
    if (count > MAX_CONTAINER_COUNT) throw createManifestSizeError();
  }
}

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    throw createDamagedFileError();
  }
}

export async function readManifest(entry: ZipEntry): Promise<Manifest> {
  if (entry.sizeBytes > MAX_MANIFEST_BYTES) throw createManifestSizeError();
  const json = new TextDecoder().decode(await entry.readBytes());
  validateContainerCount(json);

  const manifest = parseJson(json) as Manifest | null;
  if (manifest?.format !== ARCHIVE_FORMAT) throw createUnsupportedFileError();
  const { formatVersion } = manifest;
  if (formatVersion === ARCHIVE_FORMAT_VERSION) return manifest;
  if (typeof formatVersion !== 'number' || formatVersion < 1) throw createDamagedFileError();
  throw createRuleError(
    'newer_format',
    `Esse arquivo veio de uma versão mais nova do Diário de Treino (formato ${formatVersion}). O servidor precisa ser atualizado para importá-lo.`,
  );
}
