import { techniqueRoutes, type Technique } from '@diario/core/api/techniques';
import type { LinkField } from '@diario/core/rules/technique-links';
import { formatTechniqueSummary } from '@diario/core/rules/technique-text';
import { router } from 'expo-router';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import Shield from 'lucide-react-native/icons/shield';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTable } from '../../data/use-diary';
import { useShareText } from '../../data/use-share-text';
import { MenuButton } from '../../ui/action-sheet';
import { goBack } from '../../ui/go-back';
import { IconButton } from '../../ui/icon-button';
import { useConfirm } from '../../ui/use-confirm';
import { useUndoableDelete } from '../sync-status/use-undoable-delete';
import { TechniquePickerSheet } from './technique-picker-sheet';
import { useUpdateTechnique } from './use-update-technique';

const LINK_ACTIONS = {
  followUpIds: {
    label: 'Adicionar continuação',
    description: 'O que vem depois desta técnica',
    icon: CornerDownRight,
  },
  counterIds: {
    label: 'Adicionar contra-ataque',
    description: 'O que responde a esta técnica',
    icon: Shield,
  },
};

/** The buttons in the header of a technique's screen. */
export function TechniqueActions({ technique }: { technique: Technique }) {
  const { id } = technique;
  const techniquesById = useTable('techniques');
  const shareText = useShareText();
  const confirm = useConfirm();
  const deleteWithUndo = useUndoableDelete();
  const updateTechnique = useUpdateTechnique();
  const [linkField, setLinkField] = useState<LinkField | null>(null);

  function addLink(field: LinkField, targetId: string) {
    setLinkField(null);
    const existingIds = technique[field].filter((linkedId) => techniquesById.has(linkedId));
    return updateTechnique({ id, [field]: [...existingIds, targetId] });
  }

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
          { ...LINK_ACTIONS.followUpIds, onPress: () => setLinkField('followUpIds') },
          { ...LINK_ACTIONS.counterIds, onPress: () => setLinkField('counterIds') },
          { label: 'Excluir técnica', icon: Trash, destructive: true, onPress: deleteTechnique },
        ]}
      />
      {linkField && (
        <TechniquePickerSheet
          title={LINK_ACTIONS[linkField].label}
          discipline={technique.discipline}
          excludedIds={[id, ...technique[linkField]]}
          onSelect={(targetId) => addLink(linkField, targetId)}
          onClose={() => setLinkField(null)}
        />
      )}
    </>
  );
}
