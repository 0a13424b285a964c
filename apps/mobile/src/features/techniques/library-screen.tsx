import { Screen } from '../../ui/screen';

export function LibraryScreen() {
  return <Screen title="Biblioteca" />;
}
