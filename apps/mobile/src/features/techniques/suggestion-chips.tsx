import Plus from 'lucide-react-native/icons/plus';
import { Chip } from '../../ui/chip';
import { ChipRow } from '../../ui/chip-group';

interface SuggestionChipsProps {
  names: readonly string[];
  onSelect: (name: string) => void;
}

export function SuggestionChips({ names, onSelect }: SuggestionChipsProps) {
  if (names.length === 0) return null;
  return (
    <ChipRow role="group" aria-label="Sugestões">
      {names.map((name) => (
        <Chip key={name} label={name} icon={Plus} onPress={() => onSelect(name)} />
      ))}
    </ChipRow>
  );
}
