import { act } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

/** Sets the window to a phone in portrait, with `overrides`. Mounted screens follow the change. */
export function setWindow(overrides = {}) {
  const dimensions = { width: 390, height: 844, scale: 3, fontScale: 1, ...overrides };
  act(() => Dimensions.set({ window: dimensions, screen: dimensions }));
}
