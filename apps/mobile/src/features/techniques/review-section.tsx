import { findTechniqueToReview, formatTimeSince } from '@diario/core/rules/technique-review';
import { useMemo } from 'react';
import { useTable } from '../../data/use-diary';
import { useToday } from '../../data/use-today';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { TechniqueThumbnail } from '../media/technique-thumbnail';
import { openTechnique } from './navigation';
import { usePracticeById } from './use-practice';

export function ReviewSection() {
  const techniques = useTable('techniques');
  const practiceById = usePracticeById();
  const today = useToday();
  const suggestion = useMemo(
    () => findTechniqueToReview(techniques.values(), practiceById, today),
    [techniques, practiceById, today],
  );
  if (!suggestion) return null;

  const { technique, lastDate } = suggestion;
  return (
    <Section title="Para revisar">
      <ListRow
        leading={<TechniqueThumbnail techniqueId={technique.id} />}
        title={technique.name}
        subtitle={lastDate ? `Treinada ${formatTimeSince(lastDate, today)}` : 'Ainda não treinada'}
        chevron
        onPress={() => openTechnique(technique.id)}
      />
    </Section>
  );
}
