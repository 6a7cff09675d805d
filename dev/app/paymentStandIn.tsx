import { moneyText } from "@studiolo/contract/currency";
import { createRef, useImperativeHandle, useState, type ReactNode } from "react";
import { Button } from "../../frontend/src/components/Button";
import { Sheet } from "../../frontend/src/components/overlays/Sheet";
import type { PaymentOutcome, PaymentRequest, PaymentSheet } from "../../frontend/src/device/paymentSheet";
import { makeTestCharge, type TestCharge } from "../standIns/paymentsClient";

interface Asked {
  request: PaymentRequest;
  answer(outcome: PaymentOutcome): void;
}

/** A payment sheet that succeeds, is declined or is slow on demand. */
export function paymentStandIn(serverUrl: string): PaymentSheet {
  const mounted = createRef<PaymentSheet>();

  function Host(): ReactNode {
    const [asked, setAsked] = useState<Asked | null>(null);
    useImperativeHandle(mounted, () => ({
      present: (request) => new Promise((answer) => setAsked({ request, answer })),
    }));
    if (!asked) return null;
    const { request, answer } = asked;

    function finish(outcome: PaymentOutcome): void {
      setAsked(null);
      answer(outcome);
    }

    async function pay(outcome: TestCharge["outcome"]): Promise<void> {
      finish({ status: "submitted", receipt: await makeTestCharge(serverUrl, { ...request, outcome }) });
    }

    const lead = `${request.title}, ${moneyText(request.amount, request.currency)}. No money moves.`;
    return (
      <Sheet title="Test payment" lead={lead} onClose={() => finish({ status: "dismissed" })}>
        <Button label="Succeed" icon="check" onPress={() => pay("success")} />
        <Button label="Succeed slowly" icon="clock" kind="secondary" onPress={() => pay("slow")} />
        <Button label="Decline" icon="x" kind="danger" onPress={() => pay("declined")} />
      </Sheet>
    );
  }

  return { Host, present: async (request) => mounted.current?.present(request) ?? { status: "dismissed" } };
}
