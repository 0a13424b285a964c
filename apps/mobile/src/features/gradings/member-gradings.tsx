import { gradingRoutes, type Grading } from '@diario/core/api/gradings';
import type { Member } from '@diario/core/api/memberships';
import type { Page } from '@diario/core/api/route';
import { applyGradingWrite } from '@diario/core/sync/overlays/gradings';
import type { QueuedWrite } from '@diario/core/sync/queued-write';
import Award from 'lucide-react-native/icons/award';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useCallback, useState } from 'react';
import { useAccount } from '../../data/contexts';
import { useOutcomeToast } from '../../data/use-outcome-toast';
import { useQuery } from '../../data/use-query';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/row-frame';
import { Section } from '../../ui/section';
import { useConfirm } from '../../ui/use-confirm';
import type { MyAcademy } from '../academies/use-my-academies';
import { GradingRow } from '../belts/grading-row';
import { StaffGradingSheet } from './staff-grading-sheet';

const NO_GRADINGS: Page<Grading> = { items: [], next: null };

const UNDO_PROMPT = {
  title: 'Desfazer graduação?',
  message: 'Ela sai do histórico do aluno e do mural.',
  confirmLabel: 'Desfazer',
  destructive: true,
};

function useConfirmedGradings({ academyId, userId }: Member): Grading[] {
  const applyWrite = useCallback(
    (page: Page<Grading>, write: QueuedWrite) =>
      applyGradingWrite(page, write, { academyId, userId }),
    [academyId, userId],
  );
  const options = { applyWrite, initialReply: NO_GRADINGS };
  return useQuery(gradingRoutes.listConfirmed, { academyId, userId }, options).data?.items ?? [];
}

/** Records, corrects and undoes another member's gradings. */
export function MemberGradings({ academy, member }: { academy: MyAcademy; member: Member }) {
  const { userId, diary } = useAccount();
  const confirm = useConfirm();
  const reportOutcome = useOutcomeToast();
  const gradings = useConfirmedGradings(member);
  const [sheet, setSheet] = useState<{ original?: Grading }>();
  if (member.userId === userId) return null;

  async function undoGrading({ id }: Grading) {
    if (!(await confirm(UNDO_PROMPT))) return;
    const write = diary.saveWrite(gradingRoutes.remove, { id }, { subject: member.displayName });
    await reportOutcome(write, 'Graduação desfeita.');
  }

  return (
    <>
      <Button label="Registrar graduação" icon={Award} onPress={() => setSheet({})} />
      {gradings.length > 0 && (
        <Section title="Graduações na academia">
          <RowGroup>
            {gradings.map((grading) => (
              <GradingRow
                key={grading.id}
                grading={grading}
                actions={[
                  {
                    label: 'Corrigir',
                    icon: Pencil,
                    onPress: () => setSheet({ original: grading }),
                  },
                  {
                    label: 'Desfazer graduação',
                    icon: Undo2,
                    destructive: true,
                    onPress: () => undoGrading(grading),
                  },
                ]}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {sheet && (
        <StaffGradingSheet
          {...sheet}
          academy={academy}
          member={member}
          onClose={() => setSheet(undefined)}
        />
      )}
    </>
  );
}
