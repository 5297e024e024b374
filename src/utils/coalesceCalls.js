import {createTaskQueue} from './createTaskQueue';

/**
 * Wraps an async `task` so that runs never overlap. Calls made during a run
 * share one further run, so each caller's run starts after its call.
 */
export function coalesceCalls(task) {
  const enqueueTask = createTaskQueue();
  let queuedRun = null;
  return () => {
    queuedRun ??= enqueueTask(() => {
      queuedRun = null;
      return task();
    });
    return queuedRun;
  };
}
