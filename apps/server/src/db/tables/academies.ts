import type { Academy } from '@diario/core/api/academies';
import type { Membership } from '@diario/core/api/memberships';
import type { Generated } from 'kysely';

export interface AcademyTables {
  /** `searchText` is the normalized name and city. */
  academies: Academy & { searchText: Generated<string> };
  memberships: Omit<Membership, 'isRoster'> & { isRoster: Generated<boolean> };
}
