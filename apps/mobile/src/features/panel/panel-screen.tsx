import { formatCount } from '@diario/core/rules/format';
import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Flag from 'lucide-react-native/icons/flag';
import Megaphone from 'lucide-react-native/icons/megaphone';
import QrCode from 'lucide-react-native/icons/qr-code';
import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Contact from 'lucide-react-native/icons/contact';
import ListChecks from 'lucide-react-native/icons/list-checks';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Users from 'lucide-react-native/icons/users';
import { Children, type ReactNode } from 'react';
import { useFocusedInterval } from '../../data/use-focused-interval';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { ListRow, type ListRowProps } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-frame';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { useIsWide } from '../../ui/theme';
import { AcademySelector } from '../academies/academy-selector';
import { useMyAcademies } from '../academies/use-my-academies';
import { useStaffAcademy } from '../academies/use-selected-academy';
import { REQUEST_POLL_INTERVAL_MS } from '../memberships/use-members';
import { ReportCountBadge } from '../moderation/report-count-badge';
import { ROLL_CALL_PATH } from '../roll-call/navigation';
import { buildTimetablePath } from '../timetable/navigation';
import { SetupNotice } from './setup-notice';
import { StaffGuard } from './staff-guard';

const MIN_SECTION_WIDTH = 300;

function PanelLink({ href, ...rowProps }: ListRowProps & { href: string }) {
  return <ListRow {...rowProps} chevron onPress={() => router.push(href)} />;
}

/** Stacks its children on a phone, and puts them side by side on a wide screen. */
function SectionColumns({ children }: { children: ReactNode }) {
  if (!useIsWide()) return children;
  return (
    <Row wrap gap="lg" align="flex-start">
      {Children.map(children, (section) => (
        <Column fill style={{ minWidth: MIN_SECTION_WIDTH }}>
          {section}
        </Column>
      ))}
    </Row>
  );
}

/** A component of its own, so that opening a link does not render the panel again. */
function JoinRequestPoller() {
  useMyAcademies(useFocusedInterval(REQUEST_POLL_INTERVAL_MS));
  return null;
}

function Panel() {
  const selection = useStaffAcademy();
  return (
    <StaffGuard title="Painel" back={false}>
      {({ id, role, pendingCount = 0 }) => (
        <Screen
          title="Painel"
          wide
          footer={
            <Button label="Chamada" icon={ListChecks} onPress={() => router.push(ROLL_CALL_PATH)} />
          }
        >
          <AcademySelector selection={selection} />
          <SetupNotice academyId={id} />
          <SectionColumns>
            <Section title="Turma">
              <RowGroup>
                <PanelLink
                  title="Membros"
                  icon={Users}
                  href="/painel/membros"
                  trailing={
                    pendingCount > 0 && <Badge label={formatCount(pendingCount, 'pedido')} />
                  }
                />
                <PanelLink title="Alunos sem conta" icon={Contact} href="/painel/sem-conta" />
                <PanelLink title="Presença" icon={ChartColumn} href="/painel/presenca" />
                <PanelLink title="Progresso da turma" icon={TrendingUp} href="/painel/progresso" />
                <PanelLink title="Dia de graduação" icon={Award} href="/painel/graduacao" />
              </RowGroup>
            </Section>
            <Section title="Mural">
              <RowGroup>
                <PanelLink title="Publicar aviso" icon={Megaphone} href="/painel/aviso" />
                <PanelLink title="Elogiar aluno" icon={Sparkles} href="/painel/elogio" />
                <PanelLink
                  title="Denúncias"
                  icon={Flag}
                  href="/painel/denuncias"
                  trailing={<ReportCountBadge academyId={id} />}
                />
              </RowGroup>
            </Section>
            <Section title="Academia">
              <RowGroup>
                <PanelLink title="Horários" icon={CalendarDays} href={buildTimetablePath(id)} />
                <PanelLink title="Convidar alunos" icon={QrCode} href="/painel/convite" />
                {role === 'owner' && (
                  <PanelLink title="Ajustes da academia" icon={Settings} href="/painel/ajustes" />
                )}
              </RowGroup>
            </Section>
          </SectionColumns>
        </Screen>
      )}
    </StaffGuard>
  );
}

export function PanelScreen() {
  return (
    <>
      <JoinRequestPoller />
      <Panel />
    </>
  );
}
