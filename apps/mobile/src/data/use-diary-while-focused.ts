import type { DiaryView } from '@diario/core/sync/diary-view';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useDiary } from './use-diary';

/**
 * Like `useDiary`, as of when the screen last had focus, so a hidden screen recomputes nothing.
 * Undefined until the first focus.
 */
export function useDiaryWhileFocused<Selected extends object>(
  select: (view: DiaryView) => Selected,
): Selected | undefined {
  const isFocused = useIsFocused();
  const liveValue = useDiary((view) => (isFocused ? select(view) : undefined));
  const [value, setValue] = useState(liveValue);
  if (liveValue && liveValue !== value) setValue(liveValue);
  return value;
}
