import type { Grading } from '@diario/core/api/gradings';
import { TABLE_NAMES } from '@diario/core/api/sync';
import { groupBy } from '@diario/core/rules/group-by';
import { sumSizeBytes } from '@diario/core/rules/media-limits';
import { isSameName, normalizeForSearch } from '@diario/core/rules/search';
import type { Replacement } from '../../db/tables/imports';
import type { CallerContext } from '../../http/router';
import { readDiaryRows, type DiaryRows } from '../exports/snapshot';
import { validateQuota } from '../media/quota';
import { loadIdMapping, type IdMapping } from './id-mapping';
import { planCheckIns, type ImportPlan } from './plan';
import type { Archive } from './read-archive';

const PROFILE_FIELDS = ['displayName', 'avatarUrl', 'weeklyGoal', 'theme', 'reminderTime'] as const;
const BASELINE_FIELDS = ['baselineBelt', 'baselineDegree', 'baselineDate', 'createdAt'] as const;

function listReplacements<Row extends { id: string }>(
  table: Replacement['table'],
  fields: readonly (keyof Row)[],
  stored: Row,
  archived: Row | undefined,
): Replacement[] {
  if (!archived || fields.every((field) => stored[field] === archived[field])) return [];
  const pickFields = (row: Row) => Object.fromEntries(fields.map((field) => [field, row[field]]));
  return [{ table, id: stored.id, previous: pickFields(stored), changes: pickFields(archived) }];
}

/** A new account has only its onboarding answers, which the archive's profile and belts replace. */
function planReplacements(archive: Archive, stored: DiaryRows): Replacement[] {
  const isInUse = [stored.checkins, stored.techniques, stored.gradings].some(
    (rows) => rows.length > 0,
  );
  if (isInUse) return [];
  return [
    ...stored.profiles.flatMap((row) =>
      listReplacements('profiles', PROFILE_FIELDS, row, archive.profile),
    ),
    ...stored.disciplines.flatMap((row) => {
      const archived = archive.disciplines.find((other) =>
        isSameName(other.discipline, row.discipline),
      );
      return listReplacements('disciplines', BASELINE_FIELDS, row, archived);
    }),
  ];
}

function listNewDisciplines(archived: DiaryRows['disciplines'], stored: DiaryRows) {
  const rowsByName = groupBy(archived, (row) => normalizeForSearch(row.discipline));
  for (const row of stored.disciplines) rowsByName.delete(normalizeForSearch(row.discipline));
  return [...rowsByName.values()].map(([row]) => row);
}

function listNewGradings(archived: readonly Grading[], stored: DiaryRows): Grading[] {
  const getKey = ({ discipline, belt, degree, date }: Grading) =>
    normalizeForSearch([discipline, belt, degree, date].join());
  const storedKeys = new Set(stored.gradings.map(getKey));
  return archived.filter((row) => !storedKeys.has(getKey(row)));
}

function remapArchive(archive: Archive, ids: IdMapping) {
  const mapTechniqueId = (sourceId: string) => ids.mapId('techniques', sourceId);
  const mapParent = <Row extends { techniqueId: string }>(row: Row) => ({
    ...row,
    techniqueId: mapTechniqueId(row.techniqueId),
  });
  return {
    disciplines: ids.mapRows('disciplines', archive.disciplines),
    gradings: ids.mapRows('gradings', archive.gradings),
    techniques: ids.mapRows('techniques', archive.techniques).map((row) => ({
      ...row,
      followUpIds: row.followUpIds.map(mapTechniqueId),
      counterIds: row.counterIds.map(mapTechniqueId),
    })),
    notes: ids.mapRows('notes', archive.notes).map(mapParent),
    media: ids.mapRows('media', archive.media).map(mapParent),
    checkins: ids
      .mapRows('checkins', archive.checkins)
      .map((row) => ({ ...row, techniqueIds: row.techniqueIds.map(mapTechniqueId) })),
  };
}

export async function planArchive(context: CallerContext, archive: Archive): Promise<ImportPlan> {
  const { userId } = context.caller;
  const stored = await readDiaryRows(context.db, userId);
  const ids = await loadIdMapping(context, stored);
  const remapped = remapArchive(archive, ids);
  const storedIds = new Set(TABLE_NAMES.flatMap((table) => stored[table].map(({ id }) => id)));
  const isNew = ({ id }: { id: string }) => !storedIds.has(id);

  const media = remapped.media.filter(isNew);
  const mediaBytes = sumSizeBytes(media.map(({ file }) => file));
  if (mediaBytes > 0) await validateQuota(context, userId, mediaBytes);

  const checkIns = await planCheckIns(remapped.checkins, stored.checkins);
  const replacements = planReplacements(archive, stored);
  const rows = {
    profiles: archive.profile && stored.profiles.length === 0 ? [archive.profile] : [],
    disciplines: listNewDisciplines(remapped.disciplines.filter(isNew), stored),
    gradings: listNewGradings(remapped.gradings.filter(isNew), stored),
    techniques: remapped.techniques.filter(isNew),
    notes: remapped.notes.filter(isNew),
    checkins: checkIns.rows,
  };
  const report = {
    ...checkIns.report,
    problems: [...archive.problems, ...checkIns.report.problems],
    archive: {
      disciplineCount: rows.disciplines.length,
      gradingCount: rows.gradings.length,
      techniqueCount: rows.techniques.length,
      noteCount: rows.notes.length,
      mediaCount: media.length,
      restoresProfile: rows.profiles.length > 0 || replacements.length > 0,
    },
  };
  return { report, rows, media, replacements, sourceIdsByRowId: ids.sourceIdsByRowId };
}
