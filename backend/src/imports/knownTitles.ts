import type { ImportField } from "@studiolo/contract/imports/routes";
import { searchKey } from "../db/searchKey";

/** "Balance" is missing on purpose: some programs mean debt by it, and others credit. */
const titles: Record<ImportField, string> = {
  name: "Name, Full Name, Client, Client Name, Customer, Customer Name, Student, Student Name, Member, Kunde, ФИО, Клиент",
  firstName: "First Name, Given Name, Vorname, Prénom, Nombre, Имя",
  middleName: "Middle Name, Additional Name, Отчество",
  lastName: "Last Name, Family Name, Surname, Nachname, Nom, Apellido, Apellidos, Фамилия",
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

/** "E-mail address*" and "Debt (EUR)" are compared as "emailaddress" and "debt". */
function titleKey(title: string): string {
  return searchKey(title.slice(0, longestTitle)).replace(/\(.*\)|\[.*\]|[^a-z0-9]/g, "");
}

const fieldsByTitle = new Map(
  Object.entries(titles).flatMap(([field, list]) =>
    list.split(", ").map((title) => [titleKey(title), field as ImportField] as const),
  ),
);

export function fieldOfTitle(title: string): ImportField | null {
  return fieldsByTitle.get(titleKey(title)) ?? null;
}

export function isMobileTitle(title: string): boolean {
  return /mobil|movil|cell|handy|portable/.test(titleKey(title));
}
