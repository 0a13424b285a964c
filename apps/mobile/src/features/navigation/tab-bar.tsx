import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useCallback } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../ui/theme';
import { TabList, type Tab } from './tab-list';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const openTab = useCallback(({ name }: Tab) => navigation.navigate(name), [navigation]);
  return (
    <View
      role="navigation"
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <TabList variant="bar" selectedName={state.routes[state.index]?.name} onSelect={openTab} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.line },
}));
