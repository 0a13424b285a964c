import { sessionRoutes } from '@diario/core/api/timetable';
import { formatDate } from '@diario/core/rules/format';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useOnlineAction } from '../../data/use-online-action';
import { useToday } from '../../data/use-today';
import { ActionSheet, type MenuAction } from '../../ui/action-sheet';
import type { AcademyClass } from './use-classes';

interface ClassMenuProps {
  academyClass: AcademyClass;
  onEdit: () => void;
  onClose: () => void;
}

export function ClassMenu({ academyClass, onEdit, onClose }: ClassMenuProps) {
  const { id, localDate, discipline, startTime, isCancelled } = academyClass;
  const runAction = useOnlineAction();
  const isPast = localDate < useToday();
  const cancellation = { id, date: localDate };
  const scope = academyClass.date ? undefined : 'Vale para todas as semanas';

  const cancelAction: MenuAction = {
    label: `Cancelar em ${formatDate(localDate, 'dd/MM')}`,
    description: isPast ? undefined : 'Os alunos veem o aviso na tela Treino',
    icon: CalendarX,
    onPress: () =>
      runAction(sessionRoutes.cancelDate, cancellation, { successMessage: 'Aula cancelada.' }),
  };
  const restoreAction: MenuAction = {
    label: 'Desfazer cancelamento',
    icon: CalendarCheck,
    onPress: () =>
      runAction(sessionRoutes.restoreDate, cancellation, { successMessage: 'Aula mantida.' }),
  };

  function deleteSession() {
    const confirmation = {
      title: 'Excluir esta aula dos horários?',
      message: 'Os check-ins e as chamadas já feitos continuam valendo.',
      confirmLabel: 'Excluir',
      destructive: true,
    };
    return runAction(
      sessionRoutes.remove,
      { id },
      { confirmation, successMessage: 'Aula excluída.' },
    );
  }

  return (
    <ActionSheet
      title={`${startTime} ${discipline}`}
      onClose={onClose}
      actions={[
        isCancelled ? restoreAction : cancelAction,
        { label: 'Editar aula', description: scope, icon: Pencil, onPress: onEdit },
        {
          label: 'Excluir aula',
          description: scope,
          icon: Trash,
          destructive: true,
          onPress: deleteSession,
        },
      ]}
    />
  );
}
