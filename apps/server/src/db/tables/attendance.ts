import type { BeltRequirement } from '@diario/core/api/class-progress';
import type { Mark } from '@diario/core/api/marks';
import type { StartingRank } from '@diario/core/api/roster';

export interface AttendanceTables {
  marks: Mark & { discipline: string };
  starting_ranks: Omit<StartingRank, 'gradedOn'> & {
    userId: string;
    academyId: string;
    /** The grading that holds the rank's date, if one was given. */
    gradingId: string | null;
  };
  roster_merges: { entryId: string; academyId: string; userId: string };
  belt_requirements: BeltRequirement & { academyId: string };
}
