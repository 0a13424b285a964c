import { useIsFocused } from 'expo-router';
import { Platform } from 'react-native';
import { goBack } from './go-back';
import { Sheet } from './sheet';
import { SheetPanel, type SheetPanelProps } from './sheet-panel';
import { useDocumentTitle } from './use-document-title';

/** The `Stack.Screen` options of a route that renders a `RouteSheet`. */
export const SHEET_ROUTE_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'none',
  headerShown: false,
  contentStyle: { backgroundColor: 'transparent' },
} as const;

/** A sheet that is a whole route. Closing it goes back. */
export function RouteSheet(panelProps: Omit<SheetPanelProps, 'onClose'>) {
  const isFocused = useIsFocused();
  useDocumentTitle(panelProps.title);
  // On phones the route is already a modal. A browser needs one for Escape and the focus trap.
  return Platform.OS === 'web' ? (
    <Sheet {...panelProps} isRoute visible={isFocused} onClose={goBack} />
  ) : (
    <SheetPanel {...panelProps} onClose={goBack} />
  );
}
