/** Keeps a failure from counting as unhandled while other work goes on. Whoever awaits the promise still gets it. */
export function awaitedLater<Result>(promise: Promise<Result>): Promise<Result> {
  promise.catch(() => undefined);
  return promise;
}
