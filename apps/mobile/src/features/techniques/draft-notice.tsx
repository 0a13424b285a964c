import History from 'lucide-react-native/icons/history';
import { Notice } from '../../ui/notice';

export function DraftNotice() {
  return <Notice icon={History} message="Recuperamos o rascunho que você não salvou." />;
}
