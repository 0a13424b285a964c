import { techniqueRoutes, type Technique } from '@diario/core/api/techniques';
import { isSameName } from '@diario/core/rules/search';
import { formatTechniqueSubtitle } from '@diario/core/rules/technique-text';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useAccount, useServices } from '../../data/contexts';
import { useOutcomeToast } from '../../data/use-outcome-toast';
import { Button } from '../../ui/button';
import { CheckboxRow } from '../../ui/checkbox-row';
import { EmptyState } from '../../ui/empty-state';
import { List, SearchQueryContext } from '../../ui/list';
import { ListRow } from '../../ui/list-row';
import { getRowPosition } from '../../ui/row-frame';
import { SearchField } from '../../ui/search-field';
import { Sheet } from '../../ui/sheet';
import { useDefaultDiscipline } from './use-default-discipline';
import { useTechniqueSearch } from './use-technique-search';

interface TechniquePickerSheetProps {
  title: string;
  subtitle?: string;
  /** The discipline of a technique created here; by default, the last one used. */
  discipline?: string;
  /** Turns the rows into checkboxes, for picking several. */
  selectedIds?: readonly string[];
  excludedIds?: readonly string[];
  /** Called with a technique that was pressed or created. The sheet does not close by itself. */
  onSelect: (techniqueId: string) => unknown;
  onClose: () => void;
}

export function TechniquePickerSheet({
  title,
  subtitle,
  discipline,
  selectedIds,
  excludedIds = [],
  onSelect,
  onClose,
}: TechniquePickerSheetProps) {
  const { diary } = useAccount();
  const { clock, createId } = useServices();
  const reportOutcome = useOutcomeToast();
  const defaultDiscipline = useDefaultDiscipline();
  const [query, setQuery] = useState('');
  const matches = useTechniqueSearch(query);
  const results = matches.filter(({ id }) => !excludedIds.includes(id));
  const name = query.trim();
  // Search ranks an exact name first.
  const isNewName = name !== '' && !isSameName(matches[0]?.name ?? '', name);

  async function createTechnique() {
    const input = {
      id: createId(),
      name,
      discipline: discipline || defaultDiscipline,
      createdAt: clock.now().toISOString(),
    };
    if (!(await reportOutcome(diary.saveWrite(techniqueRoutes.create, input)))) return;
    setQuery('');
    onSelect(input.id);
  }

  function renderRow({ item, index }: { item: Technique; index: number }) {
    const row = {
      ...getRowPosition(index, results.length),
      subtitle: formatTechniqueSubtitle(item),
    };
    return selectedIds ? (
      <CheckboxRow
        {...row}
        label={item.name}
        checked={selectedIds.includes(item.id)}
        onChange={() => onSelect(item.id)}
      />
    ) : (
      <ListRow {...row} title={item.name} onPress={() => onSelect(item.id)} />
    );
  }

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      scroll={false}
      onClose={onClose}
      footer={selectedIds && <Button label="Concluir" onPress={onClose} />}
    >
      <SearchField
        label="Buscar ou criar técnica"
        autoCapitalize="sentences"
        value={query}
        onChangeText={setQuery}
      />
      {isNewName && (
        <Button
          label={`Criar “${name}”`}
          icon={Plus}
          variant="tinted"
          compact
          onPress={createTechnique}
        />
      )}
      <SearchQueryContext value={query}>
        <List
          data={results}
          keyExtractor={(technique) => technique.id}
          renderItem={renderRow}
          empty={
            !isNewName && (
              <EmptyState
                title="Nenhuma técnica para escolher"
                message="Digite um nome para criar uma agora e complete os detalhes depois."
              />
            )
          }
        />
      </SearchQueryContext>
    </Sheet>
  );
}
