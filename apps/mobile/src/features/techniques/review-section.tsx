import type { LocalDate } from '@diario/core/rules/dates';
import {
  chooseTechniqueToReview,
  formatTimeSince,
  type ReviewSuggestion,
} from '@diario/core/rules/technique-review';
import { memo } from 'react';
import { useDiary } from '../../data/use-diary';
import { useToday } from '../../data/use-today';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { TechniqueThumbnail } from '../media/technique-thumbnail';
import { openTechnique } from './navigation';

/** Memoized, since most saves leave the suggestion as it is. */
const Suggestion = memo(function Suggestion({
  technique,
  lastDate,
  today,
}: ReviewSuggestion & { today: LocalDate }) {
  return (
    <Section title="Para revisar">
      <ListRow
        picture={<TechniqueThumbnail techniqueId={technique.id} />}
        title={technique.name}
        subtitle={lastDate ? `Treinada ${formatTimeSince(lastDate, today)}` : 'Ainda não treinada'}
        chevron
        onPress={() => openTechnique(technique.id)}
      />
    </Section>
  );
});

export function ReviewSection() {
  const candidates = useDiary((view) => view.summary.reviewCandidates);
  const today = useToday();
  const suggestion = chooseTechniqueToReview(candidates, today);
  return suggestion && <Suggestion {...suggestion} today={today} />;
}
