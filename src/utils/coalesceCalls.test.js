import {coalesceCalls} from './coalesceCalls';

function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

/** Returns a coalesced task whose run at `index` ends when `resolvers[index]` is called. */
function createControlledTask() {
  const resolvers = [];
  const runTask = coalesceCalls(
    () => new Promise(resolve => resolvers.push(resolve)),
  );
  return {runTask, resolvers};
}

test('starts no second run while one is in progress', async () => {
  const {runTask, resolvers} = createControlledTask();
  runTask();
  await flushPromises();

  runTask();
  await flushPromises();

  expect(resolvers).toHaveLength(1);
});

test('calls made during a run share one later run', async () => {
  const {runTask, resolvers} = createControlledTask();
  runTask();
  await flushPromises();
  const laterCalls = [runTask(), runTask()];

  resolvers[0]('first');
  await flushPromises();
  resolvers[1]('second');

  expect(await Promise.all(laterCalls)).toEqual(['second', 'second']);
});

test('runs again after a rejected run', async () => {
  const task = jest
    .fn()
    .mockRejectedValueOnce(new Error('task failed'))
    .mockResolvedValue('result');
  const runTask = coalesceCalls(task);

  await expect(runTask()).rejects.toThrow('task failed');

  expect(await runTask()).toBe('result');
});
