import { lessonRoutes } from '@diario/core/api/lessons';
import type { SharedTechniqueContent } from '@diario/core/api/posts';
import type { LocalDate } from '@diario/core/rules/dates';
import { isWriteTo } from '@diario/core/sync/queued-write';
import { useDiary, useTable } from '../../data/use-diary';
import { listNewerWrites, useQuery } from '../../data/use-query';

export interface ClassLesson {
  id: string;
  technique: SharedTechniqueContent & { id: string };
}

/** One class's lessons, the queued ones included. */
export function useClassLessons(sessionId: string, localDate: LocalDate): ClassLesson[] {
  const { data, requestedAt } = useQuery(lessonRoutes.list, { localDate });
  const techniquesById = useTable('techniques');
  const queue = useDiary((view) => view.queue);

  const lessons = new Map<string, ClassLesson>();
  for (const { id, post, ...lesson } of data?.items ?? []) {
    const { technique } = post;
    if (technique && lesson.sessionId === sessionId) lessons.set(id, { id, technique });
  }
  for (const write of listNewerWrites(queue, requestedAt)) {
    if (isWriteTo(lessonRoutes.create, write)) {
      const { id, ...lesson } = write.input;
      const technique = techniquesById.get(lesson.techniqueId);
      const isThisClass = lesson.sessionId === sessionId && lesson.localDate === localDate;
      if (technique && isThisClass) lessons.set(id, { id, technique });
    }
    if (isWriteTo(lessonRoutes.remove, write)) lessons.delete(write.input.id);
  }
  return [...lessons.values()];
}
