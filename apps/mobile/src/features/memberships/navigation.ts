import { router } from 'expo-router';

export function openMember(membershipId: string): void {
  router.push(`/painel/membros/${membershipId}`);
}
