import type { Me } from "@studiolo/contract/auth/routes";
import { eq } from "drizzle-orm";
import { users } from "../db/tables/accounts";
import type { Caller } from "../platform/actor";
import { phoneOrRefuse } from "../platform/phones";
import type { Runtime } from "../platform/runtime";
import { getMe } from "./getMe";

type ProfileChanges = Partial<Pick<Me, "name" | "phone" | "lockEnabled">>;

export async function updateMe(runtime: Runtime, caller: Caller, changes: ProfileChanges): Promise<Me> {
  if (Object.keys(changes).length > 0) {
    const values = { ...changes, phone: phoneOrRefuse(changes.phone) };
    await runtime.db.update(users).set(values).where(eq(users.id, caller.userId));
  }
  return getMe(runtime, caller);
}
