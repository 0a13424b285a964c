import { Tabs } from 'expo-router/js-tabs';
import { useIsWide } from '../../ui/theme';
import { TabBar, TABS } from './tab-bar';

export function TabsLayout() {
  const isWide = useIsWide();
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
