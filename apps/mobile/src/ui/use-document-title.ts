import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { Platform } from 'react-native';

const APP_NAME = 'Diário de Treino';

/** Names the browser tab while the route is focused. */
export function useDocumentTitle(title: string) {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'web') return;
      document.title = title === APP_NAME ? title : `${title} · ${APP_NAME}`;
    }, [title]),
  );
}
