import { buildCheckIn, buildCheckInChanges, checkInRoutes } from '../api/check-ins';
import { pickNewerFields, type RowContext } from '../api/diary-row';
import { buildDiscipline, buildDisciplineChanges, disciplineRoutes } from '../api/disciplines';
import { buildGrading, gradingRoutes } from '../api/gradings';
import { mediaRoutes } from '../api/media';
import { buildNote, noteRoutes } from '../api/notes';
import { buildProfile, profileRoutes } from '../api/profile';
import { recoveryRoutes } from '../api/recovery';
import type { QueuedRoute, RouteId } from '../api/route';
import { RECOVERABLE_TABLE_NAMES, type RowByTable, type TableName } from '../api/sync';
import { buildTechnique, techniqueRoutes } from '../api/techniques';
import { deriveCurrentBelt } from '../rules/belts';
import { isSameName } from '../rules/search';
import type { QueuedWrite } from './queued-write';
import { TableEditor, type DiaryTables } from './tables';

/** What a write does to the user's own diary. Applying it twice must equal applying it once. */
type Effect<Input> = (editor: TableEditor, input: Input, context: RowContext) => void;

function defineEffect<Input extends object>(route: QueuedRoute<Input>, effect: Effect<Input>) {
  return [route.id, effect as Effect<object>] as const;
}

function defineRecoveryEffect(table: Exclude<TableName, 'media'>) {
  return defineEffect<object>(recoveryRoutes[table], (editor, input) => {
    const copy = input as RowByTable[typeof table];
    const stored = editor.tables[table].get(copy.id);
    if (stored) editor.updateRow(table, copy.id, pickNewerFields(stored, copy) ?? {});
    else editor.putRow(table, copy);
  });
}

const EFFECTS = new Map<RouteId, Effect<object>>([
  defineEffect(profileRoutes.save, (editor, input, context) => {
    editor.insertRow('profiles', buildProfile(input, context));
    editor.updateRow('profiles', context.userId, input);
  }),
  defineEffect(profileRoutes.update, (editor, input, { userId }) =>
    editor.updateRow('profiles', userId, input),
  ),

  defineEffect(disciplineRoutes.create, (editor, input, context) => {
    const isDuplicate = [...editor.tables.disciplines.values()].some((row) =>
      isSameName(row.discipline, input.discipline),
    );
    if (!isDuplicate) editor.insertRow('disciplines', buildDiscipline(input, context));
  }),
  defineEffect(disciplineRoutes.update, (editor, input, context) =>
    editor.updateRow('disciplines', input.id, buildDisciplineChanges(input, context)),
  ),
  defineEffect(disciplineRoutes.remove, (editor, { id }) => editor.deleteRow('disciplines', id)),

  defineEffect(gradingRoutes.create, (editor, input, context) => {
    const isOwn = (input.userId ?? context.userId) === context.userId;
    if (isOwn) editor.insertRow('gradings', buildGrading(input, context));
  }),
  defineEffect(gradingRoutes.update, (editor, input) =>
    editor.updateRow('gradings', input.id, input),
  ),
  defineEffect(gradingRoutes.remove, (editor, { id }) => editor.deleteRow('gradings', id)),

  defineEffect(checkInRoutes.create, (editor, input, context) =>
    editor.insertRow('checkins', buildCheckIn(input, context)),
  ),
  defineEffect(checkInRoutes.update, (editor, input) =>
    editor.updateRow('checkins', input.id, buildCheckInChanges(input)),
  ),
  defineEffect(checkInRoutes.remove, (editor, { id }) => editor.deleteRow('checkins', id)),

  defineEffect(techniqueRoutes.create, (editor, input, context) =>
    editor.insertRow('techniques', buildTechnique(input, context)),
  ),
  defineEffect(techniqueRoutes.update, (editor, input, { savedAt }) =>
    editor.updateRow('techniques', input.id, { ...input, updatedAt: savedAt }),
  ),
  defineEffect(techniqueRoutes.remove, (editor, { id }) => {
    editor.deleteRow('techniques', id);
    for (const table of ['notes', 'media'] as const) {
      for (const row of editor.tables[table].values()) {
        if (row.techniqueId === id) editor.deleteRow(table, row.id);
      }
    }
  }),

  defineEffect(noteRoutes.create, (editor, input, context) =>
    editor.insertRow('notes', buildNote(input, context)),
  ),
  defineEffect(noteRoutes.update, (editor, input) => editor.updateRow('notes', input.id, input)),
  defineEffect(noteRoutes.remove, (editor, { id }) => editor.deleteRow('notes', id)),

  defineEffect(mediaRoutes.remove, (editor, { id }) => editor.deleteRow('media', id)),

  ...RECOVERABLE_TABLE_NAMES.map(defineRecoveryEffect),
  defineEffect(recoveryRoutes.tombstones, (editor, { table, id }) => editor.deleteRow(table, id)),
]);

/** Returns `tables` as they will be once the server has applied `writes`. */
export function applyWrites(
  tables: DiaryTables,
  writes: Iterable<Pick<QueuedWrite, 'routeId' | 'input' | 'savedAt'>>,
  userId: string,
): DiaryTables {
  const editor = new TableEditor(tables);
  for (const { routeId, input, savedAt } of writes) {
    EFFECTS.get(routeId)?.(editor, input, { userId, savedAt });
  }

  const { disciplines, gradings } = editor.tables;
  if (disciplines !== tables.disciplines || gradings !== tables.gradings) {
    for (const row of disciplines.values()) {
      editor.updateRow('disciplines', row.id, deriveCurrentBelt(row, gradings.values()));
    }
  }
  return editor.tables;
}

/** Whether `write` can change academy data, which is cached rather than pulled. */
export function affectsAcademyData({ routeId }: QueuedWrite): boolean {
  return !EFFECTS.has(routeId) || Object.values(gradingRoutes).some(({ id }) => id === routeId);
}
