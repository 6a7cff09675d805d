import type { PaymentMethod } from "@studiolo/contract/money/shapes";
import type { Pass, PassTerms } from "@studiolo/contract/passes/shapes";
import { lastValidDay } from "@studiolo/contract/passes/terms";
import type { Day } from "@studiolo/contract/time";
import { sql } from "drizzle-orm";
import { makeId } from "../db/columns";
import { arg, preparedSql } from "../db/prepared";
import { only, selectList } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { passes } from "../db/tables/passes";
import { together } from "../db/together";
import { recordPayment } from "../money/recordPayment";
import type { StaffActor } from "../platform/actor";
import { announcePass } from "./changePass";
import { openingLines } from "./ledger";
import { passColumns } from "./passColumns";

interface Issue extends PassTerms {
  clientId: string;
  typeId: string;
  startsOn: Day;
  shared: boolean;
  payment?: { method: PaymentMethod; amount: number };
}

const insertPass = preparedSql<Pass>(sql`
  with made as (
    insert into ${passes} (id, studio_id, client_id, type_id, name, visits, visits_left, price, service_ids,
      sold_on, starts_on, expires_at, shared, created_at)
    values (${arg("id")}, ${arg("studioId")}, ${arg("clientId")}, ${arg("typeId")}, ${arg("name")}, ${arg("visits")},
      ${arg("visits")}, ${arg("price")}, ${arg("serviceIds")}, ${arg("today")}, ${arg("startsOn")},
      ${arg("expiresAt")}, ${arg("shared")}, ${arg("now")})
    returning *
  ), opened as (${openingLines})
  select ${selectList(passColumns)} from made as passes`);

/** Makes a pass and records what is paid for it now. A null actor is an online purchase. */
export async function issuePass(tx: StudioTx, actor: StaffActor | null, issue: Issue): Promise<Pass> {
  const { clientId, name, price, visits, payment } = issue;
  const { today, now } = tx;
  const expiresAt = lastValidDay(issue.startsOn, issue.validDays);
  const id = makeId();
  const amount = payment?.amount ?? 0;
  const share = { kind: "pass", id, title: name, date: today, price, amount } as const;
  const inserting = insertPass(tx.db, { ...issue, id, studioId: tx.studio.id, expiresAt, today, now });
  announcePass(tx, actor, {
    pass: { id, clientId, name, visitsLeft: visits, expiresAt, refunded: false },
    happened: actor ? "bought" : "bought online",
  });
  const [pass] = await together(
    inserting.then(only),
    payment &&
      amount > 0 &&
      recordPayment(tx, actor, { clientId, passId: id, method: payment.method, shares: [share] }),
  );
  return { ...pass, due: pass.due - amount };
}
