import { academyRoutes } from '@diario/core/api/academies';
import { pickChangedFields } from '../../data/changed-fields';
import { useOnlineWrite } from '../../data/use-online-write';
import { goBack } from '../../ui/go-back';
import { OwnerGuard } from '../panel/staff-guard';
import { AcademyFormScreen } from './academy-form-screen';
import type { MyAcademy } from './use-my-academies';

const TITLE = 'Dados da academia';

function AcademyEditor({ academy }: { academy: MyAcademy }) {
  const { id, name, city, disciplines, timeZone } = academy;
  const initialValues = { name, city, disciplines, timeZone };
  const sendWrite = useOnlineWrite();
  return (
    <AcademyFormScreen
      title={TITLE}
      submitLabel="Salvar"
      initialValues={initialValues}
      onSave={(values) =>
        sendWrite(academyRoutes.update, { ...pickChangedFields(initialValues, values), id })
      }
      onSaved={goBack}
    />
  );
}

export function EditAcademyScreen() {
  return <OwnerGuard title={TITLE}>{(academy) => <AcademyEditor academy={academy} />}</OwnerGuard>;
}
