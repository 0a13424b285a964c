import { router } from 'expo-router';

export function buildTimetablePath(academyId: string): string {
  return `/academias/${academyId}/horarios`;
}

export function openTimetable(academyId: string): void {
  router.push(buildTimetablePath(academyId));
}
