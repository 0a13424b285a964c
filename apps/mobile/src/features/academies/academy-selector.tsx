import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import School from 'lucide-react-native/icons/school';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActionSheet, type MenuAction } from '../../ui/action-sheet';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { openTimetable } from '../timetable/navigation';
import type { AcademySelection } from './use-selected-academy';

/** The academy's name under a screen's title. It opens a menu that switches academy. */
export function AcademySelector({ selection }: { selection: AcademySelection }) {
  const { academy, academies, selectAcademy } = selection;
  const [isOpen, setIsOpen] = useState(false);
  if (!academy) return null;

  const actions: MenuAction[] = [
    ...academies.map(({ id, name, city }) => ({
      label: name,
      description: id === academy.id ? `${city} · selecionada` : city,
      icon: id === academy.id ? CircleCheck : Circle,
      onPress: () => selectAcademy(id),
    })),
    {
      label: 'Horários da semana',
      icon: CalendarDays,
      onPress: () => openTimetable(academy.id),
    },
    { label: 'Minhas academias', icon: School, onPress: () => router.push('/academias') },
  ];

  return (
    <>
      <Touchable
        label={`Academia: ${academy.name}`}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        style={styles.selector}
      >
        <Text variant="control" tone="accent" numberOfLines={1}>
          {academy.name}
        </Text>
        <Icon icon={ChevronDown} size={18} tone="accent" />
      </Touchable>
      {isOpen && (
        <ActionSheet title="Academia" actions={actions} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  selector: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: spacing.xs,
    // The name sits at the top of the touch target, close to the title.
    paddingBottom: spacing.md,
    marginBottom: -spacing.sm,
  },
});
