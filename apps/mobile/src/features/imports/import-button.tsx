import { router } from 'expo-router';
import { Button } from '../../ui/button';

export function ImportButton() {
  return (
    <Button
      variant="plain"
      label="Importar histórico"
      onPress={() => router.navigate('/importar')}
    />
  );
}
