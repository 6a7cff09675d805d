import { randomUUID } from "node:crypto";
import moment from "moment-timezone";
import { apiClient, type ApiClient } from "../../dev/apiClient";
import { mailTo, newestCode, signInByMailbox } from "../../dev/signInByMailbox";

const zone = "Europe/Berlin";

/** A signed-in sample person: every route as a function, and who they are. */
export type Person = ApiClient & { userId: string; name: string; email: string; token: string };

export const uniqueEmail = () => `${randomUUID().slice(0, 13)}@example.com`;

/** Sets up scenes on a running test server, through its API alone. */
export class Driver {
  url = "";

  /** Moves the server's clock. A time without `Z` is on Berlin's wall clock: "2027-03-03 06:59:59". */
  async setNow(time: string) {
    const now = moment.tz(time, zone).toISOString();
    await fetch(`${this.url}/test/clock`, { method: "PUT", body: now });
    return now;
  }

  get visitor() {
    return apiClient({ url: this.url });
  }

  mailTo(email: string) {
    return mailTo(this.url, email);
  }

  codeFor(email: string) {
    return newestCode(this.url, email);
  }

  async pushesTo({ userId }: Person) {
    const pushes = await (await fetch(`${this.url}/dev/pushes.json`)).json();
    return pushes.filter((push) => push.userId === userId).map((push) => push.payload);
  }

  async signIn(name: string, { email = uniqueEmail(), studioId = undefined } = {}): Promise<Person> {
    const { token, user } = await signInByMailbox(this.url, email);
    const api = apiClient({ url: this.url, token, studioId });
    await api.updateMe({ name });
    return { ...api, userId: user.id, name, email, token };
  }

  /** A new studio in Berlin with its manager, and a "Yoga" service at 8.00. */
  async openStudio(overrides = {}) {
    const owner = await this.signIn("Mara Lindqvist");
    const studio = await owner.registerStudio({
      name: "Lotus Yoga",
      field: "sport",
      timeZone: zone,
      currency: "EUR",
      country: "DE",
      slug: randomUUID(),
      ...overrides,
    });
    const studioId = studio.id;
    const [{ staffId }] = (await owner.getMe()).memberships;
    const manager = { ...owner, ...owner.with({ studioId }), staffId };
    const service = await manager.createService({ name: "Yoga", durationMin: 60, capacity: 10, price: 800 });

    /** By default the manager's Yoga on Wednesday 3 March at 19:00. */
    const addSessions = async (details = {}) => {
      const usual = { serviceId: service.id, trainerId: staffId, date: "2027-03-03", time: "19:00" };
      return (await manager.createSessions({ ...usual, durationMin: 60, capacity: 10, ...details })).items;
    };
    const addStaff = async (name: string, role = "trainer") => {
      const person = await this.signIn(name, { studioId });
      return { ...person, staffId: (await manager.inviteStaff({ name, role, email: person.email })).id };
    };
    /** Someone with an account and a card of their own. */
    const addClient = async (name: string) => {
      const person = await this.signIn(name, { studioId });
      return { ...person, clientId: (await manager.createClient({ name, email: person.email })).id };
    };
    const addSession = async (details = {}) => (await addSessions(details))[0];
    return { ...studio, manager, service, addSession, addSessions, addStaff, addClient };
  }
}
