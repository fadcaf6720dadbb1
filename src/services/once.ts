/** Shares one run of `work` between all callers. A failed run is forgotten, so the next call tries again. */
export function once<T>(work: () => Promise<T>): () => Promise<T> {
  let run: Promise<T> | undefined;
  return () =>
    (run ??= work().catch((error: unknown) => {
      run = undefined;
      throw error;
    }));
}
