import { encodings, type Encoding } from "@studiolo/contract/imports/routes";
import { Refusal } from "@studiolo/contract/Refusal";
import { readText } from "./readText";
import { readWorkbook } from "./readWorkbook";
import type { SheetRow } from "./sheetRow";

function decode(bytes: Buffer, encoding: Encoding): string {
  const decoder = new TextDecoder(encoding, { fatal: true });
  try {
    // As a stream, since Node 20 otherwise takes windows-1252 for Latin-1 and loses € and ’.
    return decoder.decode(bytes, { stream: true }) + decoder.decode();
  } catch {
    throw new Refusal("import_encoding", { tried: encodings[encoding] });
  }
}

/** Goes by the first bytes, as phones and mail programs change a file's name and type. */
export async function readFile(bytes: Buffer, encoding: Encoding): Promise<SheetRow[]> {
  const signature = bytes.toString("latin1", 0, 4);
  if (signature === "%PDF") throw new Refusal("import_is_pdf");
  if (signature === "\xD0\xCF\x11\xE0") throw new Refusal("import_is_xls");
  return signature === "PK\x03\x04" ? readWorkbook(bytes) : readText(decode(bytes, encoding));
}
