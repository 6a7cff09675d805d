import pg from "pg";

/**
 * Sends a tick's first statement at once, so that PostgreSQL works while the others are built.
 * Those share one packet, as each packet costs both sides a system call.
 */
export class GatheringClient extends pg.Client {
  override query(...parameters: unknown[]): never {
    const outcome = Reflect.apply(super.query, this, parameters) as never;
    const { stream } = this.connection;
    stream.cork();
    process.nextTick(() => stream.uncork());
    return outcome;
  }
}
