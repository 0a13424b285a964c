import { rosterRoutes } from '@diario/core/api/roster';
import { formatCount } from '@diario/core/rules/format';
import { assertValidNameList, parseNameList } from '@diario/core/rules/name-list';
import { normalizeForSearch } from '@diario/core/rules/search';
import { prepareWrite } from '@diario/core/sync/prepared-write';
import { useMemo, useState } from 'react';
import { useAccount, useServices } from '../../data/contexts';
import { getErrorMessage } from '../../data/error-message';
import { CheckboxRow } from '../../ui/checkbox-row';
import { goBack } from '../../ui/go-back';
import { List } from '../../ui/list';
import { getRowPosition } from '../../ui/row-frame';
import { Screen } from '../../ui/screen';
import { SubmitButton } from '../../ui/submit-button';
import { TextField } from '../../ui/text-field';
import { useDiscardGuard } from '../../ui/use-discard-guard';
import { useToast } from '../../ui/use-toast';
import { useStudents } from '../class-progress/use-students';
import { StaffGuard } from '../panel/staff-guard';
import { useRoster } from './use-roster';

const TITLE = 'Adicionar alunos';

/** The normalized names of the academy's members and roster entries, archived ones included. */
function useKnownNames(academyId: string): Set<string> {
  const students = useStudents(academyId).data?.items;
  const { entries } = useRoster(academyId);
  return useMemo(() => {
    const people = [...(students ?? []), ...entries];
    return new Set(people.map(({ displayName }) => normalizeForSearch(displayName)));
  }, [students, entries]);
}

function AddStudents({ academyId }: { academyId: string }) {
  const { diary } = useAccount();
  const { createId } = useServices();
  const showToast = useToast();
  const knownNames = useKnownNames(academyId);
  const [text, setText] = useState('');
  const [choices, setChoices] = useState(new Map<string, boolean>());
  const [errorMessage, setErrorMessage] = useState<string>();
  const { allowLeave } = useDiscardGuard(text.trim() !== '');

  // A known name is left out unless it is ticked, since two students can share a name.
  const candidates = parseNameList(text).map((name) => {
    const isKnown = knownNames.has(normalizeForSearch(name));
    return { name, isKnown, isSelected: choices.get(name) ?? !isKnown };
  });
  const names = candidates.filter(({ isSelected }) => isSelected).map(({ name }) => name);

  function changeText(nextText: string) {
    setText(nextText);
    setErrorMessage(undefined);
  }

  async function saveStudents() {
    try {
      assertValidNameList(names);
      const entries = names.map((displayName) => ({ id: createId(), academyId, displayName }));
      await diary.saveWrites(entries.map((entry) => prepareWrite(rosterRoutes.create, entry)));
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
      return;
    }
    showToast(formatCount(names.length, 'aluno adicionado.', 'alunos adicionados.'));
    allowLeave();
    goBack();
  }

  return (
    <Screen
      title={TITLE}
      subtitle="Para quem não tem conta"
      back
      scroll={false}
      footer={
        <SubmitButton
          label={names.length > 0 ? `Adicionar ${formatCount(names.length, 'aluno')}` : 'Adicionar'}
          errorMessage={errorMessage}
          onPress={saveStudents}
        />
      }
    >
      <List
        header={
          <TextField
            label="Nomes"
            hint="Um por linha. Pode colar a lista do WhatsApp ou de uma planilha."
            multiline
            numberOfLines={6}
            autoCapitalize="words"
            autoCorrect={false}
            value={text}
            onChangeText={changeText}
          />
        }
        data={candidates}
        keyExtractor={({ name }) => name}
        renderItem={({ item: { name, isKnown, isSelected }, index }) => (
          <CheckboxRow
            {...getRowPosition(index, candidates.length)}
            label={name}
            subtitle={isKnown ? 'Já há alguém com esse nome na academia' : undefined}
            checked={isSelected}
            onChange={(isChecked) => setChoices(new Map(choices).set(name, isChecked))}
          />
        )}
      />
    </Screen>
  );
}

export function AddStudentsScreen() {
  return <StaffGuard title={TITLE}>{({ id }) => <AddStudents academyId={id} />}</StaffGuard>;
}
