import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import QrCode from 'lucide-react-native/icons/qr-code';
import { Notice } from '../../ui/notice';
import { useMemberQuery } from '../memberships/use-members';
import { openTimetable } from '../timetable/navigation';
import { useSessions } from '../timetable/use-classes';

/** The next step of a new academy: its timetable, then its first students. */
export function SetupNotice({ academyId }: { academyId: string }) {
  const { sessions, query: sessionQuery } = useSessions();
  const memberQuery = useMemberQuery(academyId);

  if (sessionQuery.data && !sessions.some((session) => session.academyId === academyId)) {
    return (
      <Notice
        icon={CalendarDays}
        title="Comece pelos horários"
        message="A chamada e o check-in dos alunos usam as aulas da semana."
        action={{ label: 'Cadastrar aulas', onPress: () => openTimetable(academyId) }}
      />
    );
  }
  if (memberQuery.data?.items.length === 1) {
    return (
      <Notice
        icon={QrCode}
        title="Agora, chame a turma"
        message="Mande o link no grupo da academia ou imprima o QR code."
        action={{ label: 'Ver convite', onPress: () => router.push('/painel/convite') }}
      />
    );
  }
  return null;
}
