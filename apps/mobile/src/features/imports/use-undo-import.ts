import { importRoutes } from '@diario/core/api/imports';
import { MINUTE_MS } from '@diario/core/rules/clock';
import { useOnlineAction } from '../../data/use-online-action';

/** Returns a function that asks first, and resolves true once the import is undone. */
export function useUndoImport() {
  const runAction = useOnlineAction();
  return (id: string): Promise<boolean> =>
    runAction(
      importRoutes.undo,
      { id },
      {
        confirmation: {
          title: 'Desfazer a importação?',
          message:
            'Tudo o que ela trouxe sai do diário, inclusive o que você editou ou anexou a esses registros depois.',
          confirmLabel: 'Desfazer',
          destructive: true,
        },
        successMessage: 'Importação desfeita',
        timeoutMs: MINUTE_MS,
      },
    );
}
