import { screensOf } from "./declaredScreens";
import { Inspector } from "./Inspector";
import { test, tourTimeout } from "./sweepTest";
import { tourApp } from "./tourApp";
import { tourWebsite } from "./tourWebsite";
import { roles } from "@studiolo/contract/route";

export function sweepFullStudio(field: string, { axeAt }: { axeAt: number }) {
  test.use({ studioField: field });
  test.describe.configure({ timeout: tourTimeout });

  for (const role of roles) {
    test(`every screen of a ${role} in a full ${field} studio`, async ({ studio, open }) => {
      const page = await open(studio.people[role]);
      await tourApp(
        new Inspector(page, { label: role, field, axeAt }),
        screensOf(role, studio.records[role]),
      );
    });
  }

  test(`every page of a full ${field} studio's website`, async ({ studio, server, open }) => {
    const page = await open(null, `/s/${studio.slug}`);
    await tourWebsite(new Inspector(page, { label: "website", field, axeAt }), server, studio);
  });
}
