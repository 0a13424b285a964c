import { Screen } from '../../ui/screen';

export function SignInScreen() {
  return <Screen title="Entrar" />;
}
