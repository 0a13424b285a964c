import type { Standing } from '@diario/core/rules/class-progress';
import { formatCount } from '@diario/core/rules/format';
import { findAmbiguousProposals, proposeNextRank } from '@diario/core/rules/next-rank';
import { useState } from 'react';
import { useTodayInZone } from '../../data/use-today';
import { Button } from '../../ui/button';
import { goBack } from '../../ui/go-back';
import { Column, Row } from '../../ui/layout';
import { SearchQueryContext } from '../../ui/list';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { useIsWide } from '../../ui/theme';
import { useConfirm } from '../../ui/use-confirm';
import { useDiscardGuard } from '../../ui/use-discard-guard';
import { useToast } from '../../ui/use-toast';
import type { MyAcademy } from '../academies/use-my-academies';
import { DisciplineChips } from '../class-progress/discipline-chips';
import { NoStudentsState } from '../class-progress/no-students-state';
import { useNameSearch } from '../memberships/use-members';
import { StaffGuard } from '../panel/staff-guard';
import { CandidateList, CandidateTable } from './candidate-lists';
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
  const isWide = useIsWide();
  const confirm = useConfirm();
  const showToast = useToast();
  const today = useTodayInZone(academy.timeZone);
  const gradingDay = useGradingDay(academy);
  const { discipline, nextRanks, promotions, refusedBatch, setNextRank } = gradingDay;
  const hasSelection = promotions.length > 0;
  const { allowLeave } = useDiscardGuard(hasSelection);
  const [searchText, setSearchText] = useState('');
  const [adjusted, setAdjusted] = useState<Promotion>();
  const [ladderChoice, setLadderChoice] = useState<LadderChoice>();
  const [isReviewing, setIsReviewing] = useState(false);
  // A search also finds those who practise only other disciplines.
  const candidates = useNameSearch(gradingDay.standings, searchText).filter(
    ({ isInDiscipline, userId }) => isInDiscipline || searchText || nextRanks[userId],
  );

  function adjustRank(standing: Standing) {
    setAdjusted({ standing, nextRank: nextRanks[standing.userId] ?? proposeNextRank(standing) });
  }

  function toggleStudent(standing: Standing) {
    const proposals = findAmbiguousProposals(standing);
    const proposedRank = proposeNextRank(standing);
    if (nextRanks[standing.userId]) setNextRank(standing.userId, undefined);
    else if (proposals) setLadderChoice({ standing, ...proposals });
    else if (proposedRank.belt) setNextRank(standing.userId, proposedRank);
    else adjustRank(standing);
  }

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

  const listProps = {
    candidates,
    nextRanks,
    onToggle: toggleStudent,
    onAdjust: adjustRank,
    empty: <NoStudentsState query={gradingDay.query} searchText={searchText} />,
  };
  const searchField = (
    <SearchField label="Buscar aluno" value={searchText} onChangeText={setSearchText} />
  );
  const disciplineChips = (
    <DisciplineChips
      hideLabel
      disciplines={academy.disciplines}
      value={discipline}
      onChange={changeDiscipline}
    />
  );
  const refusalNotice = refusedBatch && (
    <Notice message="Esta lista não foi aceita. Confira os alunos e registre de novo." />
  );

  return (
    <Screen
      title={TITLE}
      subtitle="Escolha quem recebe grau ou faixa"
      back
      wide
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
      <SearchQueryContext value={searchText}>
        {isWide ? (
          <>
            {refusalNotice}
            <Row gap="lg">
              <Column fill>{searchField}</Column>
              <Column fill>{disciplineChips}</Column>
            </Row>
            <CandidateTable {...listProps} />
          </>
        ) : (
          <>
            {searchField}
            <CandidateList
              {...listProps}
              header={
                <>
                  {refusalNotice}
                  {disciplineChips}
                </>
              }
            />
          </>
        )}
      </SearchQueryContext>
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
