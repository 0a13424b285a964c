import { techniqueRoutes, type Technique } from '@diario/core/api/techniques';
import { formatTechniqueSummary } from '@diario/core/rules/technique-text';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useShareText } from '../../data/use-share-text';
import { MenuButton } from '../../ui/action-sheet';
import { goBack } from '../../ui/go-back';
import { IconButton } from '../../ui/icon-button';
import { useConfirm } from '../../ui/use-confirm';
import { useUndoableDelete } from '../sync-status/use-undoable-delete';

/** The buttons in the header of a technique's screen. */
export function TechniqueActions({ technique }: { technique: Technique }) {
  const { id } = technique;
  const shareText = useShareText();
  const confirm = useConfirm();
  const deleteWithUndo = useUndoableDelete();

  async function deleteTechnique() {
    const isConfirmed = await confirm({
      title: `Excluir “${technique.name}”?`,
      message: 'As anotações, as fotos, os vídeos e os áudios dela também serão excluídos.',
      confirmLabel: 'Excluir',
      destructive: true,
    });
    if (!isConfirmed) return;
    if (await deleteWithUndo(techniqueRoutes.remove, { id }, 'Técnica excluída.')) goBack();
  }

  return (
    <>
      <IconButton
        label="Compartilhar resumo"
        icon={Share2}
        onPress={() => shareText(formatTechniqueSummary(technique))}
      />
      <IconButton
        label="Editar técnica"
        icon={Pencil}
        onPress={() => router.navigate(`/tecnica/${id}/editar`)}
      />
      <MenuButton
        label="Mais opções"
        title={technique.name}
        actions={[
          { label: 'Excluir técnica', icon: Trash, destructive: true, onPress: deleteTechnique },
        ]}
      />
    </>
  );
}
