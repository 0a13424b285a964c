import type { Membership } from '@diario/core/api/memberships';
import type { Timestamp } from '@diario/core/rules/dates';

export interface AcademyTables {
  academies: {
    id: string;
    name: string;
    city: string;
    disciplines: string[];
    timeZone: string;
    inviteCode: string;
    ownerId: string | null;
    createdAt: Timestamp;
  };
  memberships: Membership;
}
