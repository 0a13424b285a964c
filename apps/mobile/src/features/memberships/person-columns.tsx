import type { Person } from '@diario/core/api/profile';
import { Button } from '../../ui/button';
import type { TableColumn } from '../../ui/table';
import { Text } from '../../ui/text';
import { PersonAvatar } from './person-avatar';

export const NAME_COLUMN: TableColumn<Person> = {
  title: 'Nome',
  flex: 2.5,
  renderCell: (person) => (
    <>
      <PersonAvatar person={person} size={32} />
      <Text variant="bodyStrong">{person.displayName}</Text>
    </>
  ),
};

export function buildOpenColumn<Item extends Person>(
  onOpen: (item: Item) => void,
): TableColumn<Item> {
  return {
    title: 'Ações',
    flex: 0.6,
    align: 'right',
    renderCell: (item) => (
      <Button
        variant="plain"
        label="Abrir"
        accessibilityLabel={`Abrir ${item.displayName}`}
        onPress={() => onOpen(item)}
      />
    ),
  };
}
