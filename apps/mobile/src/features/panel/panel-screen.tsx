import { Screen } from '../../ui/screen';

export function PanelScreen() {
  return <Screen title="Painel" />;
}
