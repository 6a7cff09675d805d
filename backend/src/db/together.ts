/**
 * `Promise.all` for steps of one transaction, whose statements then share their round trips.
 * A failure waits for the other steps, or they would go on writing after the rollback.
 */
export async function together<Steps extends unknown[]>(
  ...steps: Steps
): Promise<{ [Index in keyof Steps]: Awaited<Steps[Index]> }> {
  await Promise.allSettled(steps);
  return Promise.all(steps);
}
