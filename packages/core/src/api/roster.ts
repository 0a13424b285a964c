import { object } from 'yup';
import type { Rank } from '../rules/belts';
import type { LocalDate } from '../rules/dates';
import { classCountField } from './class-progress';
import {
  academyIdSchema,
  beltField,
  degreeField,
  disciplineField,
  idField,
  idSchema,
  localDateField,
  nameField,
} from './fields';
import { defineQueuedRoute, defineReply, defineRoute, type Page } from './route';

/** Where a student stood in one discipline before the academy kept their record in the app. */
export interface StartingRank extends Rank {
  discipline: string;
  gradedOn: LocalDate | null;
  /** The classes attended since that grading, which are carried over into the progress count. */
  classCount: number;
}

/** A student with no account. `id` is their user id, and the id of their membership. */
export interface RosterEntry {
  id: string;
  academyId: string;
  displayName: string;
  isArchived: boolean;
  startingRanks: StartingRank[];
}

export const rosterNameSchema = object({ displayName: nameField.required('Digite o nome.') });

export const startingRankSchema = object({
  discipline: disciplineField.required('Escolha a modalidade.'),
  belt: beltField,
  degree: degreeField.required(),
  gradedOn: localDateField.nullable(),
  classCount: classCountField,
});

const entryKeySchema = idSchema.shape({ academyId: idField.required() });

export const rosterRoutes = {
  /** Includes archived entries. `PATCH /memberships/:id` archives and restores. */
  list: defineRoute({
    id: 'GET /roster',
    schema: academyIdSchema,
    reply: defineReply<Page<RosterEntry>>(),
  }),
  create: defineQueuedRoute({
    id: 'POST /roster',
    label: 'Aluno sem conta',
    schema: rosterNameSchema.concat(entryKeySchema),
    reply: defineReply<RosterEntry>(201),
  }),
  rename: defineQueuedRoute({
    id: 'PATCH /roster/:id',
    label: 'Nome de aluno',
    schema: rosterNameSchema.concat(entryKeySchema),
    reply: defineReply<RosterEntry>(),
  }),
  saveStartingRank: defineQueuedRoute({
    id: 'PUT /roster/:id/starting-rank',
    label: 'Faixa de aluno',
    schema: startingRankSchema.concat(entryKeySchema),
    reply: defineReply<RosterEntry>(),
  }),
  /** Moves the history to `userId`, approves their request if it is pending, and deletes the entry. */
  merge: defineRoute({
    id: 'POST /roster/:id/merge',
    schema: entryKeySchema.shape({ userId: idField.required() }),
    reply: defineReply(),
  }),
};
