import { object, string } from 'yup';
import type { Timestamp } from '../rules/dates';
import { MAX_AVATAR_URL_LENGTH, WEEKLY_GOAL_RANGE } from '../rules/limits';
import type { DiaryRow, RowContext } from './diary-row';
import { defineEnum, defineInteger, nameField, timeOfDayField } from './fields';
import { defineQueuedRoute, defineReply, type InputOf } from './route';

export type ThemePreference = 'system' | 'light' | 'dark';

/** `id` is the user's id. */
export interface Profile extends DiaryRow {
  displayName: string;
  /** A `data:` URL, so that the photo syncs and works offline like any other field. */
  avatarUrl: string | null;
  weeklyGoal: number;
  theme: ThemePreference;
  reminderTime: string | null;
  createdAt: Timestamp;
}

/** What fellow members see of a profile. `avatarHash` changes with the photo. */
export interface Person {
  userId: string;
  displayName: string;
  avatarHash: string | null;
}

export const profileSchema = object({
  displayName: nameField.required('Digite seu nome.'),
  weeklyGoal: defineInteger(WEEKLY_GOAL_RANGE.min, WEEKLY_GOAL_RANGE.max).required(),
  theme: defineEnum<ThemePreference>(['system', 'light', 'dark']),
  reminderTime: timeOfDayField.nullable(),
  avatarUrl: string()
    .max(MAX_AVATAR_URL_LENGTH, 'A foto é grande demais.')
    .matches(/^data:image\/(jpeg|png|webp);base64,/, 'Use uma foto em JPEG, PNG ou WebP.')
    .nullable(),
});

export const profileRoutes = {
  save: defineQueuedRoute({
    id: 'PUT /profile',
    label: 'Perfil',
    schema: profileSchema,
    reply: defineReply<Profile>(),
  }),
  update: defineQueuedRoute({
    id: 'PATCH /profile',
    label: 'Edição do perfil',
    schema: profileSchema.partial(),
    reply: defineReply<Profile>(),
  }),
};

export function buildProfile(
  input: InputOf<typeof profileRoutes.save>,
  { userId, savedAt }: RowContext,
): Profile {
  return {
    id: userId,
    avatarUrl: null,
    theme: 'system',
    reminderTime: null,
    ...input,
    createdAt: savedAt,
    updatedAt: savedAt,
  };
}
