import { buildCheckIn, checkInRoutes } from '@diario/core/api/check-ins';
import { buildDiscipline, disciplineSchema } from '@diario/core/api/disciplines';
import { UserFacingError } from '@diario/core/api/errors';
import { defineOptionalText, idField, idSchema, timestampField } from '@diario/core/api/fields';
import { buildGrading, gradingRoutes } from '@diario/core/api/gradings';
import type { ImportProblem } from '@diario/core/api/imports';
import { buildNote, noteRoutes } from '@diario/core/api/notes';
import { parseInput } from '@diario/core/api/parse-input';
import { buildProfile, profileSchema } from '@diario/core/api/profile';
import type { TableName } from '@diario/core/api/sync';
import { buildTechnique, techniqueRoutes } from '@diario/core/api/techniques';
import {
  assertNotInFuture,
  clampToNow,
  getWorldDateRange,
  type Timestamp,
} from '@diario/core/rules/dates';
import type { CallerContext } from '../../http/router';
import { normalizeAvatarField } from '../profile/avatar';
import type { Manifest } from './manifest';
import { buildRowContext } from './plan';
import { createDamagedFileError, readValidRows, type RowLocation } from './problems';
import type { ZipEntry } from './zip-reader';

const SECTION_NAMES: Record<TableName, string> = {
  profiles: 'Perfil',
  disciplines: 'Modalidades',
  gradings: 'Graduações',
  techniques: 'Técnicas',
  notes: 'Anotações',
  media: 'Mídias',
  checkins: 'Treinos',
};

const PRIVATE_FIELDS = { visibility: 'private', academyId: null, sessionId: null };

const archivedMediaSchema = idSchema.shape({
  techniqueId: idField.required(),
  createdAt: timestampField,
  file: defineOptionalText(200).required(),
  posterFile: defineOptionalText(200),
});

const archivedDisciplineSchema = disciplineSchema
  .concat(idSchema)
  .shape({ createdAt: timestampField });

export interface ArchivedMedia {
  id: string;
  techniqueId: string;
  createdAt?: Timestamp;
  file: ZipEntry;
  poster?: ZipEntry;
  location: RowLocation;
}

export type Archive = Awaited<ReturnType<typeof readArchive>>;

/** Validates every row by its route's schema. The rows keep the archive's ids. */
export async function readArchive(
  context: CallerContext,
  manifest: Manifest,
  findEntry: (path: string) => ZipEntry | undefined,
) {
  const rowContext = buildRowContext(context);
  const latestDate = getWorldDateRange(context.now).to;
  const problems: ImportProblem[] = [];

  function readSection<Row extends { id: string }>(
    table: TableName,
    readRow: (fields: Record<string, unknown>, location: RowLocation) => Row,
  ): Promise<Row[]> {
    const items: unknown = manifest[table];
    if (!Array.isArray(items)) throw createDamagedFileError();
    const ids = new Set<string>();
    const locations = items.map((_, index) => ({ line: index + 1, section: SECTION_NAMES[table] }));
    return readValidRows(locations, problems, (location) => {
      const fields: unknown = items[location.line - 1];
      if (!fields || typeof fields !== 'object')
        throw new UserFacingError('O registro é inválido.');
      const row = readRow({ ...fields, ...PRIVATE_FIELDS }, location);
      if (ids.has(row.id)) throw new UserFacingError('O registro aparece duas vezes no arquivo.');
      ids.add(row.id);
      return row;
    });
  }

  const [profile] = await readSection('profiles', (fields) =>
    buildProfile(parseInput(profileSchema, fields), rowContext),
  );
  const disciplines = await readSection('disciplines', (fields) => {
    const baseline = { currentBelt: fields.baselineBelt, currentDegree: fields.baselineDegree };
    const input = parseInput(archivedDisciplineSchema, { ...fields, ...baseline });
    const createdAt = clampToNow(input.createdAt, rowContext.savedAt);
    return { ...buildDiscipline(input, rowContext), createdAt };
  });
  const gradings = await readSection('gradings', (fields) => {
    const input = parseInput(gradingRoutes.create.schema, fields);
    assertNotInFuture(input.date, latestDate, 'date');
    return buildGrading(input, rowContext);
  });
  const techniques = await readSection('techniques', (fields) =>
    buildTechnique(parseInput(techniqueRoutes.create.schema, fields), rowContext),
  );

  const techniqueIds = new Set(techniques.map(({ id }) => id));
  function assertTechniqueExists({ techniqueId }: { techniqueId: string }): void {
    if (techniqueIds.has(techniqueId)) return;
    throw new UserFacingError('A técnica desse registro não está no arquivo ou é inválida.');
  }

  const notes = await readSection('notes', (fields) => {
    const input = parseInput(noteRoutes.create.schema, fields);
    assertTechniqueExists(input);
    return buildNote(input, rowContext);
  });
  const media = await readSection('media', (fields, location): ArchivedMedia => {
    const { file: path, posterFile, ...input } = parseInput(archivedMediaSchema, fields);
    assertTechniqueExists(input);
    const file = findEntry(path);
    if (!file) throw new UserFacingError(`O arquivo ${path} não está no .zip.`);
    return { ...input, file, poster: posterFile ? findEntry(posterFile) : undefined, location };
  });
  const checkins = await readSection('checkins', (fields, location) => {
    const input = parseInput(checkInRoutes.create.schema, fields);
    assertNotInFuture(input.localDate, latestDate, 'localDate');
    const occurredAt = clampToNow(input.occurredAt, rowContext.savedAt);
    return { ...buildCheckIn({ ...input, occurredAt }, rowContext), location };
  });

  return {
    profile: profile && (await normalizeAvatarField(profile)),
    disciplines,
    gradings,
    techniques,
    notes,
    media,
    checkins,
    problems,
  };
}
