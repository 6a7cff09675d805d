import type { ImportField } from "@studiolo/contract/imports/routes";
import { searchKey } from "../db/searchKey";

/** "Balance" is missing on purpose: some programs mean debt by it, and others credit. */
const titles: Record<ImportField, string> = {
  name: "Name, Full Name, Client Name, Customer Name, Student Name, Member Name, Nom complet, Nombre completo, ФИО",
  firstName: "First Name, Name (First), Given Name, Forename, Vorname, Prénom, Nombre, Имя",
  middleName: "Middle Name, Name (Middle), Additional Name, Отчество",
  lastName:
    "Last Name, Name (Last), Family Name, Surname, Nachname, Familienname, Zuname, Nom, Nom de famille, " +
    "Apellido, Apellidos, Primer apellido, Segundo apellido, Apellido paterno, Apellido materno, Фамилия",
  phone:
    "Phone, Phone Number, Mobile, Mobile Phone, Mobile Number, Cell, Cell Phone, Tel, Telephone, Home Phone, Work Phone, " +
    "Phone 1 - Value, Mobiltelefon, Mobil, Handy, Telefon, Telefonnummer, Portable, Teléfono, Móvil, Телефон",
  email:
    "Email, Email Address, E-mail 1 - Value, E-Mail-Adresse, Mail, Courriel, Correo, Correo electrónico, Почта",
  note: "Note, Notes, Memo, Comment, Comments, Notiz, Notizen, Bemerkung, Notas, Комментарий",
  pass: "Pass, Pass Name, Pass Type, Package, Pricing Option, Karte, Abo, Abonnement, Bono, Абонемент",
  visitsLeft:
    "Visits Left, Visits Remaining, Remaining Visits, Remaining, Classes Left, Sessions Left, Lessons Left, Осталось",
  expires:
    "Expires, Expires On, Expiry, Expiry Date, Expiration, Expiration Date, Valid Until, Gültig bis, Действует до",
  debt: "Debt, Owed, Owes, Amount Due, Balance Due, Opening Balance, Schulden, Offener Betrag, Dette, Deuda, Долг",
  cardNumber: "Card Number, Client ID, Customer ID, Kundennummer",
};

const longestTitle = 60;
const remark = /\(.*\)|\[.*\]/g;

/** "E-mail address*" is compared as "emailaddress". */
function titleKey(title: string): string {
  return searchKey(title.slice(0, longestTitle)).replace(/[^a-z0-9]/g, "");
}

/** "Debt (EUR)" is compared as "debt". */
function keyWithoutRemark(title: string): string {
  return titleKey(searchKey(title.slice(0, longestTitle)).replace(remark, ""));
}

const roles = new Set(["Client", "Customer", "Student", "Member", "Kunde", "Клиент"].map(titleKey));

/** Such a column may hold the name, but also a number or "Yes". */
export function isRoleTitle(title: string): boolean {
  return roles.has(keyWithoutRemark(title));
}

const fieldsByTitle = new Map(
  Object.entries(titles).flatMap(([field, list]) =>
    list.split(", ").map((title) => [titleKey(title), field as ImportField] as const),
  ),
);

export function fieldOfTitle(title: string): ImportField | null {
  if (isRoleTitle(title)) return /#|\bid\b/i.test(title) ? "cardNumber" : "name";
  return fieldsByTitle.get(titleKey(title)) ?? fieldsByTitle.get(keyWithoutRemark(title)) ?? null;
}

export function isMobileTitle(title: string): boolean {
  return /mobil|movil|cell|handy|portable/.test(titleKey(title));
}
