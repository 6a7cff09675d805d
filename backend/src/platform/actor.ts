import type { StaffRole } from "@studiolo/contract/route";

/** A signed-in account. */
export interface Caller {
  signInId: string;
  userId: string;
  name: string;
  email: string;
  phone: string | null;
  /** Set for a sign-in by bot. Lists across studios must then keep to this studio. */
  onlyStudioId: string | null;
}

export type Person = Pick<Caller, "userId" | "name" | "email" | "phone">;

export type ClientActor = Person & { role: "client"; staffId: null };
export type StaffActor = Person & { role: StaffRole; staffId: string };

/** An account in the role that it has for one request to one studio. */
export type Actor = ClientActor | StaffActor;

export function clientActor(person: Person): ClientActor {
  return { ...person, role: "client", staffId: null };
}

/** The staff id that the actor's reads are narrowed to, or null where they are not a trainer. */
export function trainerScope(actor: Actor): string | null {
  return actor.role === "trainer" ? actor.staffId : null;
}
