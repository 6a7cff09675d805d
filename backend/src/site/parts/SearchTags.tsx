import { photoPath } from "@studiolo/contract/photos/copies";
import { usualText } from "@studiolo/contract/site/usualText";
import type { ReactNode } from "react";
import { mosaicOf } from "../art/mosaic";
import { sharePicturePath } from "../art/sharePicture";
import type { Site } from "../web/enterSite";
import { useSite } from "./useSite";

export function taglineOf({ text, studio }: Site): string {
  return text.tagline || usualText[studio.field].tagline;
}

export function sharePictureUrl({ runtime, studio, coverId }: Site): string {
  return (
    runtime.settings.publicUrl + (coverId ? photoPath(coverId, "large") : sharePicturePath(mosaicOf(studio)))
  );
}

/** What search engines and link previews read. A page without a public path asks to be left out. */
export function SearchTags({ title, publicPath }: { title: string; publicPath?: string }): ReactNode {
  const site = useSite();
  const url = publicPath && site.runtime.settings.publicUrl + publicPath;
  return (
    <>
      {url ? <link rel="canonical" href={url} /> : <meta name="robots" content="noindex" />}
      {url && <meta property="og:url" content={url} />}
      <meta name="description" content={taglineOf(site)} />
      <meta property="og:type" content="website" />
      <meta property="og:title" content={title} />
      <meta property="og:description" content={taglineOf(site)} />
      <meta property="og:image" content={sharePictureUrl(site)} />
      <meta name="twitter:card" content="summary_large_image" />
    </>
  );
}
