import type { TechniqueType } from '@diario/core/api/techniques';
import { router } from 'expo-router';

export interface TechniquePrefill {
  discipline?: string;
  position?: string;
  type?: TechniqueType;
}

export function openTechnique(id: string): void {
  router.push(`/tecnica/${id}`);
}

export function openNewTechnique(prefill: TechniquePrefill = {}): void {
  router.navigate({ pathname: '/tecnica/nova', params: { ...prefill } });
}
