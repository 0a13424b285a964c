import type { BottomTabBarProps } from 'expo-router/js-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Flame from 'lucide-react-native/icons/flame';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';
import { Icon, type IconComponent } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createThemedStyles, radii, spacing, useIsWide } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useIsStaff } from '../academies/use-my-academies';

const RAIL_WIDTH = 216;
// Five labels must fit a 320-point screen.
const MAX_LABEL_SCALE = 1.1;

interface Tab {
  name: string;
  label: string;
  icon: IconComponent;
  isStaffOnly?: boolean;
}

export const TABS: Tab[] = [
  { name: 'index', label: 'Treino', icon: Flame },
  { name: 'biblioteca', label: 'Biblioteca', icon: BookOpen },
  { name: 'mural', label: 'Mural', icon: MessagesSquare },
  { name: 'painel', label: 'Painel', icon: ClipboardList, isStaffOnly: true },
  { name: 'perfil', label: 'Perfil', icon: UserRound },
];

/** A bottom bar on phones and a side rail on wide screens. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const isWide = useIsWide();
  const isStaff = useIsStaff();
  const selectedName = state.routes[state.index]?.name;
  const containerStyle = isWide
    ? [styles.rail, { paddingTop: insets.top, paddingLeft: insets.left }]
    : [
        styles.bar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ];

  return (
    <View role="navigation" style={containerStyle}>
      <View role="tablist" aria-label="Seções" style={isWide ? styles.railTabs : styles.barTabs}>
        {TABS.filter((tab) => isStaff || !tab.isStaffOnly).map((tab) => (
          <TabButton
            key={tab.name}
            tab={tab}
            isSelected={tab.name === selectedName}
            onPress={() => navigation.navigate(tab.name)}
          />
        ))}
      </View>
    </View>
  );
}

interface TabButtonProps {
  tab: Tab;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ tab, isSelected, onPress }: TabButtonProps) {
  const styles = useStyles();
  const isWide = useIsWide();
  const tone = isSelected ? 'accent' : 'muted';
  return (
    <Touchable
      role="tab"
      label={tab.label}
      aria-selected={isSelected}
      onPress={onPress}
      style={isWide ? [styles.railTab, isSelected && styles.selectedRailTab] : styles.barTab}
    >
      <Icon icon={tab.icon} size={24} tone={tone} />
      <Text
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={isWide ? undefined : MAX_LABEL_SCALE}
        style={[!isWide && styles.barLabel, isSelected && styles.selectedLabel]}
      >
        {tab.label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.line },
  barTabs: { flexDirection: 'row' },
  barTab: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  barLabel: { fontSize: 11, lineHeight: 14, fontWeight: '500' },
  rail: { backgroundColor: colors.card, borderRightWidth: 1, borderColor: colors.line },
  railTabs: { minWidth: RAIL_WIDTH, gap: spacing.xs, padding: spacing.md, paddingTop: spacing.xl },
  railTab: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.md,
  },
  selectedRailTab: { backgroundColor: colors.accentTint },
  selectedLabel: { fontWeight: '700' },
}));
