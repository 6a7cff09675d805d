import type { Studio } from "@studiolo/contract/studios/routes";
import { studios, type StudioRow } from "../db/tables/studios";
import type { Settings } from "../platform/settings";

export function describeStudio({ publicUrl }: Settings, row: StudioRow): Studio {
  const { ownerId: _owner, searchKey: _key, ...studio } = row;
  return { ...studio, websiteUrl: `${publicUrl}/s/${row.slug}` };
}

/** Selects a `StudioBrief`. */
export const studioBriefColumns = {
  id: studios.id,
  name: studios.name,
  field: studios.field,
  timeZone: studios.timeZone,
  currency: studios.currency,
  cancelHours: studios.cancelHours,
};
