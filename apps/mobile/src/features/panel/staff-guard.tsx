import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { Fragment, type ReactNode } from 'react';
import { QueryEmptyState } from '../../data/query-empty-state';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import type { MyAcademy } from '../academies/use-my-academies';
import { useStaffAcademy } from '../academies/use-selected-academy';

interface StaffGuardProps {
  /** The title of the screen shown while there is no academy. */
  title: string;
  back?: boolean;
  children: (academy: MyAcademy) => ReactNode;
}

/** Renders a panel screen for the selected academy, or says why there is none. */
export function StaffGuard({ title, back = true, children }: StaffGuardProps) {
  const { academy, query } = useStaffAcademy();
  if (academy) return <Fragment key={academy.id}>{children(academy)}</Fragment>;
  return (
    <Screen title={title} back={back}>
      <QueryEmptyState
        query={query}
        icon={ClipboardList}
        title="O painel é dos professores"
        message="Cadastre sua academia ou peça a quem é responsável por ela para mudar seu papel."
        action={{ label: 'Minhas academias', onPress: () => router.push('/academias') }}
      />
    </Screen>
  );
}

export function OwnerGuard({ title, children }: Omit<StaffGuardProps, 'back'>) {
  const refusal = (
    <Screen title={title} back>
      <EmptyState
        icon={ClipboardList}
        title="Só para responsáveis"
        message="Peça a mudança a quem é responsável pela academia."
      />
    </Screen>
  );
  return (
    <StaffGuard title={title}>
      {(academy) => (academy.role === 'owner' ? children(academy) : refusal)}
    </StaffGuard>
  );
}
