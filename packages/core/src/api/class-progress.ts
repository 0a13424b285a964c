import { object } from 'yup';
import type { Rank } from '../rules/belts';
import type { Absence } from './attendance';
import {
  academyIdSchema,
  defineInteger,
  disciplineField,
  emptySchema,
  idField,
  nameField,
} from './fields';
import type { Person } from './profile';
import { defineReply, defineRoute, type Page } from './route';

const MAX_CLASS_COUNT = 5_000;
const MAX_MONTH_COUNT = 240;

/** A student's standing in one discipline since the grading that set their current belt. */
export interface Progress {
  discipline: string;
  /** Null for a student who attends a discipline that their profile lacks. */
  rank: Rank | null;
  /** False while `rank` is the student's baseline, or a roster entry's starting rank. */
  hasGrading: boolean;
  classCount: number;
  /** How many of `classCount` roll call confirms. */
  markCount: number;
  monthCount: number;
}

export interface Student extends Person, Absence {
  membershipId: string;
  isRoster: boolean;
  regularSessionIds: string[];
  progress: Progress[];
}

/** What an academy expects between one grading and the next, on one belt. Staff only. */
export interface BeltRequirement {
  discipline: string;
  belt: string;
  classCount: number | null;
  monthCount: number | null;
}

export interface ClassProgress extends Page<Student> {
  requirements: BeltRequirement[];
}

export interface OwnProgress extends Progress {
  academyId: string;
  academyName: string;
}

/** A blank form field becomes null. */
function defineOptionalCount(max: number) {
  return defineInteger(0, max)
    .transform((value: unknown, original: unknown) => (original === '' ? null : value))
    .nullable();
}

export const classCountField = defineOptionalCount(MAX_CLASS_COUNT);

export const requirementCountsSchema = object({
  classCount: classCountField,
  monthCount: defineOptionalCount(MAX_MONTH_COUNT),
});

export const classProgressRoutes = {
  /** Every active member. Roll call and grading day read the same list. */
  list: defineRoute({
    id: 'GET /class-progress',
    schema: academyIdSchema,
    reply: defineReply<ClassProgress>(),
  }),
  listOwn: defineRoute({
    id: 'GET /class-progress/own',
    schema: emptySchema,
    reply: defineReply<Page<OwnProgress>>(),
  }),
  /** With neither count, removes the belt's requirement. */
  saveRequirement: defineRoute({
    id: 'PUT /belt-requirements',
    schema: requirementCountsSchema.shape({
      academyId: idField.required(),
      discipline: disciplineField.required(),
      belt: nameField.required(),
    }),
    reply: defineReply(),
  }),
};
