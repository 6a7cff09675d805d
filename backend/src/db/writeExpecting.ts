import type { Db } from "./connection";

/** Checks on the transaction's own handle that all is as the write expects, and rejects if not. */
export type Confirm = (db: Db) => Promise<void>;

interface Steps<Result> {
  isUnchanged(db: Db): Promise<boolean>;
  write(confirm: Confirm): Promise<Result>;
  startOver(): Promise<Result>;
}

/** Writes on facts that were read earlier. An unconfirmed write never commits, so starting over cannot act twice. */
export async function writeExpecting<Result>({
  isUnchanged,
  write,
  startOver,
}: Steps<Result>): Promise<Result> {
  let isConfirmed = false;
  const outcome = write(async (db) => {
    isConfirmed = await isUnchanged(db);
    if (!isConfirmed) throw new Error("What the write expected has changed");
  });
  await Promise.allSettled([outcome]);
  return isConfirmed ? outcome : startOver();
}
