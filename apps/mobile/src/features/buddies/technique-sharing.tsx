import { techniqueRoutes, type Technique } from '@diario/core/api/techniques';
import { useState } from 'react';
import { useAccount } from '../../data/contexts';
import { useOutcomeToast } from '../../data/use-outcome-toast';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useConfirm } from '../../ui/use-confirm';
import { useMyAcademies, type MyAcademy } from '../academies/use-my-academies';
import { AcademyChoiceButton } from './academy-choice-button';
import { SendTechniqueSheet } from './send-technique-sheet';

const BUTTON_PROPS = { variant: 'tinted', compact: true, fill: true } as const;

/** Puts an own technique on a wall, takes it off, or sends it to a buddy. */
export function TechniqueSharing({ technique }: { technique: Technique }) {
  const { diary } = useAccount();
  const wallAcademy = useMyAcademies().academies.find(({ id }) => id === technique.academyId);
  const confirm = useConfirm();
  const reportOutcome = useOutcomeToast();
  const [isSending, setIsSending] = useState(false);

  function setWall(academyId: string | null) {
    const visibility = academyId ? 'academy' : 'private';
    return reportOutcome(
      diary.saveWrite(techniqueRoutes.update, { id: technique.id, visibility, academyId }),
    );
  }

  async function shareOnWall(academy: MyAcademy) {
    const isConfirmed = await confirm({
      title: 'Compartilhar no mural?',
      message: `Quem treina em ${academy.name} poderá ver e salvar a técnica, com as mídias. Suas anotações continuam só suas.`,
      confirmLabel: 'Compartilhar',
    });
    if (isConfirmed) await setWall(academy.id);
  }

  async function removeFromWall() {
    const isConfirmed = await confirm({
      title: 'Tirar do mural?',
      message: 'A publicação e os comentários serão excluídos. Quem já salvou fica com a cópia.',
      confirmLabel: 'Tirar',
      destructive: true,
    });
    if (isConfirmed) await setWall(null);
  }

  return (
    <Column gap="sm">
      <Row wrap>
        {technique.visibility === 'academy' ? (
          <Button {...BUTTON_PROPS} label="Tirar do mural" onPress={removeFromWall} />
        ) : (
          <AcademyChoiceButton
            {...BUTTON_PROPS}
            label="Compartilhar no mural"
            onChoose={shareOnWall}
          />
        )}
        <Button {...BUTTON_PROPS} label="Enviar a parceiro" onPress={() => setIsSending(true)} />
      </Row>
      {wallAcademy && (
        <Text variant="caption" tone="muted">{`No mural de ${wallAcademy.name}`}</Text>
      )}
      {isSending && (
        <SendTechniqueSheet technique={technique} onClose={() => setIsSending(false)} />
      )}
    </Column>
  );
}
