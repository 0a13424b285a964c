import type { Session } from '@diario/core/api/timetable';
import type { LocalDate, Timestamp } from '@diario/core/rules/dates';
import type { Generated } from 'kysely';

export interface TimetableTables {
  sessions: Omit<Session, 'cancelledDates'> & {
    cancelledDates: Generated<LocalDate[]>;
    /** A deleted session keeps its row, for the check-ins and marks that name it. */
    deletedAt: Timestamp | null;
  };
}
