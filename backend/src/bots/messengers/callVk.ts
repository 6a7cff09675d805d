import { z } from "zod";
import { callTimeoutSeconds, MessengerFault, type FaultCode } from "./Messenger";

export const vkVersion = "5.199";

export type VkParameters = Record<string, string | number | undefined>;

const faultsByCode: Record<number, [FaultCode, waitSeconds?: number]> = {
  1: ["unavailable"],
  5: ["token_revoked"],
  6: ["too_fast", 1],
  9: ["too_fast", 60],
  10: ["unavailable"],
  27: ["token_revoked"],
  29: ["too_fast", 3600],
  900: ["chat_closed"],
  901: ["chat_closed"],
  902: ["chat_closed"],
  912: ["features_off"],
};

// VK answers its errors with HTTP 200 too.
const refusal = z.object({ error: z.object({ error_code: z.int() }) });

/** Calls one method of VK's API, and reads its `response` with the schema. */
export async function callVk<Response>(
  { apiRoot, token }: { apiRoot: string; token: string },
  method: string,
  parameters: VkParameters,
  response: z.ZodType<Response>,
): Promise<Response> {
  const given = Object.entries({ ...parameters, v: vkVersion }).filter(([, value]) => value !== undefined);
  const body: unknown = await fetch(`${apiRoot}/method/${method}`, {
    method: "POST",
    headers: { Authorization: `Bearer ${token}` },
    body: new URLSearchParams(given.map(([name, value]): [string, string] => [name, String(value)])),
    signal: AbortSignal.timeout(callTimeoutSeconds * 1000),
  })
    .then((answer) => answer.json())
    .catch(() => null);

  const refused = refusal.safeParse(body).data;
  if (refused) throw new MessengerFault(...(faultsByCode[refused.error.error_code] ?? ["rejected"]));
  const answered = response.nonoptional().safeParse((body as { response?: unknown } | null)?.response);
  if (!answered.success) throw new MessengerFault("unavailable");
  return answered.data;
}
