import { expect, test } from "vitest";
import { readFile } from "./readFile";
import { readList } from "./readList";

// All people here are samples.
const read = async (text) =>
  readList(await readFile(Buffer.from(text), "utf-8"), {}, { country: "DE", currency: "EUR" });
const namesIn = async (text) => (await read(text)).people.map(({ name }) => name);
const problem = (row, cause) => ({ row, message: expect.stringContaining(cause) });

test.each([
  "Prénom;Nom de famille",
  "Vorname;Familienname",
  "Nombre;Primer apellido",
  "Name (First);Name (Last)",
  "Forename;Surname",
])("%s are the halves of a name", async (titles) => {
  expect(await namesIn(`${titles}\nMarie;Dupont\nMarie;Martin`)).toEqual(["Marie Dupont", "Marie Martin"]);
});

test("two surnames are both kept", async () => {
  expect(await namesIn("Nombre;Primer apellido;Segundo apellido\nAna;Gil;Ruiz")).toEqual(["Ana Gil Ruiz"]);
});

test("half a name joins no rows", async () => {
  const { problems } = await read("Prénom;Famille\nMarie;Dupont\nMarie;Martin");
  expect(problems).toEqual([problem(3, "only a first or a last name")]);
});

test("an equal debt is counted once and listed, and its row's pass is kept", async () => {
  expect(
    await read("Name;Debt;Visits left;Expires\nAnna Berg;45,00\nAnna Berg;45,00;3;2027-05-31"),
  ).toMatchObject({
    people: [{ debt: 4500, passes: [{ visitsLeft: 3 }] }],
    problems: [problem(3, "same debt")],
  });
});

test.each([
  "Gesamtergebnis",
  "Total général",
  "Total general",
  "Общий итог",
  "Zwischensumme",
  "Gesamtbetrag",
  "Итого по группе",
  "Total due",
  "Sous-total",
])("%s is no client", async (label) => {
  expect(await read(`Name;Debt\nSum Li;5\n${label};5`)).toMatchObject({
    people: [{ name: "Sum Li" }],
    problems: [],
  });
});

test("what may be a group's total is listed, unless it has a contact", async () => {
  expect(await read("Name;Phone\nTotal Fitness;030 901820\nYoga Total\nSumme März")).toMatchObject({
    people: [{ name: "Total Fitness" }],
    problems: [problem(3, "a total"), problem(4, "a total")],
  });
});

test.each([
  "Client #,First Name,Last Name\n1001,Amy,Smith",
  "Client #,Client\n1001,Amy Smith",
  "First Name,Last Name,Member\nAmy,Smith,Yes",
  "Kunde,Name,Vorname\n1001,Smith,Amy",
  "Student,Name\nYes,Amy Smith",
  "Kunde,Vorname\nSmith,Amy",
])("%j is Amy Smith", async (text) => expect(await namesIn(text)).toEqual(["Amy Smith"]));

test.each([0, 1, 2])("a row that fits two namesakes is listed, at position %i", async (position) => {
  const lines = ["Anna Müller;0176 12345001", "Anna Müller;0176 12345002"].toSpliced(
    position,
    0,
    "Anna Müller;;20",
  );
  expect(await read(`Name;Phone;Debt\n${lines.join("\n")}`)).toMatchObject({
    people: [{ debt: 0 }, { debt: 0 }],
    problems: [problem(position + 2, "could be")],
  });
});

test.each([
  "01.03.2027 - 31.05.2027",
  "31.05.2027 (verlängert bis 30.06.2027)",
  "1 Mar - 31 May 2027",
  "1 Mar - 31 May",
  "Apr - 30 Jun 2027",
  "с 1 по 30 июня 2027",
  "2027-03-01 10:00 - 2027-05-31 10:00",
])("%s is no expiry", async (cell) => {
  expect((await read(`Name;Visits left;Expires\nAda;1;${cell}`)).problems).toEqual([
    problem(2, "more than one date"),
  ]);
});

test.each(["Mo., 05.04.2027", "2027-04-05T10:00:00.000+02:00", "Mon Apr 05 2027 10:00:00 GMT+0200 (CEST)"])(
  "%s is 5 April",
  async (cell) => {
    expect(await read(`Name;Visits left;Expires\nAda;1;${cell}`)).toMatchObject({
      people: [{ passes: [{ expiresAt: "2027-04-05" }] }],
      questions: [],
    });
  },
);

test.each(["Abo;Karte", "Student;Mail"])("a row with %s is not taken for the titles", async (cells) => {
  const rows = `Anna Berg;10er;bar\nBen Klein;${cells}\nCarla Roth;10er;bar`;
  for (const text of [`Name;Art;Zahlung\n${rows}`, rows]) {
    expect(await namesIn(text)).toEqual(["Anna Berg", "Ben Klein", "Carla Roth"]);
  }
});
