import type { Pass, PassStatus } from "@studiolo/contract/passes/shapes";
import type { Service } from "@studiolo/contract/services/routes";
import { dateText, rangeText } from "@studiolo/contract/wording";
import type { Tone } from "../theme";

interface StatusLook {
  label: string;
  tone: Tone;
}

const statusLooks: Record<PassStatus, StatusLook> = {
  active: { label: "Active", tone: "good" },
  frozen: { label: "Frozen", tone: "action" },
  expired: { label: "Expired", tone: "neutral" },
  used: { label: "Used", tone: "neutral" },
};

export function statusLook({ status, refunded }: Pass): StatusLook {
  return refunded ? { label: "Refunded", tone: "neutral" } : statusLooks[status];
}

export function isLive({ status }: Pass): boolean {
  return status === "active" || status === "frozen";
}

export function expiryText(pass: Pass): string {
  if (pass.status === "expired") return `Expired ${dateText(pass.expiresAt)}`;
  return isLive(pass) ? `Valid until ${dateText(pass.expiresAt)}` : `Started ${dateText(pass.startsOn)}`;
}

/** The running or the next freeze. */
export function freezeText(pass: Pass): string | null {
  const { frozenFrom: from, frozenTo: to } = pass;
  return from && to && isLive(pass) ? `Frozen ${rangeText({ from, to })}` : null;
}

export function coverageText(serviceNames: string[]): string {
  return serviceNames.length === 0 ? "Every service" : serviceNames.join(", ");
}

/** Nothing until the services have loaded, so that a limited pass never reads as good for everything. */
export function typeCoverageText(serviceIds: string[], services: Service[] | undefined): string {
  if (serviceIds.length === 0) return coverageText([]);
  const covered = services?.filter(({ id }) => serviceIds.includes(id)) ?? [];
  return covered.map(({ name }) => name).join(", ");
}
