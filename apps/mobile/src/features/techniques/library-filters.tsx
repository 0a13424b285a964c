import type { Technique } from '@diario/core/api/techniques';
import { compareNames } from '@diario/core/rules/collation';
import { filterByDiscipline } from '@diario/core/rules/disciplines';
import { deduplicateNames } from '@diario/core/rules/search';
import {
  listUsedDisciplines,
  listUsedPositions,
  listUsedTags,
} from '@diario/core/rules/technique-names';
import type { TechniqueFilters } from '@diario/core/rules/technique-search';
import Star from 'lucide-react-native/icons/star';
import { memo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../ui/chip';
import { listNameOptions } from '../../ui/option';
import { SelectChip } from '../../ui/select-chip';
import { spacing } from '../../ui/theme';

interface FilterChipProps {
  label: string;
  names: readonly string[];
  value: string | undefined;
  onChange: (name: string | undefined) => void;
}

function FilterChip({ label, names, value, onChange }: FilterChipProps) {
  // The selected name stays listed after its last technique is gone, so that it can be cleared.
  const sortedNames = deduplicateNames(value ? [value, ...names] : names).sort(compareNames);
  if (sortedNames.length === 0) return null;
  return (
    <SelectChip
      label={label}
      options={listNameOptions(sortedNames)}
      value={value}
      onChange={onChange}
      onClear={() => onChange(undefined)}
    />
  );
}

interface LibraryFiltersProps {
  techniques: readonly Technique[];
  filters: TechniqueFilters;
  onChange: (filters: TechniqueFilters) => void;
}

/** Memoized, so that typing a search does not list the options again. */
export const LibraryFilters = memo(function LibraryFilters({
  techniques,
  filters,
  onChange,
}: LibraryFiltersProps) {
  const inDiscipline = filters.discipline
    ? filterByDiscipline(techniques, filters.discipline)
    : techniques;
  const disciplines = listUsedDisciplines(techniques);
  const hasFavorites = techniques.some((technique) => technique.isFavorite);
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label="Filtros"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {(hasFavorites || filters.isFavorite) && (
        <Chip
          role="checkbox"
          label="Favoritas"
          hideLabel
          icon={Star}
          selected={filters.isFavorite}
          onPress={() => onChange({ ...filters, isFavorite: !filters.isFavorite })}
        />
      )}
      <FilterChip
        label="Modalidade"
        names={disciplines.length > 1 ? disciplines : []}
        value={filters.discipline}
        onChange={(discipline) => onChange({ ...filters, discipline })}
      />
      <FilterChip
        label="Posição"
        names={listUsedPositions(inDiscipline)}
        value={filters.position}
        onChange={(position) => onChange({ ...filters, position })}
      />
      <FilterChip
        label="Tags"
        names={listUsedTags(inDiscipline)}
        value={filters.tag}
        onChange={(tag) => onChange({ ...filters, tag })}
      />
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  // Extends over the screen's gutters, so that the chips scroll to its edges.
  scroller: { marginHorizontal: -spacing.xl },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.xl },
});
