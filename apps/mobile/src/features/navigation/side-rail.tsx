import { router } from 'expo-router';
import { getFocusedRouteNameFromRoute, type NavigationState } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, useIsWide } from '../../ui/theme';
import { TabList, TABS, type Tab } from './tab-list';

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

/** The tab whose path contains the top route, or else the tab beneath the stack. */
function getSelectedTabName({ routes, index }: NavigationState): string {
  const [tabsRoute] = routes;
  const parentTab = TABS.find(({ name }) => routes[index]?.name.startsWith(`${name}/`));
  return parentTab?.name ?? (tabsRoute && getFocusedRouteNameFromRoute(tabsRoute)) ?? 'index';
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
      style={[styles.rail, { paddingTop: insets.top, paddingLeft: insets.left }]}
    >
      <TabList variant="rail" selectedName={selectedName} onSelect={openTab} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  layout: { flex: 1, flexDirection: 'row' },
  content: { flex: 1 },
  rail: { backgroundColor: colors.card, borderRightWidth: 1, borderColor: colors.line },
}));
