import type { Kysely } from 'kysely';
import type { AcademyTables } from './tables/academies';
import type { AccountTables } from './tables/accounts';
import type { AttendanceTables } from './tables/attendance';
import type { DiaryTables } from './tables/diary';
import type { ImportTables } from './tables/imports';
import type { MediaTables } from './tables/media';
import type { TimetableTables } from './tables/timetable';
import type { WallTables } from './tables/wall';

/** Columns have the API's field names, so that SQL can build replies directly. */
export interface Schema
  extends
    AccountTables,
    DiaryTables,
    MediaTables,
    ImportTables,
    AcademyTables,
    TimetableTables,
    AttendanceTables,
    WallTables {}

/** The connection pool or a transaction. */
export type Database = Kysely<Schema>;
