import {
  runChunk,
  runInChunks,
} from '../../../src/domain/edge-hints/run-in-chunks';

/** Returns a generator of ten steps, each of which takes 2 ms on the fake clock. */
function createTask() {
  const progress = { stepCount: 0, isClosed: false };
  function* runTask() {
    try {
      while (progress.stepCount < 10) {
        progress.stepCount++;
        jest.setSystemTime(Date.now() + 2);
        yield;
      }
      return 'result';
    } finally {
      progress.isClosed = true;
    }
  }
  return { steps: runTask(), progress };
}

beforeEach(() => jest.useFakeTimers());

it('ends a chunk once its 6 ms budget is used', () => {
  const { steps, progress } = createTask();
  runChunk(steps);
  expect(progress.stepCount).toBe(3);
});

it('runs no step before the first timer task', () => {
  const { steps, progress } = createTask();
  runInChunks(steps, new AbortController().signal);
  expect(progress.stepCount).toBe(0);
});

it('resolves to the return value of the generator', async () => {
  const promise = runInChunks(createTask().steps, new AbortController().signal);
  await jest.runAllTimersAsync();
  expect(await promise).toBe('result');
});

it('closes the generator without another step once aborted', async () => {
  const { steps, progress } = createTask();
  const controller = new AbortController();
  runChunk(steps);
  runInChunks(steps, controller.signal);

  controller.abort();
  await jest.runAllTimersAsync();

  expect(progress).toEqual({ stepCount: 3, isClosed: true });
});
