import { disciplineRoutes } from '@diario/core/api/disciplines';
import { profileRoutes } from '@diario/core/api/profile';
import { getBeltLadder } from '@diario/core/rules/belt-ladders';
import { getInitialRank } from '@diario/core/rules/belts';
import { toLocalDate } from '@diario/core/rules/dates';
import { useState } from 'react';
import { useAccount, useServices } from '../../data/contexts';
import { ProfileStep, type ProfileAnswers } from './profile-step';
import { RanksStep, type DisciplineAnswer } from './ranks-step';

const DEFAULT_ANSWERS: ProfileAnswers = { displayName: '', disciplines: [], weeklyGoal: 3 };

function buildDefaultAnswer(discipline: string): DisciplineAnswer {
  const { belt, degree } = getInitialRank(discipline);
  return { discipline, currentBelt: belt, currentDegree: degree };
}

/** Rendered in place of the navigator until the account has a profile. */
export function OnboardingScreen() {
  const { diary } = useAccount();
  const { clock, createId } = useServices();
  const [profile, setProfile] = useState(DEFAULT_ANSWERS);
  const [ranks, setRanks] = useState<DisciplineAnswer[]>([]);
  const [step, setStep] = useState<'profile' | 'ranks'>('profile');

  async function saveAnswers(
    { displayName, weeklyGoal }: ProfileAnswers,
    answers: DisciplineAnswer[],
  ) {
    // An interrupted attempt may have left disciplines, which would override these answers.
    for (const id of diary.view.getValue().tables.disciplines.keys()) {
      await diary.saveWrite(disciplineRoutes.remove, { id });
    }
    const baselineDate = toLocalDate(clock.now());
    for (const answer of answers) {
      await diary.saveWrite(disciplineRoutes.create, { ...answer, id: createId(), baselineDate });
    }
    // Last, because the profile's existence ends onboarding.
    await diary.saveWrite(profileRoutes.save, { displayName, weeklyGoal });
  }

  async function submitProfile(answers: ProfileAnswers) {
    const nextRanks = answers.disciplines.map(
      (name) => ranks.find(({ discipline }) => discipline === name) ?? buildDefaultAnswer(name),
    );
    if (!answers.disciplines.some(getBeltLadder)) return saveAnswers(answers, nextRanks);
    setProfile(answers);
    setRanks(nextRanks);
    setStep('ranks');
  }

  function returnToProfile(answers: DisciplineAnswer[]) {
    setRanks(answers);
    setStep('profile');
  }

  return step === 'profile' ? (
    <ProfileStep defaultValues={profile} onSubmit={submitProfile} />
  ) : (
    <RanksStep
      defaultRanks={ranks}
      onBack={returnToProfile}
      onSubmit={(answers) => saveAnswers(profile, answers)}
    />
  );
}
