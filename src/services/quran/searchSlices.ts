/** Too short to notice while typing. On phones each pause lasts a frame, so shorter slices cost time. */
const SLICE_MS = 24;

/**
 * Runs the steps of `task`, and lets input and rendering run between slices. Resolves to its result,
 * or to undefined once `signal` is aborted.
 */
export async function runInSlices<Result>(
  task: Iterator<void, Result>,
  signal: AbortSignal,
): Promise<Result | undefined> {
  while (!signal.aborted) {
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    const deadline = Date.now() + SLICE_MS;
    while (!signal.aborted && Date.now() < deadline) {
      const step = task.next();
      if (step.done) {
        return step.value;
      }
    }
  }
  return undefined;
}
