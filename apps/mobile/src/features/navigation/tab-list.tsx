import BookOpen from 'lucide-react-native/icons/book-open';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Flame from 'lucide-react-native/icons/flame';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import UserRound from 'lucide-react-native/icons/user-round';
import { memo } from 'react';
import { View } from 'react-native';
import { Icon, type IconComponent } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createThemedStyles, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useIsStaff } from '../academies/use-my-academies';

const RAIL_WIDTH = 96;
// Five labels must fit a 320-point screen.
const MAX_LABEL_SCALE = 1.1;

export interface Tab {
  name: string;
  path: string;
  label: string;
  icon: IconComponent;
  isStaffOnly?: boolean;
}

export const TABS: Tab[] = [
  { name: 'index', path: '/', label: 'Treino', icon: Flame },
  { name: 'biblioteca', path: '/biblioteca', label: 'Biblioteca', icon: BookOpen },
  { name: 'mural', path: '/mural', label: 'Mural', icon: MessagesSquare },
  { name: 'painel', path: '/painel', label: 'Painel', icon: ClipboardList, isStaffOnly: true },
  { name: 'perfil', path: '/perfil', label: 'Perfil', icon: UserRound },
];

interface TabListProps {
  variant: 'bar' | 'rail';
  selectedName: string | undefined;
  onSelect: (tab: Tab) => void;
}

export function TabList({ variant, selectedName, onSelect }: TabListProps) {
  const styles = useStyles();
  const isStaff = useIsStaff();
  return (
    <View role="tablist" aria-label="Seções" style={styles[variant]}>
      {TABS.filter((tab) => isStaff || !tab.isStaffOnly).map((tab) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isRail={variant === 'rail'}
          isSelected={tab.name === selectedName}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

interface TabButtonProps extends Pick<TabListProps, 'onSelect'> {
  tab: Tab;
  isRail: boolean;
  isSelected: boolean;
}

/** Memoized, since the navigator renders its tab bar three times for each change of tab. */
const TabButton = memo(function TabButton({ tab, isRail, isSelected, onSelect }: TabButtonProps) {
  const styles = useStyles();
  const tone = isSelected ? 'accent' : 'muted';
  return (
    <Touchable
      role="tab"
      label={tab.label}
      aria-selected={isSelected}
      onPress={() => onSelect(tab)}
      style={isRail ? [styles.railTab, isSelected && styles.selectedRailTab] : styles.barTab}
    >
      <Icon icon={tab.icon} size={24} tone={tone} />
      <Text
        variant="caption"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={[!isRail && styles.barLabel, isSelected && styles.selectedLabel]}
      >
        {tab.label}
      </Text>
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flexDirection: 'row' },
  barTab: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  barLabel: { fontSize: 11, lineHeight: 14, fontWeight: '500' },
  rail: { width: RAIL_WIDTH, gap: spacing.xs, padding: spacing.sm, paddingTop: spacing.lg },
  railTab: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
  },
  selectedRailTab: { backgroundColor: colors.accentTint },
  selectedLabel: { fontWeight: '700' },
}));
