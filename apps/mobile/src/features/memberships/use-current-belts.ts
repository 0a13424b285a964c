import type { Student } from '@diario/core/api/class-progress';
import type { Member, MemberBelt } from '@diario/core/api/memberships';
import { compareNames } from '@diario/core/rules/collation';
import { useMemo } from 'react';
import { useStudents } from '../class-progress/use-students';

function listBelts({ progress }: Student): MemberBelt[] {
  return progress
    .flatMap(({ discipline, rank }) => (rank ? { ...rank, discipline } : []))
    .sort((first, second) => compareNames(first.discipline, second.discipline));
}

/**
 * Returns a function that gives a member the belts of class progress, which include queued gradings
 * and starting ranks. Staff only.
 */
export function useCurrentBelts(academyId: string) {
  const students = useStudents(academyId).data?.items;
  return useMemo(() => {
    const studentsByUserId = new Map(students?.map((student) => [student.userId, student]));
    return function applyCurrentBelts(member: Member): Member {
      const student = studentsByUserId.get(member.userId);
      return student ? { ...member, belts: listBelts(student) } : member;
    };
  }, [students]);
}
