import type { ListedPass, ListedPerson } from "@studiolo/contract/imports/routes";
import { CellProblem } from "./CellProblem";
import { readNote } from "./readCells";
import { nameKey, PeopleIndex } from "./samePerson";

export function passFingerprint({ name, visitsLeft, expiresAt }: ListedPass): string {
  return `${name.toLowerCase()}\n${visitsLeft}\n${expiresAt}`;
}

export function withoutVisits(fingerprint: string): string {
  return fingerprint.replace(/\n.*\n/, "\n");
}

/** Joins the rows of one person, as a list has a row for each pass. */
export class GatheredPeople {
  readonly all: ListedPerson[] = [];
  private readonly byContact = new PeopleIndex<ListedPerson>();
  private readonly passNames = new Map<string, string>();
  private readonly byNumber = new Map<string, ListedPerson>();

  constructor(private readonly hasWholeNames: boolean) {}

  /** Where the list numbers its cards, the number alone tells namesakes apart. */
  add(person: ListedPerson, cardNumber: string): void {
    for (const pass of person.passes) pass.name = this.firstSpellingOf(pass.name);
    const numberKey = cardNumber && `${cardNumber}\n${nameKey(person.name)}`;
    const [earlier, rival] = numberKey ? [this.byNumber.get(numberKey)] : this.byContact.find(person);
    if (earlier && rival) {
      throw new CellProblem(
        `This could be the person in row ${earlier.row} or in row ${rival.row}. Add a phone or e-mail that tells which.`,
      );
    }
    if (earlier) return this.join(earlier, person, Boolean(numberKey));
    this.all.push(person);
    if (numberKey) this.byNumber.set(numberKey, person);
    else this.byContact.add(person);
  }

  private firstSpellingOf(passName: string): string {
    const spelling = this.passNames.get(passName.toLowerCase()) ?? passName;
    this.passNames.set(passName.toLowerCase(), spelling);
    return spelling;
  }

  private join(earlier: ListedPerson, later: ListedPerson, isNumbered: boolean): void {
    if (!isNumbered && !this.hasWholeNames) {
      throw new CellProblem(
        `Row ${earlier.row} has this name too, but only a first or a last name is matched. Match the whole name.`,
      );
    }
    const bothOwe = earlier.debt > 0 && later.debt > 0;
    if (bothOwe && earlier.debt !== later.debt) {
      throw new CellProblem(`Row ${earlier.row} gives this person a different debt.`);
    }
    const known = earlier.passes.map(passFingerprint);
    if (!isNumbered && later.passes.some((pass) => known.includes(passFingerprint(pass)))) {
      throw new CellProblem(`This repeats the pass in row ${earlier.row}, so it is counted once.`);
    }
    if (!earlier.note.includes(later.note)) earlier.note = readNote(`${earlier.note}\n${later.note}`);
    earlier.phone ??= later.phone;
    earlier.email ??= later.email;
    earlier.debt ||= later.debt;
    earlier.passes.push(...later.passes);
    if (!isNumbered) this.byContact.add(earlier);
    // Last, so that the rest of the row is kept.
    if (bothOwe) {
      throw new CellProblem(
        `Row ${earlier.row} gives this person the same debt, so it is counted once. If they are separate debts, put their sum in one row.`,
      );
    }
  }
}
