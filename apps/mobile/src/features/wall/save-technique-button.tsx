import { copyRoutes } from '@diario/core/api/buddies';
import type { SharedTechnique } from '@diario/core/api/posts';
import type { Technique } from '@diario/core/api/techniques';
import { compareNewestFirst } from '@diario/core/rules/technique-search';
import type { MediaItem } from '@diario/core/sync/media/media-items';
import { isWriteTo } from '@diario/core/sync/queued-write';
import Check from 'lucide-react-native/icons/check';
import { useMemo } from 'react';
import { useAccount, useServices } from '../../data/contexts';
import { useDiary, useRows } from '../../data/use-diary';
import { useOutcomeToast } from '../../data/use-outcome-toast';
import { Button } from '../../ui/button';
import { useTechniqueMedia } from '../media/use-technique-media';
import { SyncBadge } from '../sync-status/sync-badge';
import { openTechnique } from '../techniques/navigation';

interface SaveTechniqueButtonProps {
  technique: SharedTechnique;
  variant: 'plain' | 'tinted';
}

/** The technique itself for its owner, and otherwise the latest copy, which saving again completes. */
function findSavedTechnique(library: readonly Technique[], techniqueId: string) {
  return library
    .filter(({ id, copiedFromId }) => id === techniqueId || copiedFromId === techniqueId)
    .sort(compareNewestFirst)[0];
}

/** A copied file keeps its `createdAt`. One that was uploaded before the save may have been deleted. */
function hasNewMedia(source: SharedTechnique, copy: Technique, copyMedia: readonly MediaItem[]) {
  return source.media.some(
    ({ createdAt, updatedAt }) =>
      updatedAt > (copy.savedFromWallAt ?? copy.createdAt) &&
      !copyMedia.some((item) => item.createdAt === createdAt),
  );
}

/** Queues a copy of a wall technique, and opens the copy once the library has it. */
export function SaveTechniqueButton({ technique, variant }: SaveTechniqueButtonProps) {
  const { id: techniqueId } = technique;
  const { diary, userId } = useAccount();
  const { createId } = useServices();
  const reportOutcome = useOutcomeToast();
  const library = useRows('techniques');
  const saved = useMemo(() => findSavedTechnique(library, techniqueId), [library, techniqueId]);
  const savedMedia = useTechniqueMedia(saved?.id ?? techniqueId);
  const pendingCopy = useDiary(({ pendingWrites }) =>
    pendingWrites
      .filter((write) => isWriteTo(copyRoutes.create, write))
      .find(({ input }) => input.techniqueId === techniqueId && input.toUserId === userId),
  );

  function saveCopy() {
    const input = { id: createId(), techniqueId, toUserId: userId };
    return reportOutcome(diary.saveWrite(copyRoutes.create, input));
  }

  if (saved && (saved.id === techniqueId || !hasNewMedia(technique, saved, savedMedia))) {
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
  const label = saved ? 'Salvar as mídias novas' : 'Salvar na minha biblioteca';
  return <Button label={label} variant={variant} compact onPress={saveCopy} />;
}
