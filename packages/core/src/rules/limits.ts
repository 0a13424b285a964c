/** Maximum lengths of user text, in Unicode code points. */
export const MAX_LENGTH = {
  name: 80,
  comment: 500,
  checkInNote: 1_000,
  post: 2_000,
  url: 2_000,
  description: 10_000,
  techniqueNote: 10_000,
} as const;

export const MIN_DURATION_MIN = 5;
export const MAX_DURATION_MIN = 600;
export const DEFAULT_DURATION_MIN = 60;
export const MAX_CHECK_INS_PER_DAY = 5;
export const MAX_BACKDATE_DAYS = 7;
export const MAX_TECHNIQUES_PER_CHECK_IN = 30;
export const MAX_TAGS = 10;
export const MAX_LINKED_TECHNIQUES = 30;
export const MAX_AVATAR_URL_LENGTH = 500_000;

/** In days of training. */
export const WEEKLY_GOAL_RANGE = { min: 1, max: 7 } as const;
