import { test as base } from "../../support/browserTest";
import { fullStudio } from "./fullStudio";

/** A file that chooses a `studioField` gets a worker of its own, and so a server with that one demo studio. */
export const test = base.extend<{ studio }, { studioField: string; builtStudio }>({
  studioField: ["sport", { scope: "worker", option: true }],

  builtStudio: [
    async ({ server, studioField }, provide) => {
      await provide({ ...(await fullStudio(server, studioField)), field: studioField, now: server.now });
    },
    { scope: "worker", timeout: 180_000 },
  ],

  // `open` puts the clock back, so this has to follow it.
  async studio({ server, builtStudio, open: _open }, provide) {
    await server.setNow(builtStudio.now);
    await provide(builtStudio);
  },
});

export const tourTimeout = 600_000;
