import { mixed } from 'yup';
import { MAX_LENGTH } from '../rules/limits';
import { checkInSchema } from './check-ins';
import type { EditTimes } from './diary-row';
import { disciplineSchema } from './disciplines';
import {
  defineEnum,
  defineText,
  degreeField,
  idField,
  idSchema,
  nameField,
  timestampField,
} from './fields';
import { gradingSchema } from './gradings';
import { newNoteSchema } from './notes';
import { profileSchema } from './profile';
import { defineQueuedRoute, defineReply, type InputSchema } from './route';
import { TABLE_NAMES, type TableName } from './sync';
import { newTechniqueSchema } from './techniques';

const MAX_FIELD_COUNT = 32;
const MAX_TIME_MS = 8.64e15;
const DELETABLE_TABLE_NAMES: TableName[] = TABLE_NAMES.filter((table) => table !== 'profiles');

function isEditTime([field, timeMs]: [string, unknown]): boolean {
  return (
    /^[a-z]{1,32}$/i.test(field) &&
    Number.isInteger(timeMs) &&
    Math.abs(timeMs as number) <= MAX_TIME_MS
  );
}

function isEditTimes(value: unknown): value is EditTimes {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return false;
  const entries = Object.entries(value);
  return entries.length <= MAX_FIELD_COUNT && entries.every(isEditTime);
}

const rowSchema = idSchema.shape({ editTimes: mixed(isEditTimes).nullable() });
const datedRowSchema = rowSchema.shape({ createdAt: timestampField });

function defineRowRecovery<Input extends object>(table: TableName, schema: InputSchema<Input>) {
  return defineQueuedRoute({
    id: `PUT /sync/${table}/:id`,
    label: 'Registro recuperado deste aparelho',
    schema,
    reply: defineReply(),
  });
}

/** Each takes a row as a pull gave it, and merges it into a database restored from a backup. */
export const recoveryRoutes = {
  profiles: defineRowRecovery('profiles', profileSchema.concat(datedRowSchema)),
  disciplines: defineRowRecovery(
    'disciplines',
    disciplineSchema
      .concat(datedRowSchema)
      .shape({ baselineBelt: nameField.required(), baselineDegree: degreeField.required() }),
  ),
  gradings: defineRowRecovery(
    'gradings',
    gradingSchema.concat(datedRowSchema).shape({
      academyId: idField.nullable(),
      recordedBy: idField.nullable(),
      signature: defineText(MAX_LENGTH.name),
    }),
  ),
  techniques: defineRowRecovery('techniques', newTechniqueSchema.concat(rowSchema)),
  notes: defineRowRecovery('notes', newNoteSchema.concat(rowSchema)),
  checkins: defineRowRecovery('checkins', checkInSchema.concat(rowSchema)),
  tombstones: defineQueuedRoute({
    id: 'DELETE /sync/:table/:id',
    label: 'Exclusão recuperada deste aparelho',
    schema: idSchema.shape({ table: defineEnum(DELETABLE_TABLE_NAMES).required() }),
    reply: defineReply(),
  }),
};
