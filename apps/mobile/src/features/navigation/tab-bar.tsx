import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';
import { createThemedStyles } from '../../ui/theme';
import { TabList } from './tab-list';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View
      role="navigation"
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <TabList
        variant="bar"
        selectedName={state.routes[state.index]?.name}
        onSelect={({ name }) => navigation.navigate(name)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.line },
}));
