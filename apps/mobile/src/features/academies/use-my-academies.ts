import {
  isStaffRole,
  membershipRoutes,
  type OwnMembership,
  type Role,
} from '@diario/core/api/memberships';
import { useMemo } from 'react';
import { useQuery } from '../../data/use-query';

export type MyAcademy = OwnMembership['academy'] & { role: Role; membershipId: string };

function listAcademies(memberships: OwnMembership[], status: OwnMembership['status']): MyAcademy[] {
  return memberships
    .filter((membership) => membership.status === status)
    .map(({ id, role, academy }) => ({ ...academy, role, membershipId: id }));
}

/** `academies` are the active memberships. Both lists are empty until `query.data` is known. */
export function useMyAcademies(refreshIntervalMs?: number) {
  const query = useQuery(membershipRoutes.listOwn, {}, { refreshIntervalMs, ignoresSync: true });
  const memberships = query.data?.items;
  const lists = useMemo(
    () => ({
      academies: listAcademies(memberships ?? [], 'active'),
      pendingAcademies: listAcademies(memberships ?? [], 'pending'),
    }),
    [memberships],
  );
  return { ...lists, query };
}

export function useIsStaff(): boolean {
  return useMyAcademies().academies.some((academy) => isStaffRole(academy.role));
}
