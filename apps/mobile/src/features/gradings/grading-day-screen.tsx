import { formatCount } from '@diario/core/rules/format';
import { useState } from 'react';
import { useTodayInZone } from '../../data/use-today';
import { Button } from '../../ui/button';
import { goBack } from '../../ui/go-back';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { SectionList } from '../../ui/section-list';
import { useConfirm } from '../../ui/use-confirm';
import { useDiscardGuard } from '../../ui/use-discard-guard';
import { useToast } from '../../ui/use-toast';
import type { MyAcademy } from '../academies/use-my-academies';
import { DisciplineChips } from '../class-progress/discipline-chips';
import { NoStudentsState } from '../class-progress/no-students-state';
import { groupByEligibility } from '../class-progress/standing-lists';
import { useNameSearch } from '../memberships/use-members';
import { StaffGuard } from '../panel/staff-guard';
import { CandidateRow } from './candidate-row';
import { AdjustRankSheet, LadderSheet, ReviewSheet } from './promotion-sheets';
import {
  useGradingDay,
  type BatchOptions,
  type LadderChoice,
  type Promotion,
} from './use-grading-day';

const TITLE = 'Dia de graduação';

const CHANGE_DISCIPLINE_PROMPT = {
  title: 'Trocar de modalidade?',
  message: 'Os alunos escolhidos serão desmarcados.',
  confirmLabel: 'Trocar',
};

function GradingDay({ academy }: { academy: MyAcademy }) {
  const confirm = useConfirm();
  const showToast = useToast();
  const today = useTodayInZone(academy.timeZone);
  const gradingDay = useGradingDay(academy);
  const { discipline, promotions, refusedBatch, setNextRank } = gradingDay;
  const hasSelection = promotions.length > 0;
  const { allowLeave } = useDiscardGuard(hasSelection);
  const [searchText, setSearchText] = useState('');
  const [adjusted, setAdjusted] = useState<Promotion>();
  const [ladderChoice, setLadderChoice] = useState<LadderChoice>();
  const [isReviewing, setIsReviewing] = useState(false);
  // A search also finds those who practise only other disciplines.
  const candidates = useNameSearch(gradingDay.standings, searchText).filter(
    ({ isInDiscipline, userId }) => isInDiscipline || searchText || gradingDay.nextRanks[userId],
  );

  async function changeDiscipline(name: string) {
    if (!hasSelection || (await confirm(CHANGE_DISCIPLINE_PROMPT)))
      gradingDay.changeDiscipline(name);
  }

  async function saveBatch(options: BatchOptions) {
    await gradingDay.saveBatch(options);
    setIsReviewing(false);
    showToast(formatCount(promotions.length, 'graduação registrada.', 'graduações registradas.'));
    allowLeave();
    goBack();
  }

  return (
    <Screen
      title={TITLE}
      subtitle="Escolha quem recebe grau ou faixa"
      back
      scroll={false}
      footer={
        <Button
          label={
            hasSelection ? `Continuar com ${formatCount(promotions.length, 'aluno')}` : 'Continuar'
          }
          disabled={!hasSelection}
          onPress={() => setIsReviewing(true)}
        />
      }
    >
      <SearchField label="Buscar aluno" value={searchText} onChangeText={setSearchText} />
      <SectionList
        sections={groupByEligibility(candidates)}
        header={
          <>
            {refusedBatch && (
              <Notice message="Esta lista não foi aceita. Confira os alunos e registre de novo." />
            )}
            <DisciplineChips
              hideLabel
              disciplines={academy.disciplines}
              value={discipline}
              onChange={changeDiscipline}
            />
          </>
        }
        renderRow={(standing, position) => (
          <CandidateRow
            {...position}
            standing={standing}
            selectedRank={gradingDay.nextRanks[standing.userId]}
            onSelect={(rank) => setNextRank(standing.userId, rank)}
            onAdjust={setAdjusted}
            onAskLadder={setLadderChoice}
          />
        )}
        empty={<NoStudentsState query={gradingDay.query} searchText={searchText} />}
      />
      {adjusted && (
        <AdjustRankSheet
          {...adjusted}
          onChange={(rank) => setNextRank(adjusted.standing.userId, rank)}
          onClose={() => setAdjusted(undefined)}
        />
      )}
      {ladderChoice && (
        <LadderSheet
          {...ladderChoice}
          onChange={(rank) => setNextRank(ladderChoice.standing.userId, rank)}
          onClose={() => setLadderChoice(undefined)}
        />
      )}
      {isReviewing && (
        <ReviewSheet
          discipline={discipline}
          promotions={promotions}
          today={today}
          initialOptions={refusedBatch?.input}
          onSave={saveBatch}
          onClose={() => setIsReviewing(false)}
        />
      )}
    </Screen>
  );
}

export function GradingDayScreen() {
  return <StaffGuard title={TITLE}>{(academy) => <GradingDay academy={academy} />}</StaffGuard>;
}
