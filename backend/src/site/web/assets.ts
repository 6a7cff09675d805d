import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { Router } from "express";
import { sendLastingFile } from "../../photos/servePhotos";
import { digest } from "../../platform/secrets";
import { mosaicChoice } from "../art/mosaic";
import { sharePicture, tabIcon } from "../art/sharePicture";
import { baseStyles } from "../styles/base";
import { bookingStyles } from "../styles/booking";
import { controlStyles } from "../styles/controls";
import { frameStyles } from "../styles/frame";
import { homeStyles } from "../styles/home";
import { readAddress } from "./forms";

interface Asset {
  path: string;
  type: string;
  content: Buffer | string;
}

const packages = createRequire(import.meta.url);
const fontRanges: Record<string, string> = packages("@fontsource-variable/figtree/unicode.json");

function asset(name: string, type: string, content: Asset["content"]): Asset {
  return { path: `/site/${name}.${digest(content).slice(0, 10)}.${type}`, type, content };
}

function font(subset: string): Asset & { face: string } {
  const file = packages.resolve(`@fontsource-variable/figtree/files/figtree-${subset}-wght-normal.woff2`);
  const served = asset(`figtree-${subset}`, "woff2", readFileSync(file));
  const face = `@font-face {
    font-family: Figtree; font-weight: 300 900; font-display: swap;
    src: url(${served.path}); unicode-range: ${fontRanges[subset]};
  }`;
  return { ...served, face };
}

export const mainFont = font("latin");
const accentedFont = font("latin-ext");
const rules = [
  mainFont.face,
  accentedFont.face,
  baseStyles,
  controlStyles,
  frameStyles,
  homeStyles,
  bookingStyles,
];
export const styleSheet = asset("styles", "css", rules.join("").replace(/\s*([{};])\s*/g, "$1"));

export function serveAssets(): Router {
  const router = Router();
  for (const { path, type, content } of [styleSheet, mainFont, accentedFont]) {
    router.get(path, (_request, response) => sendLastingFile(response, type, content));
  }
  return router
    .get("/site/icon/:field/:variant.svg", (request, response) => {
      sendLastingFile(response, "svg", tabIcon(readAddress(mosaicChoice, request)));
    })
    .get("/site/share/:field/:variant.png", async (request, response) => {
      sendLastingFile(response, "png", await sharePicture(readAddress(mosaicChoice, request)));
    });
}
