import {
  attendanceRoutes,
  getSpreadsheetFileName,
  SPREADSHEET_MIME_TYPE,
} from '@diario/core/api/attendance';
import { allowStaff } from '../../access/roles';
import { queryJsonRows } from '../../db/json-queries';
import type { Router } from '../../http/router';
import { getAcademyCalendar } from './academy-calendar';
import { getAttendanceSummary, listAttendanceEntries, selectAttendanceRows } from './queries';
import { buildAttendanceSpreadsheet } from './spreadsheet';

export function registerAttendanceRoutes(router: Router): void {
  router.addRoute(attendanceRoutes.list, allowStaff, async (query, context) => {
    const calendar = await getAcademyCalendar(context, query.academyId);
    return queryJsonRows(context.db, selectAttendanceRows(calendar, query));
  });

  router.addRoute(attendanceRoutes.getSummary, allowStaff, (query, { db }) =>
    getAttendanceSummary(db, query),
  );

  router.addRoute(attendanceRoutes.listEntries, allowStaff, async (query, { db }) => ({
    items: await listAttendanceEntries(db, query),
    next: null,
  }));

  router.addRoute(attendanceRoutes.getSpreadsheet, allowStaff, async (query, context) => {
    const { db, reply } = context;
    const calendar = await getAcademyCalendar(context, query.academyId);
    const { rows } = await selectAttendanceRows(calendar, query).execute(db);
    const { classes } = await getAttendanceSummary(db, query);
    const spreadsheet = await buildAttendanceSpreadsheet(query, rows, classes);
    reply
      .type(SPREADSHEET_MIME_TYPE)
      .header('content-disposition', `attachment; filename="${getSpreadsheetFileName(query)}"`);
    return spreadsheet;
  });
}
