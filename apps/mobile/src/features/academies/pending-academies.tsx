import { AcademyCard } from './academy-card';
import { JoinControl } from './join-control';
import { useMyAcademies } from './use-my-academies';

export function PendingAcademies() {
  return useMyAcademies().pendingAcademies.map((academy) => (
    <AcademyCard key={academy.id} academy={academy}>
      <JoinControl academyId={academy.id} />
    </AcademyCard>
  ));
}
