import { parseInput } from '../api/parse-input';
import type { QueuedRoute } from '../api/route';

/** A validated write that is not queued yet. */
export interface PreparedWrite {
  route: QueuedRoute;
  input: object;
}

/** For `Diary.saveWrites`. Throws when `values` fail the route's schema. */
export function prepareWrite<Input extends object>(
  route: QueuedRoute<Input>,
  values: NoInfer<Input>,
): PreparedWrite {
  return { route, input: parseInput(route.schema, values) };
}
