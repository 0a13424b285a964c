import { definePolicy } from './define-policy';

/** For routes that reach data only through the caller's own id or `LockedDiary`. */
export const allowOwnData = definePolicy<object, undefined>(() => undefined);
