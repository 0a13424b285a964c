import { useToast } from '../ui/use-toast';
import { useServices } from './contexts';

/** Returns a function that opens the system share sheet, and reports a copy or a failure. */
export function useShareText() {
  const services = useServices();
  const showToast = useToast();

  return async function shareText(text: string): Promise<void> {
    try {
      if ((await services.shareText(text)) === 'clipboard') {
        showToast('Texto copiado. Cole onde quiser.');
      }
    } catch {
      showToast('Não foi possível compartilhar. Tente de novo.');
    }
  };
}
