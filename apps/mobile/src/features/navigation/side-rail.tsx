import { router } from 'expo-router';
import { getFocusedRouteNameFromRoute, type NavigationState } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, useIsWide } from '../../ui/theme';
import { TabList, type Tab } from './tab-list';

/** By the first segment of a route's name. Routes that belong to no single tab are absent. */
const TAB_NAMES_BY_SEGMENT: Record<string, string> = {
  repertorio: 'biblioteca',
  tecnica: 'biblioteca',
  publicacao: 'mural',
  'treinos-do-dia': 'mural',
  painel: 'painel',
  ajustes: 'perfil',
  bloqueados: 'perfil',
  'editar-perfil': 'perfil',
  evolucao: 'perfil',
  'excluir-conta': 'perfil',
  exportar: 'perfil',
  faixas: 'perfil',
  graduacao: 'perfil',
  historico: 'perfil',
  importar: 'perfil',
  parceiros: 'perfil',
};

interface SideRailLayoutProps {
  /** The state of the root stack, whose first route holds the tabs. */
  state: NavigationState;
  children: ReactNode;
}

/** Puts the rail beside the whole stack, so that it stays on the screens that a tab opens. */
export function SideRailLayout({ state, children }: SideRailLayoutProps) {
  const styles = useStyles();
  const isWide = useIsWide();
  return (
    <View style={styles.layout}>
      {isWide && <SideRail selectedName={getSelectedTabName(state)} />}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

/** The tab that the top route belongs to, or else the tab beneath the stack. */
function getSelectedTabName({ routes, index }: NavigationState): string {
  const [tabsRoute] = routes;
  const [segment = ''] = routes[index]?.name.split('/') ?? [];
  return (
    TAB_NAMES_BY_SEGMENT[segment] ??
    (tabsRoute && getFocusedRouteNameFromRoute(tabsRoute)) ??
    'index'
  );
}

function openTab({ path }: Tab) {
  if (router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}

function SideRail({ selectedName }: { selectedName: string }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      style={[
        styles.rail,
        { paddingTop: insets.top, paddingBottom: insets.bottom, paddingLeft: insets.left },
      ]}
    >
      {/* A large phone in landscape is wide, and can be shorter than five tabs. */}
      <ScrollView alwaysBounceVertical={false} scrollsToTop={false}>
        <TabList variant="rail" selectedName={selectedName} onSelect={openTab} />
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  layout: { flex: 1, flexDirection: 'row' },
  content: { flex: 1 },
  rail: { backgroundColor: colors.card, borderRightWidth: 1, borderColor: colors.line },
}));
