import { useEffect } from 'react';
import { useServices } from '../../data/contexts';

/**
 * For the signed-out screen. The scheduler cannot cancel on unmount instead, because Android also
 * unmounts the app when it destroys the activity.
 */
export function useCancelReminders(): void {
  const { reminders } = useServices();
  useEffect(() => void reminders?.replaceReminders([]), [reminders]);
}
