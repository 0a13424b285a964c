import { markRoutes, type Mark } from '../../api/marks';
import type { InputOf, Page } from '../../api/route';
import { isWriteTo, type QueuedWrite } from '../queued-write';

function omitMark(marks: Mark[], key: InputOf<typeof markRoutes.remove>): Mark[] {
  return marks.filter(
    ({ userId, sessionId, localDate }) =>
      userId !== key.userId || sessionId !== key.sessionId || localDate !== key.localDate,
  );
}

/** Lays a queued write over the marks of `localDate`. */
export function applyMarkWrite(
  page: Page<Mark>,
  write: QueuedWrite,
  localDate: string,
): Page<Mark> {
  if (isWriteTo(markRoutes.create, write) && write.input.localDate === localDate) {
    return { ...page, items: [...omitMark(page.items, write.input), write.input] };
  }
  if (isWriteTo(markRoutes.remove, write) && write.input.localDate === localDate) {
    return { ...page, items: omitMark(page.items, write.input) };
  }
  return page;
}
