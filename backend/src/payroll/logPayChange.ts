import { logChanges } from "../db/logChanges";
import type { StudioTx } from "../db/studioTransaction";
import type { StaffActor } from "../platform/actor";

export function logPayChange(tx: StudioTx, actor: StaffActor, staffId: string, summary: string): void {
  logChanges(tx, actor, [{ about: "payroll", aboutId: staffId, summary }]);
}
