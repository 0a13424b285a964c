import { copyRoutes } from '@diario/core/api/buddies';
import type { Person } from '@diario/core/api/profile';
import type { Technique } from '@diario/core/api/techniques';
import { isWriteTo } from '@diario/core/sync/queued-write';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useAccount, useServices } from '../../data/contexts';
import { QueryEmptyState } from '../../data/query-empty-state';
import { useDiary } from '../../data/use-diary';
import { useOutcomeToast } from '../../data/use-outcome-toast';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { ListSheet } from '../../ui/list-sheet';
import type { RowPosition } from '../../ui/row-frame';
import { useTechniqueMedia } from '../media/use-technique-media';
import { PersonAvatar } from '../memberships/person-avatar';
import { SyncBadge } from '../sync-status/sync-badge';
import { useBuddies } from './use-buddies';

interface RecipientRowProps extends RowPosition {
  person: Person;
  techniqueId: string;
  /** A send completed before this instant can be repeated. */
  openedAt: string;
}

function RecipientRow({ person, techniqueId, openedAt, ...position }: RecipientRowProps) {
  const { diary } = useAccount();
  const { createId } = useServices();
  const reportOutcome = useOutcomeToast();
  const mediaItems = useTechniqueMedia(techniqueId);
  const copyWrite = useDiary(({ queue }) =>
    queue
      .filter((write) => isWriteTo(copyRoutes.create, write))
      .filter(({ input }) => input.techniqueId === techniqueId && input.toUserId === person.userId)
      .find(({ appliedAt }) => !appliedAt || appliedAt >= openedAt),
  );

  const hasUnsentMedia = mediaItems.some(({ row }) => !row);
  const isApplied = !!copyWrite?.appliedAt;
  const syncBadge = copyWrite && <SyncBadge rowId={copyWrite.input.id} />;

  function sendTechnique() {
    const mediaIds = mediaItems.map(({ id }) => id);
    const input = { id: createId(), techniqueId, toUserId: person.userId, mediaIds };
    return reportOutcome(
      diary.saveWrite(copyRoutes.create, input, { subject: person.displayName }),
    );
  }

  return (
    <ListRow
      {...position}
      title={person.displayName}
      picture={<PersonAvatar person={person} />}
      subtitle={isApplied && hasUnsentMedia ? 'Aguardando o envio das mídias' : syncBadge}
      trailing={isApplied && !hasUnsentMedia && <Badge label="Enviada" tone="done" icon={Check} />}
      actions={
        !copyWrite && (
          <Button
            label="Enviar"
            accessibilityLabel={`Enviar para ${person.displayName}`}
            variant="tinted"
            compact
            onPress={sendTechnique}
          />
        )
      }
    />
  );
}

interface SendTechniqueSheetProps {
  technique: Technique;
  onClose: () => void;
}

export function SendTechniqueSheet({ technique, onClose }: SendTechniqueSheetProps) {
  const { buddies, query } = useBuddies();
  const { clock } = useServices();
  const [openedAt] = useState(() => clock.now().toISOString());

  function openBuddies() {
    onClose();
    router.navigate('/parceiros');
  }

  const emptyState = (
    <QueryEmptyState
      query={query}
      title="Você ainda não tem parceiros"
      message="Adicione um colega da academia. Quando ele aceitar, vocês podem trocar técnicas."
      action={{ label: 'Ver parceiros', variant: 'tinted', onPress: openBuddies }}
    />
  );
  return (
    <ListSheet
      title="Enviar a parceiro"
      subtitle="Vai uma cópia com as mídias, sem as suas anotações."
      onClose={onClose}
      items={buddies}
      renderRow={(item, position) => (
        <RecipientRow
          {...position}
          person={item.person}
          techniqueId={technique.id}
          openedAt={openedAt}
        />
      )}
      empty={emptyState}
    />
  );
}
