import type { WebSocket } from "ws";

interface SignedInSocket {
  socket: WebSocket;
  token: string;
  /** Set for a sign-in by bot, which hears only what this studio tells it as a client. */
  onlyStudioId: string | null;
}

/** This process's open sockets, by account. */
export class SocketDirectory {
  private readonly byUser = new Map<string, Set<SignedInSocket>>();

  get isEmpty(): boolean {
    return this.byUser.size === 0;
  }

  add(userId: string, entry: SignedInSocket): void {
    const entries = this.byUser.get(userId) ?? new Set();
    this.byUser.set(userId, entries.add(entry));
    entry.socket.once("close", () => {
      entries.delete(entry);
      if (entries.size === 0) this.byUser.delete(userId);
    });
  }

  of(userId: string): SignedInSocket[] {
    return [...(this.byUser.get(userId) ?? [])];
  }
}
