import type { Timestamp } from '@diario/core/rules/dates';

export interface TimetableTables {
  sessions: {
    id: string;
    academyId: string;
    weekday: number;
    startTime: string;
    durationMin: number;
    discipline: string;
    level: string | null;
    deletedAt: Timestamp | null;
  };
}
