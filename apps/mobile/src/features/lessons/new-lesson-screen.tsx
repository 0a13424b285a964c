import type { TechniqueContent } from '@diario/core/api/techniques';
import { useDraft } from '../../data/use-draft';
import { goBack } from '../../ui/go-back';
import { BLANK_TECHNIQUE_FIELDS, TechniqueForm } from '../techniques/technique-form';
import type { RowDraft } from '../techniques/use-draft-form';
import { LessonScreen } from './lesson-screen';
import { useLessonClass } from './use-lesson-class';

/** The technique editor, whose result also becomes the class's lesson. */
export function NewLessonScreen() {
  const { session, addLesson } = useLessonClass();
  // Its own draft, so that a private technique left half written is never published from here.
  const draft = useDraft<RowDraft<TechniqueContent>>('techniques/lesson');
  if (!session) return <LessonScreen />;
  if (!draft) return null;
  return (
    <TechniqueForm
      title="Nova técnica da aula"
      draft={draft}
      initialValues={{ ...BLANK_TECHNIQUE_FIELDS, discipline: session.discipline }}
      onSaved={(id) => void addLesson(id).then(goBack)}
    />
  );
}
