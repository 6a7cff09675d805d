import { Refusal } from "@studiolo/contract/Refusal";
import type { Request } from "express";

export function refuseIfHungUp(request: Request): void {
  if (!request.socket.readable) throw new Refusal("malformed");
}
