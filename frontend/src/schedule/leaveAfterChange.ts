import type { ChangeEffect } from "@studiolo/contract/schedule/shapes";
import { goBack, replaceWith } from "../navigation/goTo";

/** Leaves a page that has changed the schedule, by way of the call list if anyone was out of reach. */
export function leaveAfterChange({ callList }: Pick<ChangeEffect, "callList">): void {
  if (callList.length > 0) replaceWith("CallList");
  else goBack();
}
