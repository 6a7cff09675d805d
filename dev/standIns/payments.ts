import { createHmac, randomUUID } from "node:crypto";
import express, { Router } from "express";
import type { ReceiptCheck } from "../../backend/src/platform/payments";
import { systemClock } from "../../backend/src/platform/runtime";
import type { TestCharge } from "./paymentsClient";
import type { StandIn } from "./StandIn";
import { addMinutes, type Instant } from "@studiolo/contract/time";

type Charge = TestCharge & { chargeId: string; at: Instant };

const slowMinutes = 20 / 60;

const signatureOf = (body: string): string =>
  createHmac("sha256", "the payment stand-in").update(body).digest("base64url");

/** A receipt carries its own charge, signed, so that it outlives a restart as a provider's records would. */
function writeReceipt(charge: Charge): string {
  const body = Buffer.from(JSON.stringify(charge)).toString("base64url");
  return `${body}.${signatureOf(body)}`;
}

function readReceipt(receipt: string): Charge | null {
  const [body = "", signature] = receipt.split(".");
  return signature === signatureOf(body) ? JSON.parse(Buffer.from(body, "base64url").toString()) : null;
}

/** A payment provider that moves no money. A slow charge goes through after 20 seconds of the server's clock. */
export function paymentsStandIn(): StandIn<"payments"> {
  let clock = systemClock;
  const receiptsByOrder = new Map<string, string>();

  async function checkReceipt(studioId: string, receipt: string): Promise<ReceiptCheck> {
    const charge = readReceipt(receipt);
    if (charge?.studioId !== studioId || charge.outcome === "declined") return { status: "declined" };
    const isUnderWay = charge.outcome === "slow" && clock.now() < addMinutes(charge.at, slowMinutes);
    return isUnderWay ? { status: "pending" } : { ...charge, status: "paid" };
  }

  async function findReceipt(studioId: string, orderId: string): Promise<string | null> {
    return receiptsByOrder.get(`${studioId} ${orderId}`) ?? null;
  }

  return {
    providers: { payments: { checkReceipt, findReceipt } },
    routes(runtime) {
      clock = runtime.clock;
      return Router().post("/charges", express.json(), (request, response) => {
        const charge: Charge = { ...request.body, chargeId: randomUUID(), at: clock.now() };
        const receipt = writeReceipt(charge);
        if (charge.outcome !== "declined")
          receiptsByOrder.set(`${charge.studioId} ${charge.orderId}`, receipt);
        response.json({ receipt });
      });
    },
  };
}
