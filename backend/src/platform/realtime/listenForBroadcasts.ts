import pg from "pg";
import { channel, type Broadcast } from "./broadcast";

const retryMs = 500;

interface BroadcastListener {
  onBroadcasts(messages: Broadcast[]): void;
  /** Listening again after a gap, in which broadcasts were lost. */
  onResume(): void;
}

/** LISTENs on a connection of its own, outside the pool. Resolves to the function that stops it. */
export async function listenForBroadcasts(
  databaseUrl: string,
  listener: BroadcastListener,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let isStopped = false;

  async function connect(): Promise<void> {
    const connection = new pg.Client({
      connectionString: databaseUrl,
      keepAlive: true,
      keepAliveInitialDelayMillis: 30_000,
    });
    client = connection;
    connection.on("notification", ({ payload = "" }) => listener.onBroadcasts([JSON.parse(payload)].flat()));
    connection.on("error", () => void connection.end());
    connection.once("end", () => {
      if (!isStopped) retry = setTimeout(reconnect, retryMs);
    });
    await connection.connect();
    await connection.query(`listen ${channel}`);
  }

  function reconnect(): void {
    // Ending a failed attempt schedules the next one.
    connect().then(listener.onResume, () => client.end());
  }

  await connect();
  return async () => {
    isStopped = true;
    clearTimeout(retry);
    await client.end();
  };
}
