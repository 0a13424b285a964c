import type { Timestamp } from '../rules/dates';

export type Role = 'student' | 'instructor' | 'owner';

export type MembershipStatus = 'pending' | 'active' | 'removed';

export interface Membership {
  id: string;
  academyId: string;
  userId: string;
  role: Role;
  status: MembershipStatus;
  joinedAt: Timestamp;
}

export function isStaffRole(role: Role | undefined): boolean {
  return role === 'instructor' || role === 'owner';
}
