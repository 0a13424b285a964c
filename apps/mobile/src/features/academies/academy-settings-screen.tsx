import { academyRoutes } from '@diario/core/api/academies';
import type { Member } from '@diario/core/api/memberships';
import { MINUTE_MS } from '@diario/core/rules/clock';
import { formatInviteCode } from '@diario/core/rules/invite-codes';
import { router } from 'expo-router';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useOnlineAction } from '../../data/use-online-action';
import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-frame';
import { Screen } from '../../ui/screen';
import { useRunIfFocused } from '../../ui/use-run-if-focused';
import { MemberPicker } from '../memberships/member-picker';
import { OwnerGuard } from '../panel/staff-guard';
import { AcademyCard } from './academy-card';
import type { MyAcademy } from './use-my-academies';

const TITLE = 'Ajustes da academia';

function AcademySettings({ academy }: { academy: MyAcademy }) {
  const { id, name, inviteCode = '', membershipId } = academy;
  const runAction = useOnlineAction();
  const runIfFocused = useRunIfFocused();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function renewInviteCode() {
    const confirmation = {
      title: 'Gerar novo código?',
      message: 'O código, o link e o QR code atuais deixam de valer. Quem já entrou continua.',
      confirmLabel: 'Gerar código',
    };
    return runAction(
      academyRoutes.renewInviteCode,
      { id },
      { confirmation, successMessage: 'Novo código gerado.' },
    );
  }

  async function transferAcademy({ userId, displayName }: Member) {
    const confirmation = {
      title: `Transferir para ${displayName}?`,
      message: 'Essa pessoa passa a ser responsável pela academia, e você continua como professor.',
      confirmLabel: 'Transferir',
    };
    const options = { confirmation, successMessage: 'Academia transferida.' };
    if (await runAction(academyRoutes.transfer, { id, userId }, options))
      runIfFocused(() => router.dismissTo('/painel'));
  }

  async function closeAcademy() {
    const confirmation = {
      title: `Encerrar ${name}?`,
      message:
        'O mural, os horários, as chamadas e os alunos sem conta são apagados para sempre. Cada membro fica com o próprio diário.',
      confirmLabel: 'Encerrar',
      destructive: true,
    };
    // Deleting years of posts can exceed the default timeout.
    const options = { confirmation, successMessage: 'Academia encerrada.', timeoutMs: MINUTE_MS };
    if (await runAction(academyRoutes.close, { id }, options))
      runIfFocused(() => router.dismissTo('/'));
  }

  return (
    <Screen title={TITLE} back>
      <AcademyCard academy={academy}>
        <Button
          compact
          variant="tinted"
          label="Editar dados"
          onPress={() => router.push('/painel/dados')}
        />
      </AcademyCard>
      <RowGroup>
        <ListRow
          title="Gerar novo código de convite"
          subtitle={`O atual é ${formatInviteCode(inviteCode)}`}
          icon={RefreshCw}
          onPress={renewInviteCode}
        />
        <ListRow
          title="Transferir academia"
          subtitle="Outro membro passa a ser responsável"
          icon={ArrowRightLeft}
          onPress={() => setIsPickerOpen(true)}
        />
      </RowGroup>
      <ListRow title="Encerrar academia" icon={Trash} tone="error" onPress={closeAcademy} />
      {isPickerOpen && (
        <MemberPicker
          title="Transferir para"
          academyId={id}
          isEligible={(member) => !member.isRoster && member.id !== membershipId}
          onSelect={transferAcademy}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}

export function AcademySettingsScreen() {
  return (
    <OwnerGuard title={TITLE}>{(academy) => <AcademySettings academy={academy} />}</OwnerGuard>
  );
}
