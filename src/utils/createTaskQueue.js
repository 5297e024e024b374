import noop from 'lodash/noop';

/** Returns `enqueueTask`, which runs async tasks one at a time, in call order. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();
  return function enqueueTask(task) {
    const result = lastTask.then(task);
    lastTask = result.catch(noop);
    return result;
  };
}
