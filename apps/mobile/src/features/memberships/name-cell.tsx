import type { Person } from '@diario/core/api/profile';
import { StyleSheet } from 'react-native';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { PersonAvatar } from './person-avatar';

/** A table's first cell. With `onOpen`, the name is the row's link. */
export function NameCell({ person, onOpen }: { person: Person; onOpen?: () => void }) {
  const content = (
    <>
      <PersonAvatar person={person} size={32} />
      <Text variant="bodyStrong" tone={onOpen ? 'accent' : 'text'}>
        {person.displayName}
      </Text>
    </>
  );
  if (!onOpen) return content;
  return (
    <Touchable label={person.displayName} onPress={onOpen} style={styles.link}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.sm,
  },
});
