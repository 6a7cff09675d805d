type Results<Steps> = { [Index in keyof Steps]: Awaited<Steps[Index]> };

/**
 * `Promise.all` for steps of one transaction, whose statements then share their round trips.
 * A failure waits for the other steps, or they would go on writing after the rollback.
 */
export async function together<Steps extends unknown[]>(...steps: Steps): Promise<Results<Steps>> {
  // Each is awaited only once, as a Drizzle query runs whenever it is awaited.
  const results = (await Promise.allSettled<unknown>(steps)).map((outcome) => {
    if (outcome.status === "rejected") throw outcome.reason;
    return outcome.value;
  });
  return results as Results<Steps>;
}
