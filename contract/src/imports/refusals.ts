import { limits } from "../limits";
import { refusalRule } from "../refusalRule";

const saveAs = "Save the list as CSV or XLSX.";

export const importsRefusals = {
  import_empty: refusalRule(400, "This file is empty: it has no rows to import."),
  import_is_pdf: refusalRule(400, `This is a PDF, which has no columns to read. ${saveAs}`),
  import_is_xls: refusalRule(400, `This is an old .xls workbook, or one with a password. ${saveAs}`),
  import_unreadable: refusalRule(400, `This file is damaged, or is not a spreadsheet. ${saveAs}`),
  import_encoding: refusalRule<{ tried: string }>(
    400,
    ({ tried }) => `This file is not ${tried} text. Choose its encoding, such as Western or Cyrillic.`,
    "encoding",
  ),
  import_open_quote: refusalRule<{ row: number }>(
    400,
    ({ row }) =>
      `Row ${row} has a quotation mark that is not closed properly, so the rows after it cannot be told apart.`,
  ),
  import_too_many_rows: refusalRule(
    413,
    `This file has more than ${limits.importRows.toLocaleString("en")} rows. Split it and import each part.`,
  ),
  import_too_wide: refusalRule(413, `This file has more than ${limits.importColumns} columns. Remove some.`),
  import_unpacks_too_large: refusalRule(
    413,
    `This workbook unpacks to more than ${limits.importUnpackedBytes / 1024 ** 2} MB. Save the list alone as CSV.`,
  ),
  import_already_done: refusalRule(409, "This list has already been imported."),
  import_not_done: refusalRule(409, "This list has not been imported, so there is nothing to undo."),
  import_in_use: refusalRule<{ name: string }>(
    409,
    ({ name }) => `This import can no longer be undone: the card of ${name} has been used or changed since.`,
  ),
};
