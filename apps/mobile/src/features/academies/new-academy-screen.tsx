import { academyRoutes } from '@diario/core/api/academies';
import { router } from 'expo-router';
import { useState } from 'react';
import { useServices } from '../../data/contexts';
import { useOnlineWrite } from '../../data/use-online-write';
import { useMyDisciplines } from '../belts/use-my-disciplines';
import { AcademyFormScreen } from './academy-form-screen';
import { useSelectedAcademy } from './use-selected-academy';

export function NewAcademyScreen() {
  // One id for the screen, so that a retry after a lost reply creates no second academy.
  const [id] = useState(useServices().createId);
  const sendWrite = useOnlineWrite();
  const { selectAcademy } = useSelectedAcademy();
  const disciplines = useMyDisciplines().map((row) => row.discipline);
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

  function openPanel() {
    selectAcademy(id);
    router.dismissTo('/painel');
  }

  return (
    <AcademyFormScreen
      title="Nova academia"
      subtitle="Você será responsável por ela"
      submitLabel="Criar academia"
      initialValues={{ name: '', city: '', disciplines, timeZone }}
      onSave={(values) => sendWrite(academyRoutes.create, { ...values, id })}
      onSaved={openPanel}
    />
  );
}
