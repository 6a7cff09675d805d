import type { PaymentMethod } from "@studiolo/contract/money/shapes";
import type { Pass, PassTerms } from "@studiolo/contract/passes/shapes";
import { lastValidDay } from "@studiolo/contract/passes/terms";
import type { Day } from "@studiolo/contract/time";
import { sql } from "drizzle-orm";
import { makeId } from "../db/columns";
import { arg, namedStatement } from "../db/prepared";
import type { StudioTx } from "../db/studioTransaction";
import { passes } from "../db/tables/passes";
import { recordPayment } from "../money/recordPayment";
import type { StaffActor } from "../platform/actor";
import { announcePass } from "./changePass";
import { openingLines } from "./ledger";
import { passOn } from "./standing";

interface Issue extends PassTerms {
  clientId: string;
  typeId: string;
  startsOn: Day;
  shared: boolean;
  payment?: { method: PaymentMethod; amount: number };
}

const insertPass = namedStatement(sql`
  with made as (
    insert into ${passes} (id, studio_id, client_id, type_id, name, visits, visits_left, price, service_ids,
      sold_on, starts_on, expires_at, shared, created_at)
    values (${arg("id")}, ${arg("studioId")}, ${arg("clientId")}, ${arg("typeId")}, ${arg("name")}, ${arg("visits")},
      ${arg("visits")}, ${arg("price")}, ${arg("serviceIds")}, ${arg("today")}, ${arg("startsOn")},
      ${arg("expiresAt")}, ${arg("shared")}, ${arg("now")})
    returning *
  )
  ${openingLines}`);

/** Makes a pass and records what is paid for it now. A null actor is an online purchase. */
export function issuePass(tx: StudioTx, actor: StaffActor | null, issue: Issue): Pass {
  const { clientId, typeId, name, price, visits, serviceIds, startsOn, shared, payment } = issue;
  const { today, now } = tx;
  const amount = payment?.amount ?? 0;
  const pass = passOn(today, {
    id: makeId(),
    clientId,
    typeId,
    name,
    visits,
    visitsLeft: visits,
    serviceIds,
    startsOn,
    expiresAt: lastValidDay(startsOn, issue.validDays),
    shared,
    refunded: false,
    due: price - amount,
    freezes: [],
  });
  tx.send(insertPass({ studioId: tx.studio.id, price, today, now, ...pass }));
  announcePass(tx, actor, { pass, happened: actor ? "bought" : "bought online" });
  if (payment && amount > 0) {
    const share = { kind: "pass", id: pass.id, title: name, date: today, price, amount } as const;
    void recordPayment(tx, actor, { clientId, passId: pass.id, method: payment.method, shares: [share] });
  }
  return pass;
}
