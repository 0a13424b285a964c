import { localDateField } from '@diario/core/api/fields';
import {
  sessionDetailsSchema,
  sessionRoutes,
  weekdaysField,
  type Session,
} from '@diario/core/api/timetable';
import { DEFAULT_DURATION_MIN } from '@diario/core/rules/limits';
import { useRef } from 'react';
import type { InferType } from 'yup';
import { pickChangedFields } from '../../data/changed-fields';
import { useServices } from '../../data/contexts';
import { useOnlineWrite } from '../../data/use-online-write';
import { useSchemaForm } from '../../data/use-schema-form';
import type { MyAcademy } from '../academies/use-my-academies';

const DEFAULT_START_TIME = '19:00';

const formSchema = sessionDetailsSchema.shape({
  date: localDateField.nullable().defined(),
  weekdays: weekdaysField.when('date', ([date], field) => (date ? field.min(0) : field)),
});

export type SessionValues = InferType<typeof formSchema>;

/** Edits `session`, or without one adds a one-off class or a weekly class on several weekdays. */
export function useSessionForm(
  academy: MyAcademy,
  session: Session | undefined,
  onSaved: (values: SessionValues) => void,
) {
  const { createId } = useServices();
  const sendWrite = useOnlineWrite();
  // Ids are reused across attempts, so that a retry after a lost reply adds no duplicate.
  const idsByDay = useRef<Record<string, string>>({});
  const getSessionId = (day: string | number) => (idsByDay.current[day] ??= createId());

  function sendSession({ weekdays, date, ...details }: SessionValues) {
    if (session) {
      const changes = pickChangedFields(session, { ...details, date, weekday: weekdays[0] });
      return sendWrite(sessionRoutes.update, { ...changes, id: session.id });
    }
    const fields = { ...details, academyId: academy.id };
    return date
      ? sendWrite(sessionRoutes.create, { ...fields, date, id: getSessionId(date) })
      : sendWrite(sessionRoutes.createMany, {
          ...fields,
          weekdays,
          ids: weekdays.map(getSessionId),
        });
  }

  const initialValues = {
    weekdays: session ? [session.weekday] : [],
    date: session?.date ?? null,
    startTime: session?.startTime ?? DEFAULT_START_TIME,
    durationMin: session?.durationMin ?? DEFAULT_DURATION_MIN,
    discipline: session?.discipline ?? academy.disciplines[0],
    level: session?.level ?? '',
  };
  return useSchemaForm(formSchema, initialValues, async (values) => {
    await sendSession(values);
    onSaved(values);
  });
}
