import type { OwnMark } from '@diario/core/api/marks';
import { formatRelativeDate } from '@diario/core/rules/format';
import { listUnloggedMarks } from '@diario/core/rules/roll-call';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import X from 'lucide-react-native/icons/x';
import { useRows } from '../../data/use-diary';
import { useOutcomeToast } from '../../data/use-outcome-toast';
import { useStoredText } from '../../data/use-stored-text';
import { useToday } from '../../data/use-today';
import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';
import { useGuardedPress } from '../../ui/use-guarded-press';
import { useSaveCheckIn } from '../check-ins/use-save-check-in';
import { useOwnMarks } from './use-own-marks';

const MAX_DISMISSED_COUNT = 100;

/** Offers a check-in for the latest class at which the user was marked but logged nothing. */
export function MarkOffer() {
  const today = useToday();
  const saveCheckIn = useSaveCheckIn(undefined);
  const reportOutcome = useOutcomeToast();
  const dismissed = useStoredText('dismissed-marks');
  const dismissedIds = dismissed.text?.split(',') ?? [];
  const mark = listUnloggedMarks(useOwnMarks(), useRows('checkins'), today).find(
    ({ id }) => !dismissedIds.includes(id),
  );
  const { handlePress } = useGuardedPress(() => mark && logMark(mark));
  if (!mark || dismissed.isLoading) return null;

  function dismissMark({ id }: OwnMark) {
    dismissed.saveText([...dismissedIds, id].slice(-MAX_DISMISSED_COUNT).join(','));
  }

  async function logMark(loggedMark: OwnMark) {
    const { academyId, sessionId, localDate, discipline, durationMin } = loggedMark;
    const save = saveCheckIn({ academyId, sessionId, localDate, discipline, durationMin });
    // Dismissing it too keeps the offer away if the check-in is deleted later.
    if (await reportOutcome(save, 'Check-in salvo.')) dismissMark(loggedMark);
  }

  return (
    <ListRow
      title="Registrar no meu diário"
      tone="accent"
      subtitle={`Na chamada: ${formatRelativeDate(mark.localDate, today).toLowerCase()}, ${mark.startTime} · ${mark.discipline}`}
      icon={CirclePlus}
      onPress={handlePress}
      actions={
        <IconButton
          label="Dispensar sugestão de check-in"
          icon={X}
          tone="muted"
          onPress={() => dismissMark(mark)}
        />
      }
    />
  );
}
