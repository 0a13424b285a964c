import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** Both calls reject while Android has no activity, which must not change the task's result. */
function ignoreMissingActivity(): void {}

/** The screen's automatic lock would suspend the app, and `task` with it. `tag` must be unique. */
export async function keepScreenAwake<Result>(
  tag: string,
  task: () => Promise<Result>,
): Promise<Result> {
  await activateKeepAwakeAsync(tag).catch(ignoreMissingActivity);
  try {
    return await task();
  } finally {
    await deactivateKeepAwake(tag).catch(ignoreMissingActivity);
  }
}
