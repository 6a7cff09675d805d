import pg from "pg";

/** Sends the statements of one tick in one packet. Each packet costs both sides a system call and a wake-up. */
export class GatheringClient extends pg.Client {
  override query(...parameters: unknown[]): never {
    const { stream } = this.connection;
    stream.cork();
    process.nextTick(() => stream.uncork());
    return Reflect.apply(super.query, this, parameters) as never;
  }
}
