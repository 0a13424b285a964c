import { Screen } from '../../ui/screen';

export function WallScreen() {
  return <Screen title="Mural" />;
}
