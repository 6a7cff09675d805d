import { familiesRoutes } from "@studiolo/contract/families/routes";
import type { Feature } from "../platform/feature";
import { read, write } from "../platform/http/handlers";
import { addChild } from "./addChild";
import { addRelative } from "./addRelative";
import { getCardFamily } from "./getCardFamily";
import { listFamily } from "./listFamily";
import { updateFamilyMember } from "./updateFamilyMember";

export const familiesFeature: Feature = {
  handlers: [
    read(familiesRoutes.listFamily, listFamily),
    write(familiesRoutes.addChild, addChild),
    write(familiesRoutes.updateFamilyMember, updateFamilyMember),
    read(familiesRoutes.getCardFamily, (context, _actor, { clientId }) => getCardFamily(context, clientId)),
    write(familiesRoutes.addRelative, addRelative),
  ],
};
