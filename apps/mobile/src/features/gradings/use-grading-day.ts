import { gradingRoutes } from '@diario/core/api/gradings';
import type { InputOf } from '@diario/core/api/route';
import type { Rank } from '@diario/core/rules/belts';
import type { Standing } from '@diario/core/rules/class-progress';
import type { LadderProposals } from '@diario/core/rules/next-rank';
import { isWriteTo } from '@diario/core/sync/queued-write';
import { useState } from 'react';
import { useAccount, useServices } from '../../data/contexts';
import type { MyAcademy } from '../academies/use-my-academies';
import { useInitialDiscipline } from '../class-progress/use-initial-discipline';
import { useStandings, useStudents } from '../class-progress/use-students';

export type BatchOptions = Pick<InputOf<typeof gradingRoutes.createBatch>, 'date' | 'postToWall'>;

export interface Promotion {
  standing: Standing;
  nextRank: Rank;
}

/** The next rank on each ladder, for a student whose age is unknown. */
export interface LadderChoice extends LadderProposals {
  standing: Standing;
}

/** The state of a grading day. It starts from a batch that the server refused, if there is one. */
export function useGradingDay(academy: MyAcademy) {
  const { diary } = useAccount();
  const { createId } = useServices();
  const [refusedBatch] = useState(() =>
    diary.view
      .getValue()
      .queue.filter((write) => isWriteTo(gradingRoutes.createBatch, write))
      .find(({ refusal, input }) => refusal && input.academyId === academy.id),
  );
  const initialDiscipline = useInitialDiscipline(academy);
  const [discipline, setDiscipline] = useState(refusedBatch?.input.discipline ?? initialDiscipline);
  const [nextRanks, setNextRanks] = useState<Record<string, Rank | undefined>>(() =>
    Object.fromEntries(refusedBatch?.input.items.map((item) => [item.userId, item]) ?? []),
  );

  const query = useStudents(academy.id);
  const standings = useStandings(query.data, discipline);
  const promotions = standings.flatMap((standing): Promotion[] => {
    const nextRank = nextRanks[standing.userId];
    return nextRank ? [{ standing, nextRank }] : [];
  });

  /** An undefined `rank` deselects the student. */
  function setNextRank(userId: string, rank: Rank | undefined) {
    setNextRanks((previous) => ({ ...previous, [userId]: rank }));
  }

  function changeDiscipline(name: string) {
    setDiscipline(name);
    setNextRanks({});
  }

  async function saveBatch(options: BatchOptions) {
    const items = promotions.map(({ standing: { userId }, nextRank }) => ({
      ...nextRank,
      userId,
      id: createId(),
    }));
    const input = { ...options, academyId: academy.id, discipline, items };
    const subject = promotions.map(({ standing }) => standing.displayName).join(', ');
    await diary.saveWrite(gradingRoutes.createBatch, input, { subject });
    if (refusedBatch?.input.discipline === discipline) await diary.discardWrite(refusedBatch.key);
  }

  return {
    query,
    refusedBatch,
    discipline,
    standings,
    nextRanks,
    promotions,
    setNextRank,
    changeDiscipline,
    saveBatch,
  };
}
