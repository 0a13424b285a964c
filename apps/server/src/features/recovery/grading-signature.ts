import type { Grading } from '@diario/core/api/gradings';
import type { Services } from '../../services';
import { computeKeyedHash, isSameSignature } from '../accounts/keyed-hash';

function computeSignature(services: Services, grading: Grading): string {
  const { id, userId, academyId, recordedBy, discipline, belt, degree, date, createdAt } = grading;
  const fields = [id, userId, academyId, recordedBy, discipline, belt, degree, date, createdAt];
  const editTimes = Object.entries(grading.editTimes ?? {}).sort();
  return computeKeyedHash(services, 'grading', JSON.stringify([fields, editTimes]));
}

/** The signature lets a student's device prove a confirmation that the database has lost. */
export function signGrading(services: Services, grading: Grading): Grading {
  if (!grading.confirmed) return grading;
  return Object.assign({ signature: computeSignature(services, grading) }, grading);
}

export function hasValidSignature(services: Services, grading: Grading, signature = ''): boolean {
  return isSameSignature(signature, computeSignature(services, grading));
}
