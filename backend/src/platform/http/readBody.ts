import { limits } from "@studiolo/contract/limits";
import { invalidField, Refusal } from "@studiolo/contract/Refusal";
import express, { type Request, type RequestHandler, type Response } from "express";
import multer from "multer";
import { refuseIfHungUp } from "./refuseIfHungUp";

/** Fills `request.body`, or refuses. */
type BodyReader = (request: Request, response: Response) => Promise<void>;

function tooLarge(bytes: number): Refusal {
  const limit = bytes < 1024 ** 2 ? `${bytes / 1024} KB` : `${bytes / 1024 ** 2} MB`;
  return new Refusal("too_large", { limit });
}

function readerOf(parser: RequestHandler, maxBytes: number = limits.bodyBytes): BodyReader {
  return async (request, response) => {
    // Once the caller has hung up, Express would take the body for an empty one.
    refuseIfHungUp(request);
    const error = await new Promise<unknown>((resolve) => parser(request, response, resolve));
    if (!error) return;
    const { status, code } = error as { status?: number; code?: string };
    throw status === 413 || code === "LIMIT_FILE_SIZE" ? tooLarge(maxBytes) : new Refusal("malformed");
  };
}

export const readJson = readerOf(express.json({ limit: limits.bodyBytes, type: () => true }));

export const readForm = readerOf(express.urlencoded({ limit: limits.bodyBytes }));

export async function readUpload(maxBytes: number, request: Request, response: Response): Promise<void> {
  if (Number(request.headers["content-length"]) > maxBytes + limits.bodyBytes) throw tooLarge(maxBytes);
  const sizes = { fileSize: maxBytes, fieldSize: limits.bodyBytes, fields: 20, files: 1 };
  const parser = multer({ limits: sizes, defParamCharset: "utf8" }).single("file");
  await readerOf(parser, maxBytes)(request, response);
  if (!request.file) throw invalidField("file", "Choose a file");
}
