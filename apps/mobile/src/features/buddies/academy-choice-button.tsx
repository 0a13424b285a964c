import { router } from 'expo-router';
import { useState } from 'react';
import { getErrorMessage } from '../../data/error-message';
import { ActionSheet } from '../../ui/action-sheet';
import { Button, type ButtonProps } from '../../ui/button';
import { useToast } from '../../ui/use-toast';
import { useMyAcademies, type MyAcademy } from '../academies/use-my-academies';

interface AcademyChoiceButtonProps extends Omit<ButtonProps, 'onPress'> {
  onChoose: (academy: MyAcademy) => unknown;
}

/** For an action that needs an academy. It asks which one only when the user has several. */
export function AcademyChoiceButton({ onChoose, ...button }: AcademyChoiceButtonProps) {
  const { academies, query } = useMyAcademies();
  const showToast = useToast();
  const [isOpen, setIsOpen] = useState(false);

  function chooseAcademy() {
    if (!query.data) return showToast(getErrorMessage(query.error));
    if (academies.length > 1) return setIsOpen(true);
    if (academies[0]) return onChoose(academies[0]);
    const action = { label: 'Buscar', onPress: () => router.navigate('/academias/buscar') };
    showToast('Entre em uma academia primeiro.', { action });
  }

  return (
    <>
      <Button {...button} busy={!query.data && !query.error} onPress={chooseAcademy} />
      {isOpen && (
        <ActionSheet
          title="Em qual academia?"
          actions={academies.map((academy) => ({
            label: academy.name,
            description: academy.city,
            onPress: () => onChoose(academy),
          }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
