import { copyRoutes } from '@diario/core/api/buddies';
import type { SharedTechnique } from '@diario/core/api/posts';
import { isWriteTo } from '@diario/core/sync/queued-write';
import Check from 'lucide-react-native/icons/check';
import { useMemo } from 'react';
import { useAccount, useServices } from '../../data/contexts';
import { useDiary, useRows } from '../../data/use-diary';
import { useOutcomeToast } from '../../data/use-outcome-toast';
import { Button } from '../../ui/button';
import { SyncBadge } from '../sync-status/sync-badge';
import { openTechnique } from '../techniques/navigation';

interface SaveTechniqueButtonProps {
  technique: SharedTechnique;
  variant: 'plain' | 'tinted';
}

/** Queues a copy of a wall technique, and opens the copy once the library has it. */
export function SaveTechniqueButton({ technique, variant }: SaveTechniqueButtonProps) {
  const { id: techniqueId } = technique;
  const { diary, userId } = useAccount();
  const { createId } = useServices();
  const reportOutcome = useOutcomeToast();
  const library = useRows('techniques');
  const copies = useMemo(
    () =>
      library.filter(({ id, copiedFromId }) => id === techniqueId || copiedFromId === techniqueId),
    [library, techniqueId],
  );
  // Media attached before the save reach the copy by themselves, however late they are uploaded.
  const saved = copies.find(
    (copy) =>
      copy.id === techniqueId ||
      technique.media.every(
        ({ createdAt }) => createdAt <= (copy.savedFromWallAt ?? copy.createdAt),
      ),
  );
  const pendingCopy = useDiary(({ pendingWrites }) =>
    pendingWrites
      .filter((write) => isWriteTo(copyRoutes.create, write))
      .find(({ input }) => input.techniqueId === techniqueId && input.toUserId === userId),
  );

  function saveCopy() {
    const input = { id: createId(), techniqueId, toUserId: userId };
    return reportOutcome(diary.saveWrite(copyRoutes.create, input));
  }

  if (saved) {
    const openSaved = () => openTechnique(saved.id);
    return (
      <Button
        label="Na sua biblioteca"
        icon={Check}
        variant={variant}
        compact
        onPress={openSaved}
      />
    );
  }
  if (pendingCopy) return <SyncBadge rowId={pendingCopy.input.id} />;
  const label = copies.length > 0 ? 'Salvar as mídias novas' : 'Salvar na minha biblioteca';
  return <Button label={label} variant={variant} compact onPress={saveCopy} />;
}
