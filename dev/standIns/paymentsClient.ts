export interface TestCharge {
  studioId: string;
  orderId: string;
  amount: number;
  currency: string;
  outcome: "success" | "declined" | "slow";
}

/** Pays at the dev server's stand-in provider, and gives its receipt. */
export async function makeTestCharge(serverUrl: string, charge: TestCharge): Promise<string> {
  const response = await fetch(`${serverUrl}/dev/charges`, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(charge),
  });
  const { receipt } = (await response.json()) as { receipt: string };
  return receipt;
}
