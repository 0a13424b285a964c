import { useDiary } from '../../data/use-diary';
import { useUnsentMediaCount } from '../media/use-technique-media';

/** The number of writes and media files that only this device has. */
export function useUnsentCount(): number {
  const writeCount = useDiary((view) => view.queue.filter((write) => !write.appliedAt).length);
  return writeCount + useUnsentMediaCount();
}
