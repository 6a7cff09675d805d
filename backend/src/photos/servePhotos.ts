import { copySizes } from "@studiolo/contract/photos/copies";
import { found } from "@studiolo/contract/Refusal";
import { id } from "@studiolo/contract/values";
import { and, eq } from "drizzle-orm";
import { Router, type Response } from "express";
import { z } from "zod";
import { arg, prepared } from "../db/prepared";
import { photoCopies } from "../db/tables/photos";
import type { Runtime } from "../platform/runtime";

const copyAddress = z.object({ photoId: id, size: z.enum(copySizes) });

const copyBySize = prepared((db) =>
  db
    .select({ jpeg: photoCopies.jpeg })
    .from(photoCopies)
    .where(and(eq(photoCopies.photoId, arg("photoId")), eq(photoCopies.size, arg("size")))),
);

/** For a public file whose address changes with its content. Other sites may show it, as link previews do. */
export function sendLastingFile(response: Response, type: string, content: Buffer | string): void {
  response
    .set("Cache-Control", "public, max-age=31536000, immutable")
    .set("Cross-Origin-Resource-Policy", "cross-origin")
    .type(type)
    .send(content);
}

export function servePhotos({ db }: Runtime): Router {
  return Router().get("/photos/:photoId/:size.jpg", async (request, response) => {
    const wanted = found(copyAddress.safeParse(request.params).data, "photo");
    const [copy] = await copyBySize(db).execute(wanted);
    sendLastingFile(response, "jpeg", found(copy, "photo").jpeg);
  });
}
