import { checkInRoutes } from '@diario/core/api/check-ins';
import { gradingRoutes } from '@diario/core/api/gradings';
import { markRoutes } from '@diario/core/api/marks';
import { noteRoutes } from '@diario/core/api/notes';
import { postRoutes } from '@diario/core/api/posts';
import { profileRoutes } from '@diario/core/api/profile';
import { techniqueRoutes } from '@diario/core/api/techniques';
import { DAY_MS } from '@diario/core/rules/clock';
import { addDays } from '@diario/core/rules/dates';
import {
  buildCheckInInput,
  buildGradingInput,
  buildNoteInput,
  buildTechniqueInput,
  TODAY,
} from '../support/inputs';

// Each action takes the simulation plus the `device` and the `instance` in which the user acts.

async function saveWrite(context, route, input, options?) {
  const { auditLog, device, instance, scheduler, random } = context;
  scheduler.logEvent(`${device.name} saves ${route.id}`);
  const save = await auditLog.recordSave(device, route.id, input, () =>
    instance.diary.saveWrite(route, input, options),
  );
  context.countEvent('savedWrites');
  if (random.nextInteger(0, 1)) scheduler.startTask(() => instance.synchronize());
  return save;
}

function pickRow({ instance, random }, table) {
  const rows = instance.diary.view.getValue().tables[table];
  return rows.get(random.pickItem([...rows.keys()].sort()));
}

export function pickCheckInTimes({ device, random }) {
  const dayCount = random.pickItem([0, 0, 0, 1]);
  const now = device.clock.now();
  return {
    localDate: addDays(TODAY, -dayCount),
    occurredAt: new Date(now.getTime() - dayCount * DAY_MS).toISOString(),
    recordedAt: now.toISOString(),
  };
}

function pickVisibility({ random, academy }) {
  return { visibility: random.pickItem(['private', 'academy']), academyId: academy.id };
}

/** `listEdits` gives the groups of fields that an edit may change. A create sets them all. */
const TABLES = {
  checkins: {
    routes: checkInRoutes,
    buildInput: () => buildCheckInInput(),
    listEdits: (context) => [
      { note: context.createText() },
      { durationMin: context.random.nextInteger(30, 180) },
      pickCheckInTimes(context),
      pickVisibility(context),
    ],
  },
  techniques: {
    routes: techniqueRoutes,
    buildInput: () => buildTechniqueInput(),
    listEdits: (context) => [
      { name: context.createText() },
      { description: context.createText() },
      pickVisibility(context),
    ],
  },
  notes: {
    routes: noteRoutes,
    buildInput(context) {
      const technique = pickRow(context, 'techniques');
      return technique && buildNoteInput(technique.id);
    },
    listEdits: ({ createText }) => [{ text: createText() }],
  },
  gradings: {
    routes: gradingRoutes,
    buildInput: () => buildGradingInput(),
    listEdits: ({ createText, random }) => [
      { belt: createText() },
      { degree: random.nextInteger(0, 4) },
    ],
  },
};

function pickTable({ random }) {
  return random.pickItem(['checkins', 'checkins', ...Object.keys(TABLES)]);
}

export async function createRow(context) {
  const { routes, buildInput, listEdits } = TABLES[pickTable(context)];
  const input = buildInput(context);
  if (!input) return;
  Object.assign(input, ...listEdits(context), { id: context.createId() });
  await saveWrite(context, routes.create, input);
}

export async function editRow(context) {
  const table = pickTable(context);
  const row = pickRow(context, table);
  if (!row || row.confirmed) return;
  const changes = context.random.pickItem(TABLES[table].listEdits(context));
  await saveWrite(context, TABLES[table].routes.update, { id: row.id, ...changes });
}

export async function deleteRow(context) {
  const table = pickTable(context);
  const row = pickRow(context, table);
  if (!row) return;
  const isUndoable = table === 'checkins';
  const save = await saveWrite(
    context,
    TABLES[table].routes.remove,
    { id: row.id },
    { isUndoable },
  );
  if (isUndoable) context.device.undoableSave = save;
}

export async function editProfile(context) {
  const { random, createText } = context;
  const edits = [{ displayName: createText() }, { weeklyGoal: random.nextInteger(1, 7) }];
  await saveWrite(context, profileRoutes.update, random.pickItem(edits));
}

export async function changeMark(context) {
  const { random, academy, session, student, createId } = context;
  const localDate = addDays(TODAY, random.pickItem([0, -7]));
  const mark = { sessionId: session.id, localDate, userId: student.id };
  if (random.nextInteger(0, 2) === 0) await saveWrite(context, markRoutes.remove, mark);
  else
    await saveWrite(context, markRoutes.create, { ...mark, id: createId(), academyId: academy.id });
}

export async function confirmGrading(context) {
  const { academy, student, createId, createText } = context;
  const fields = { id: createId(), belt: createText(), academyId: academy.id, userId: student.id };
  await saveWrite(context, gradingRoutes.create, buildGradingInput(fields));
}

export async function changeConfirmedGrading(context) {
  const { auditLog, device, random, createText } = context;
  const creates = auditLog.saves.filter(
    (save) =>
      save.device === device && save.isConfirmed && save.routeId === gradingRoutes.create.id,
  );
  const id = random.pickItem(creates)?.input.id;
  if (!id) return;
  if (random.nextInteger(0, 2) === 0) await saveWrite(context, gradingRoutes.remove, { id });
  else await saveWrite(context, gradingRoutes.update, { id, belt: createText() });
}

export async function deletePost(context) {
  const { scheduler, server, academy, auditLog, random } = context;
  const query = server.db.selectFrom('posts').select(['id', 'refId']).orderBy('sequence');
  const posts = await scheduler.runRequest(() =>
    query.where('academyId', '=', academy.id).execute(),
  );
  const post = random.pickItem(posts);
  if (!post) return;
  auditLog.model.registerPost(post);
  await saveWrite(context, postRoutes.remove, { id: post.id });
}
