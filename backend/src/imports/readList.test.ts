import { createHash } from "node:crypto";
import { zipSync } from "fflate";
import { expect, test } from "vitest";
import writeXlsxFile from "write-excel-file/node";
import { readFile } from "./readFile";
import { readList } from "./readList";

const germany = { country: "DE", currency: "EUR" };
const read = async (content, choices = {}, encoding = "utf-8") =>
  readList(await readFile(Buffer.from(content), encoding), choices, germany);
const withoutRows = ({ people }) => people.map(({ row, ...person }) => person);

// Sample people.
const clean = `Name,Phone,Email,Notes,Pass,Visits left,Expires,Debt
Björn Käfer,+4917612345001,bjoern@example.com,"Hip, left",10 visits,4,2027-05-31,
Léa Weiß,+4917612345002,,,,,,7.50`;
const expected = [
  {
    name: "Björn Käfer",
    phone: "+4917612345001",
    email: "bjoern@example.com",
    note: "Hip, left",
    passes: [{ name: "10 visits", visitsLeft: 4, expiresAt: "2027-05-31" }],
    debt: 0,
  },
  { name: "Léa Weiß", phone: "+4917612345002", email: null, note: "", passes: [], debt: 750 },
];

test.each([
  ["a clean file", clean],
  ["full-width digits and no-break spaces", clean.replace("7.50", "７．５０").replaceAll(" ", "\u00A0")],
  ["rows pasted from a chat", `\`\`\`csv\n${clean}\n\`\`\``],
  ["old Mac line ends", clean.replaceAll("\n", "\r")],
  [
    "a heading, empty rows, repeated titles and totals",
    `Members, spring\n\n${clean}\n,,,\n${clean.split("\n")[0]}\nTotal,,,,,4,,7.50`,
  ],
  [
    "German Excel",
    "\uFEFFsep=;\r\nName;Vorname;Telefon;Handy;E-MAIL;Notizen;Abo; visits  left;Gültig bis;Debt (EUR)\r\n" +
      "Käfer;Björn;030 901820;4917612345001; Bjoern@Example.com;Hip, left;10 visits;4;31.05.27;-\r\n" +
      "Weiß;Léa;'+49 176 / 123 450 02;;---;;;;;7,50 €",
  ],
])("%s gives the same people", async (_, content) => {
  const reading = await read(content);
  expect([withoutRows(reading), reading.problems, reading.questions]).toEqual([expected, [], []]);
});

test("a workbook with dates and phones as numbers gives the same people", async () => {
  const expiry = { value: new Date("2027-05-31"), type: Date, format: "dd/mm/yyyy" };
  const workbook = await writeXlsxFile([
    ["Members"],
    [],
    clean.split("\n")[0].split(","),
    ["Björn Käfer", 4917612345001, "bjoern@example.com", "Hip, left", "10 visits", 4, expiry],
    ["Léa Weiß", 17612345002, null, null, null, null, null, 7.5],
  ]).toBuffer();
  const reading = await read(workbook);
  expect([withoutRows(reading), reading.people[0].row]).toEqual([expected, 4]);
});

test("another encoding is never guessed, and reads right once chosen", async () => {
  const western = Buffer.from(clean.replace("7.50", "7.50 \x80"), "latin1");
  await expect(read(western)).rejects.toMatchObject({ code: "import_encoding" });
  expect(withoutRows(await read(western, {}, "windows-1252"))).toEqual(expected);
});

test("a contacts export takes the first value, and never a label", async () => {
  const reading = await read(
    `Given Name,Family Name,Notes,Phone 1 - Type,Phone 1 - Value\nLéa,Weiß,"One\r\nTwo",Mobile,0176 12345002 ::: 030 901820`,
  );
  expect(reading.people).toMatchObject([{ name: "Léa Weiß", phone: "+4917612345002", note: "One\nTwo" }]);
});

test.each([
  "Name,Surname\nAnna,Berg\nAnna,Klein",
  "Last name,Name\nBerg,Anna\nKlein,Anna",
  "Name,First name\nBerg,Anna\nKlein,Anna",
  "Name,Surname\nAnna Berg,BERG\nAnna Klein,",
  "Name,Given Name,Family Name\nAnna Berg,Annie,Berg\nAnna Klein,Anna,",
])("%j gives each whole name once", async (content) => {
  expect((await read(content)).people.map(({ name }) => name)).toEqual(["Anna Berg", "Anna Klein"]);
});

test("one pass in two letter cases keeps its first spelling", async () => {
  const { people } = await read(`${clean}\nAda,,,,10 VISITS,1,2027-05-31,`);
  expect(people.at(-1).passes[0].name).toBe("10 visits");
});

