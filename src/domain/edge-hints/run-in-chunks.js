// Leaves most of a 16.7 ms frame for rendering and for the step that overruns.
const CHUNK_BUDGET_MS = 6;

/** Advances the generator `steps` for one chunk, and returns its last iterator result. */
export function runChunk(steps) {
  const deadline = Date.now() + CHUNK_BUDGET_MS;
  let step;
  do {
    step = steps.next();
  } while (!step.done && Date.now() < deadline);
  return step;
}

/**
 * Runs the generator `steps`, one chunk per timer task. Resolves to its return
 * value, or closes it and resolves to null once `signal` is aborted.
 */
export async function runInChunks(steps, signal) {
  let step;
  do {
    await new Promise(resolve => setTimeout(resolve));
    step = signal.aborted ? steps.return(null) : runChunk(steps);
  } while (!step.done);
  return step.value;
}
