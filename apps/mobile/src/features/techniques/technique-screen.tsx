import type { TechniqueNote } from '@diario/core/api/notes';
import type { Technique } from '@diario/core/api/techniques';
import { compareNewestFirst } from '@diario/core/rules/technique-search';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useRow, useRows } from '../../data/use-diary';
import { useToday } from '../../data/use-today';
import { Column } from '../../ui/layout';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { DeliveryNotice } from '../media/delivery-notice';
import { MediaCarousel } from '../media/media-carousel';
import { TechniqueSharing } from '../buddies/technique-sharing';
import { LinksSection } from './links-section';
import { MissingTechniqueScreen } from './missing-technique-screen';
import { NoteItem } from './note-item';
import { NoteSheet } from './note-sheet';
import { TechniqueActions } from './technique-actions';
import { TechniqueOverview } from './technique-overview';
import { useUpdateTechnique } from './use-update-technique';

export function TechniqueScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const technique = useRow('techniques', id);
  return technique ? (
    <TechniqueDetail key={id} technique={technique} />
  ) : (
    <MissingTechniqueScreen />
  );
}

function TechniqueDetail({ technique }: { technique: Technique }) {
  const { id, isUnread } = technique;
  const today = useToday();
  const allNotes = useRows('notes');
  const notes = useMemo(
    () => allNotes.filter((note) => note.techniqueId === id).sort(compareNewestFirst),
    [allNotes, id],
  );
  const [noteSheet, setNoteSheet] = useState<{ note?: TechniqueNote } | null>(null);

  const updateTechnique = useUpdateTechnique();
  const markAsRead = useEffectEvent(() => updateTechnique({ id, isUnread: false }));
  useEffect(() => {
    if (isUnread) void markAsRead();
  }, [isUnread]);

  return (
    <Screen
      title={technique.name}
      hideTitle
      back
      scroll={false}
      actions={<TechniqueActions technique={technique} />}
    >
      <List
        data={notes}
        keyExtractor={(note) => note.id}
        renderItem={({ item }) => (
          <NoteItem note={item} today={today} onEdit={() => setNoteSheet({ note: item })} />
        )}
        header={
          <Column gap="lg">
            <MediaCarousel techniqueId={id} />
            {technique.copiedFromId !== null && <DeliveryNotice techniqueId={id} />}
            <TechniqueOverview technique={technique} />
            <TechniqueSharing technique={technique} />
            <Section
              title="Anotações"
              action={{
                label: 'Adicionar',
                accessibilityLabel: 'Adicionar anotação',
                onPress: () => setNoteSheet({}),
              }}
            />
          </Column>
        }
        footer={<LinksSection technique={technique} />}
        empty={
          <Text tone="muted">
            Guarde aqui os detalhes da aula, links e o que funcionou no sparring. Só você vê.
          </Text>
        }
      />
      {noteSheet && (
        <NoteSheet techniqueId={id} note={noteSheet.note} onClose={() => setNoteSheet(null)} />
      )}
    </Screen>
  );
}
