import { expect, test } from "../support/browserTest";
import { plainPicture } from "../support/samplePhoto";
import { agree, button, see, tap } from "../support/screen";

test("the camera puts a photo in the website's gallery, and deleting takes it out", async ({
  server,
  open,
}) => {
  const studio = await server.openStudio();
  const page = await open(studio.manager, "/app/photos", { permissions: ["camera"] });
  await tap(page, "Take photo");
  await tap(page, "Take and publish");
  await expect(button(page, "Photo 1, the cover")).toBeVisible();

  const site = await open(null, `/s/${studio.slug}#photos`);
  const picture = site.getByAltText("Studio photo 1");
  await expect
    .poll(() => picture.evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBeGreaterThan(0);

  await tap(page, "Photo 1, the cover");
  await tap(page, "Delete");
  await agree(page, "Delete photo");
  await see(page, "No photos yet");
  await site.reload();
  await expect(picture).toHaveCount(0);
});

test("a denied camera offers the settings, and pictures can still be picked @extra", async ({
  server,
  open,
}) => {
  const studio = await server.openStudio();
  const page = await open(studio.manager, "/app/photos", { permissions: [] });
  await tap(page, "Take photo");
  await expect(button(page, "Open settings")).toBeVisible();

  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), tap(page, "Choose pictures")]);
  await chooser.setFiles([
    { name: "room.heic", mimeType: "image/heic", buffer: Buffer.from("\0\0\0\x18ftypheic\0\0\0\0mif1heic") },
    { name: "room.png", mimeType: "image/png", buffer: await plainPicture(2400, 100).png().toBuffer() },
  ]);
  await see(page, "HEIC photos cannot be read");
  await expect(button(page, "Photo 1, the cover")).toBeVisible();
  expect((await studio.manager.listPhotos()).items).toMatchObject([{ width: 1920, height: 80 }]);
});
