import { lessonRoutes } from '@diario/core/api/lessons';
import { formatTechniqueSubtitle } from '@diario/core/rules/technique-text';
import { formatClassSubtitle } from '@diario/core/rules/timetable';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Video from 'lucide-react-native/icons/video';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { QueryEmptyState } from '../../data/query-empty-state';
import { useTable } from '../../data/use-diary';
import { useToday } from '../../data/use-today';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-frame';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useConfirm } from '../../ui/use-confirm';
import { StaffGuard } from '../panel/staff-guard';
import { SyncBadge } from '../sync-status/sync-badge';
import { useUndoableDelete } from '../sync-status/use-undoable-delete';
import { TechniquePickerSheet } from '../techniques/technique-picker-sheet';
import type { AcademySession } from '../timetable/use-classes';
import { useClassLessons, type ClassLesson } from './use-class-lessons';
import { useLessonClass } from './use-lesson-class';

const TITLE = 'Técnica da aula';
const EXPLANATION =
  'A técnica vai para o mural, sem as suas anotações, e aparece no check-in de quem veio.';

function LessonRow({ lesson: { id, technique } }: { lesson: ClassLesson }) {
  const deleteWithUndo = useUndoableDelete();
  const removeLesson = () =>
    deleteWithUndo(lessonRoutes.remove, { id }, 'Saiu desta aula, mas continua no mural.');
  return (
    <ListRow
      title={technique.name}
      subtitle={
        <Column gap="xs">
          <Text variant="caption" tone="muted">
            {formatTechniqueSubtitle(technique)}
          </Text>
          <SyncBadge rowId={id} />
        </Column>
      }
      actions={<IconButton label={`Tirar ${technique.name}`} icon={X} onPress={removeLesson} />}
    />
  );
}

function ClassLessons({ session }: { session: AcademySession }) {
  const { localDate, addLesson } = useLessonClass();
  const lessons = useClassLessons(session.id, localDate);
  const techniquesById = useTable('techniques');
  const today = useToday();
  const confirm = useConfirm();
  const [isPicking, setIsPicking] = useState(false);

  async function pickTechnique(techniqueId: string) {
    const wallAcademyId = techniquesById.get(techniqueId)?.academyId ?? session.academyId;
    if (wallAcademyId !== session.academyId) {
      const isConfirmed = await confirm({
        title: 'Mudar de mural?',
        message: 'Essa técnica está no mural de outra academia, e sai de lá com os comentários.',
        confirmLabel: 'Mudar',
      });
      if (!isConfirmed) return;
    }
    setIsPicking(false);
    await addLesson(techniqueId);
  }

  function filmTechnique() {
    const params = { sessionId: session.id, localDate };
    router.navigate({ pathname: '/painel/tecnica-da-aula/nova', params });
  }

  return (
    <Screen
      title={TITLE}
      subtitle={formatClassSubtitle({ ...session, localDate }, today)}
      back
      footer={
        <>
          <Button
            label="Escolher da biblioteca"
            icon={BookOpen}
            variant="tinted"
            onPress={() => setIsPicking(true)}
          />
          <Button label="Filmar nova técnica" icon={Video} onPress={filmTechnique} />
        </>
      }
    >
      {lessons.length === 0 ? (
        <EmptyState icon={Video} title="O que você ensinou?" message={EXPLANATION} />
      ) : (
        <>
          <Text tone="muted">{EXPLANATION}</Text>
          <RowGroup>
            {lessons.map((lesson) => (
              <LessonRow key={lesson.id} lesson={lesson} />
            ))}
          </RowGroup>
        </>
      )}
      {isPicking && (
        <TechniquePickerSheet
          title="Escolher técnica"
          discipline={session.discipline}
          excludedIds={lessons.map(({ technique }) => technique.id)}
          onSelect={pickTechnique}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Screen>
  );
}

export function LessonScreen() {
  const { session, query } = useLessonClass();
  if (session) return <ClassLessons session={session} />;
  return (
    <StaffGuard title={TITLE}>
      {() => (
        <Screen title={TITLE} back>
          <QueryEmptyState
            query={query}
            title="Não encontramos essa aula"
            message="Volte e abra a chamada da aula."
          />
        </Screen>
      )}
    </StaffGuard>
  );
}
