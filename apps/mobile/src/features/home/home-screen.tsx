import { formatLongDate } from '@diario/core/rules/format';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { useToday } from '../../data/use-today';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { useMyAcademies } from '../academies/use-my-academies';
import { MarkOffer } from '../roll-call/mark-offer';
import { RollCallShortcuts } from '../roll-call/roll-call-shortcuts';
import { ReviewSection } from '../techniques/review-section';
import { TodaysClasses } from '../timetable/todays-classes';
import { UnreadAnnouncement } from '../wall/unread-announcement';
import { FirstSteps } from './first-steps';
import { TodaysCheckIns } from './todays-check-ins';
import { WeekCard } from './week-card';

function AcademySections() {
  if (useMyAcademies().academies.length === 0) return null;
  return (
    <>
      <RollCallShortcuts />
      <MarkOffer />
      <UnreadAnnouncement />
      <TodaysClasses />
    </>
  );
}

/** Renders before the diary is loaded, so each row that it shows must be in the `DiaryPreview`. */
export function HomeScreen() {
  const today = useToday();
  return (
    <Screen
      title="Treino"
      overline={formatLongDate(today)}
      footer={<Button label="Check-in" icon={Check} onPress={() => router.navigate('/check-in')} />}
    >
      <WeekCard />
      <AcademySections />
      <TodaysCheckIns />
      <ReviewSection />
      <FirstSteps />
    </Screen>
  );
}
