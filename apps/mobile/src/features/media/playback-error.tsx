import { Platform } from 'react-native';
import { useIsOffline } from '../../data/use-is-offline';
import { SlideMessage } from './slide-parts';

const PLAYER_NAME = Platform.OS === 'web' ? 'navegador' : 'aparelho';

export function PlaybackError({ uri }: { uri: string }) {
  const isStreamInterrupted = useIsOffline() && uri.startsWith('http');
  const message = isStreamInterrupted
    ? 'Sem conexão. Tente de novo quando a internet voltar.'
    : `Este ${PLAYER_NAME} não consegue reproduzir o formato deste arquivo. Ele continua guardado: abra em outro ${PLAYER_NAME}.`;
  return <SlideMessage message={message} />;
}
