import { Screen } from '../../ui/screen';

export function ProfileScreen() {
  return <Screen title="Perfil" />;
}
