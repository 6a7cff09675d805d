import { passesRoutes } from "@studiolo/contract/passes/routes";
import type { Feature } from "../platform/feature";
import { handle, read, write } from "../platform/http/handlers";
import { adjustPass, extendPass, sharePass } from "./amendPass";
import { endFreeze, freezePass } from "./freezes";
import { createPassType, listPassTypes, removePassType, updatePassType } from "./passTypes";
import { listPassChoices, payByPass } from "./payByPass";
import { getPass, listMyPasses } from "./readPasses";
import { refundPass, restorePass } from "./refundPass";
import { sellPass } from "./sellPass";

export const passesFeature: Feature = {
  handlers: [
    read(passesRoutes.listPassTypes, listPassTypes),
    write(passesRoutes.createPassType, (tx, _actor, input) => createPassType(tx, input)),
    write(passesRoutes.updatePassType, (tx, _actor, { typeId, ...changes }) =>
      updatePassType(tx, typeId, changes),
    ),
    write(passesRoutes.removePassType, (tx, _actor, { typeId }) => removePassType(tx, typeId)),
    write(passesRoutes.sellPass, sellPass),
    read(passesRoutes.getPass, getPass),
    write(passesRoutes.sharePass, sharePass),
    write(passesRoutes.freezePass, freezePass),
    write(passesRoutes.endFreeze, endFreeze),
    write(passesRoutes.extendPass, extendPass),
    write(passesRoutes.adjustPass, adjustPass),
    write(passesRoutes.refundPass, refundPass),
    write(passesRoutes.restorePass, restorePass),
    read(passesRoutes.listPassChoices, listPassChoices),
    write(passesRoutes.payByPass, payByPass),
    handle(passesRoutes.listMyPasses, ({ runtime, caller }) => listMyPasses(runtime, caller)),
  ],
};