test("pasted cells without titles are matched by what they hold", async () => {
  const reading = await read("0176 12345002\tWeiß, Léa\tlea@example.com");
  expect(reading.people).toMatchObject([
    { name: "Weiß, Léa", phone: "+4917612345002", email: "lea@example.com" },
  ]);
});

const withExpiries = (...dates) =>
  `Name;Visits left;Expires\n${dates.map((date, index) => `Person ${index};1;${date}`).join("\n")}`;
const expiriesOf = ({ people }) => people.map(({ passes }) => passes[0].expiresAt);

test.each([
  "2027/5/31",
  "20270531",
  "2027-05-31T00:00:00Z",
  "31/05/2027",
  "5/31/27 12:00 AM",
  "31-May-27",
  "May 31st, 2027",
  "31. Mai 2027",
  "31 мая 2027",
  "46538",
])("%s is 31 May", async (date) =>
  expect(expiriesOf(await read(withExpiries(date)))).toEqual(["2027-05-31"]),
);

test.each(["en-US", "en-GB", "de", "fr", "es", "ru"])("no weekday in %s changes a date", async (locale) => {
  const days = Array.from(
    { length: 12 * 7 },
    (_, index) => new Date(Date.UTC(2027, index % 12, 13 + (index % 7))),
  );
  for (const weekday of ["long", "short"]) {
    for (const month of ["long", "short", "2-digit"]) {
      const { format } = Intl.DateTimeFormat(locale, {
        weekday,
        month,
        day: "numeric",
        year: "numeric",
        timeZone: "UTC",
      });
      expect(expiriesOf(await read(withExpiries(...days.map(format)))), format(days[0])).toEqual(
        days.map((day) => day.toISOString().slice(0, 10)),
      );
    }
  }
});

test("day and month order comes from the column, or else from the manager", async () => {
  expect(expiriesOf(await read(withExpiries("03/04/2027", "12/25/2027")))).toEqual([
    "2027-03-04",
    "2027-12-25",
  ]);
  expect(await read(withExpiries("03/04/2027"))).toMatchObject({
    people: [],
    questions: ["dateOrder"],
    problems: [{ row: 2 }],
  });
  expect((await read(withExpiries("03/04/2027", "12/25/2027", "25/12/2027"))).questions).toEqual([
    "dateOrder",
  ]);
  expect(expiriesOf(await read(withExpiries("03/04/2027"), { dateOrder: "dayFirst" }))).toEqual([
    "2027-04-03",
  ]);
});

test.each([
  ["Ada,4.91761E+12,,,,,,", "rounded"],
  [",0176 12345003,,,,,,", "no name"],
  ["Ada,,ada at example.com,,,,,", "not an e-mail"],
  ["Ada,,,,10 visits,4,2027-02-30,", "not a date"],
  ["Ada,,,,10 visits,4,,", "no expiry"],
  ["Ada,,,,10 visits,,2027-05-31,", "how many visits"],
  ["Ada,,,,,,,1.234", "not a clear amount"],
  ["Ada,,,,,,,$5", "not a clear amount"],
  ["Ada,,,,,,,-5", "negative"],
  ["Ada,,,,,,,7,50", "more cells"],
  ["Léa Weiß,,,,,,,9", "different debt"],
])("%s is left out, and the others stay", async (line, cause) => {
  const reading = await read(`${clean}\n\n${line}`);
  expect([withoutRows(reading), reading.problems]).toEqual([
    expected,
    [{ row: 5, message: expect.stringContaining(cause) }],
  ]);
});

function workbookClaiming(unpackedBytes) {
  const noise = createHash("shake256", { outputLength: 200_000 }).digest();
  const zip = Buffer.from(zipSync({ "xl/worksheets/sheet1.xml": noise }));
  zip.writeUInt32LE(unpackedBytes, zip.lastIndexOf("PK\x01\x02") + 24);
  return zip;
}

test.each([
  ["import_empty", ""],
  ["import_empty", "Name,Phone\n,\n"],
  ["import_is_pdf", "%PDF-1.7"],
  ["import_is_xls", [0xd0, 0xcf, 0x11, 0xe0, 0xa1]],
  ["import_unreadable", zipSync({ "word/document.xml": new Uint8Array(10) })],
  ["import_open_quote", 'Name,Note\nAda,"tall\nBen,short'],
  ["import_too_many_rows", `Name\n${"Ada\n".repeat(50_001)}`],
  [
    "import_too_many_rows",
    zipSync({ "xl/worksheets/sheet1.xml": Buffer.from("<row><c></c></row>".repeat(60_000)) }),
  ],
  ["import_too_wide", "Name,".repeat(300)],
  ["import_unpacks_too_large", workbookClaiming(101 * 1024 ** 2)],
])("refuses with %s", async (code, content) => {
  await expect(read(content)).rejects.toMatchObject({ code });
});
