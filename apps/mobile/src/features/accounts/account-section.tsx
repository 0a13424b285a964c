import { accountRoutes } from '@diario/core/api/accounts';
import { formatCount } from '@diario/core/rules/format';
import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useAccountManager } from '../../data/contexts';
import { useQuery } from '../../data/use-query';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-frame';
import { Section } from '../../ui/section';
import { useConfirm } from '../../ui/use-confirm';
import { useUnsentCount } from '../sync-status/use-unsent-count';
import { PrivacySheet } from './privacy-sheet';

function formatSignOutMessage(unsentCount: number): string {
  if (unsentCount === 0)
    return 'Seu diário está salvo na sua conta e volta quando você entrar de novo.';
  return `Há ${formatCount(unsentCount, 'registro')} aguardando envio. O que não foi enviado fica neste aparelho até você entrar de novo com esta conta.`;
}

export function AccountSection() {
  const accountManager = useAccountManager();
  const confirm = useConfirm();
  const email = useQuery(accountRoutes.get, {}).data?.email;
  const unsentCount = useUnsentCount();
  const [isPrivacyOpen, setIsPrivacyOpen] = useState(false);

  async function signOut() {
    const message = formatSignOutMessage(unsentCount);
    if (!(await confirm({ title: 'Sair agora?', message, confirmLabel: 'Sair da conta' }))) return;
    // The next sign-in starts at Home, not in Settings.
    router.dismissTo('/');
    await accountManager.signOut();
  }

  return (
    <Section title="Conta" detail={email ?? undefined}>
      <RowGroup>
        <ListRow
          title="Privacidade"
          icon={ShieldCheck}
          chevron
          onPress={() => setIsPrivacyOpen(true)}
        />
        <ListRow title="Sair" icon={LogOut} onPress={signOut} />
        <ListRow
          title="Excluir conta"
          icon={Trash}
          tone="error"
          chevron
          onPress={() => router.push('/excluir-conta')}
        />
      </RowGroup>
      {isPrivacyOpen && <PrivacySheet onClose={() => setIsPrivacyOpen(false)} />}
    </Section>
  );
}
