import { createContext, use, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

/** In points at 100% text. A 390-point screen is narrower than this above 150%. */
const MIN_UNSCALED_WIDTH = 260;

// A context, so that the rows of a list do not each subscribe to the window's dimensions.
const LargeTextContext = createContext(false);

export function LargeTextProvider({ children }: { children: ReactNode }) {
  const { width, fontScale } = useWindowDimensions();
  const hasLargeText = width / fontScale < MIN_UNSCALED_WIDTH;
  return <LargeTextContext value={hasLargeText}>{children}</LargeTextContext>;
}

/** Whether the system's font scale or a browser's zoom leaves no room for content beside text. */
export function useHasLargeText(): boolean {
  return use(LargeTextContext);
}
