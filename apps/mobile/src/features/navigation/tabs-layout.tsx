import { Tabs } from 'expo-router/js-tabs';
import { useNavigationState } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useIsWide } from '../../ui/theme';
import { TabBar } from './tab-bar';
import { TABS } from './tab-list';

export function TabsLayout() {
  const isWide = useIsWide();
  return (
    <Tabs
      tabBar={(props) => !isWide && <TabBar {...props} />}
      screenLayout={({ route, children }) => <TabScene name={route.name}>{children}</TabScene>}
      screenOptions={{ headerShown: false }}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

/** A browser keeps the other tabs beneath the selected one, where the keyboard would reach them. */
function TabScene({ name, children }: { name: string; children: ReactNode }) {
  const isSelected = useNavigationState((state) => state.routes[state.index]?.name === name);
  return (
    <View style={StyleSheet.absoluteFill} {...(Platform.OS === 'web' && { inert: !isSelected })}>
      {children}
    </View>
  );
}
