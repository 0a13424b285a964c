import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import { useWatch } from 'react-hook-form';
import { ChipGroup } from '../../ui/chip-group';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { useMyAcademies } from '../academies/use-my-academies';
import { setCheckInValues, type CheckInFieldProps } from './check-in-values';

const NO_ACADEMY_OPTION = { value: null, label: 'Sem academia' };

const VISIBILITY_OPTIONS = [
  { value: 'private', label: 'Só eu', icon: Lock },
  { value: 'academy', label: 'Mural da academia', icon: Users },
] as const;

const AUDIENCE_TEXTS = {
  unlinked: 'Só você vê este treino.',
  private: 'Conta como presença do dia. A anotação é só sua.',
  academy: 'Os membros veem a modalidade, a duração e a anotação, mas não as técnicas.',
};

function useAudience({ form }: CheckInFieldProps) {
  const [academyId = null, visibility = 'private'] = useWatch({
    control: form.control,
    name: ['academyId', 'visibility'],
  });
  return { academyId, visibility };
}

/** The academy that the check-in counts for, and whether its wall shows it. */
export function AudienceFields({ form }: CheckInFieldProps) {
  const { academies } = useMyAcademies();
  const { academyId, visibility } = useAudience({ form });

  function selectAcademy(selectedId: string | null) {
    if (selectedId !== academyId)
      setCheckInValues(form, { academyId: selectedId, sessionId: null });
  }

  return (
    <>
      {academies.length > 0 && (
        <ChipGroup
          label="Academia"
          options={[
            ...academies.map(({ id, name }) => ({ value: id, label: name })),
            NO_ACADEMY_OPTION,
          ]}
          value={academyId}
          onChange={selectAcademy}
        />
      )}
      {(visibility === 'academy' || academies.some(({ id }) => id === academyId)) && (
        <SegmentedControl
          label="Quem vê"
          hideLabel
          options={VISIBILITY_OPTIONS}
          value={visibility}
          onChange={(value) => setCheckInValues(form, { visibility: value })}
        />
      )}
    </>
  );
}

/** Says in one line who sees what. */
export function AudienceLine({ form }: CheckInFieldProps) {
  const { academyId, visibility } = useAudience({ form });
  return (
    <Text variant="caption" tone="muted" aria-live="polite">
      {AUDIENCE_TEXTS[academyId ? visibility : 'unlinked']}
    </Text>
  );
}
