import { randomBytes } from "node:crypto";
import sharp from "sharp";
import { expect, test } from "vitest";
import { asUpload, plainPicture, samplePhoto } from "../../../test/support/samplePhoto";
import { siteVisitor } from "../../../test/support/siteVisitor";
import { testServer } from "../../../test/support/testServer";
import { makeCopies } from "./makeCopies";

const server = testServer();

test("a photo is on the website at once: upright, without metadata, in sized copies that caches keep", async () => {
  const studio = await server.openStudio();
  const sideways = plainPicture(2400, 1200)
    .withExif({ IFD0: { Make: "Sample phone" }, IFD3: { GPSLatitudeRef: "N", GPSLatitude: "52/1 31/1 0/1" } })
    .withMetadata({ orientation: 6 });
  const photo = await studio.manager.addPhoto(asUpload(await sideways.jpeg().toBuffer()));

  for (const [size, height] of Object.entries({ large: 1920, medium: 960, small: 480 })) {
    const response = await fetch(photo.url.replace("large", size));
    const copy = await sharp(await response.arrayBuffer()).metadata();
    expect([copy.width, copy.height, copy.exif, copy.xmp]).toEqual([
      height / 2,
      height,
      undefined,
      undefined,
    ]);
    expect(response.headers.get("cache-control")).toBe("public, max-age=31536000, immutable");
  }
  const visitor = siteVisitor(server, studio);
  expect((await visitor.get()).html).toContain(`property="og:image" content="${photo.url}"`);

  await studio.manager.removePhoto({ photoId: photo.id });
  expect((await fetch(photo.url)).status).toBe(404);
  expect((await visitor.get()).html).not.toContain(photo.id);
});

test("grey, transparent, CMYK and 16-bit pictures keep their look", async () => {
  const { manager } = await server.openStudio();
  const filled = (background) => sharp({ create: { width: 8, height: 8, channels: 4, background } });
  const cases = [
    [filled("#505050").toColourspace("b-w").png(), 80],
    [filled("#00000000").webp(), 255],
    [filled("#505050").toColourspace("cmyk").jpeg(), 80],
    [filled("#505050").toColourspace("rgb16").png(), 80],
  ];
  for (const [picture, brightness] of cases) {
    const { url } = await manager.addPhoto(asUpload(await picture.toBuffer()));
    const [red] = await sharp(await (await fetch(url)).arrayBuffer())
      .raw()
      .toBuffer();
    expect(Math.abs(red - brightness)).toBeLessThan(24);
  }
});

test("a broken, oversized or HEIC file is refused by name, and leaves no row", async () => {
  const { manager } = await server.openStudio();
  const noise = sharp(randomBytes(200 * 200 * 3), { raw: { width: 200, height: 200, channels: 3 } });
  const whole = await noise.jpeg().toBuffer();
  const claimsToBeHuge = Buffer.from(whole);
  const frameHeader = claimsToBeHuge.indexOf("ffc00011", "hex");
  claimsToBeHuge.writeUInt16BE(8000, frameHeader + 5);
  claimsToBeHuge.writeUInt16BE(8000, frameHeader + 7);
  const cases = [
    [Buffer.alloc(0), 400, "broken"],
    [Buffer.from("Dear diary"), 400, "broken"],
    [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 400, "not a photo"],
    [whole.subarray(0, whole.length / 2), 400, "broken"],
    [Buffer.from("\0\0\0\x18ftypheic\0\0\0\0mif1heic"), 400, "HEIC"],
    [claimsToBeHuge, 413, "60 megapixels"],
    [Buffer.alloc(15 * 1024 * 1024 + 1), 413, "15 MB"],
  ];
  for (const [content, status, cause] of cases) {
    await expect(manager.addPhoto(asUpload(content))).rejects.toMatchObject({
      status,
      message: expect.stringContaining(cause),
    });
  }
  expect((await manager.listPhotos()).items).toEqual([]);
});

test("copies are made for one photo at a time, and waiting studios take turns", async () => {
  const finished = [];
  const upload = async (studioId, edge) => {
    const { width } = await makeCopies(studioId, plainPicture(edge, edge));
    finished.push(`${studioId} ${width}`);
  };
  await Promise.all([upload("busy", 1920), upload("busy", 8), upload("other", 900)]);
  expect(finished).toEqual(["busy 1920", "other 900", "busy 8"]);
  expect(sharp.cache().items.current).toBe(0);
});

test("the cover is the newest photo until one is chosen, and a gallery holds 300", async () => {
  const { id, manager } = await server.openStudio();
  const older = await manager.addPhoto(await samplePhoto());
  expect((await manager.addPhoto(await samplePhoto())).isCover).toBe(true);
  await manager.chooseCoverPhoto({ photoId: older.id });
  await manager.addPhoto(await samplePhoto());
  expect((await manager.listPhotos()).items.map(({ isCover }) => isCover)).toEqual([false, false, true]);

  await server.runtime.pool.query(
    "insert into photos (studio_id, width, height, created_at) select $1, 1, 1, now() from generate_series(4, 299)",
    [id],
  );
  await manager.addPhoto(await samplePhoto());
  await expect(manager.addPhoto(await samplePhoto())).rejects.toThrow("limit of 300 photos");
});
