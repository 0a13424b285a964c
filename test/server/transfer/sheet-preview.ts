import { requireSuccess } from '../../support/api-client';
import { sendImport } from '../../support/transfer';

/** The returned function makes a dry run, with Judô as the default discipline. */
export function createSheetPreviewer(server, user) {
  return async (file, query = {}) => {
    const options = { dryRun: true, discipline: 'Judô', ...query };
    const report = await requireSuccess(sendImport(server.url, user, file, options));
    return {
      ...report,
      dates: report.checkins.map(({ localDate }) => localDate),
      classes: report.checkins.map(({ discipline, durationMin }) => `${discipline} ${durationMin}`),
    };
  };
}
