export interface Contact {
  name: string;
  phone: string | null;
  email: string | null;
}

/** Ignores case, accents and word order. It keeps the script: different Chinese names can sound alike. */
export function nameKey(name: string): string {
  const plain = name
    .normalize("NFKD")
    .replace(/[\u0300-\u036F]/g, "")
    .toLowerCase();
  return plain
    .split(/[\s,]+/)
    .sort()
    .join(" ");
}

const mayAgree = (one: string | null, other: string | null): boolean => !one || !other || one === other;

/**
 * Finds people by name and contact. Relatives who share a phone differ in name,
 * and namesakes differ in phone or e-mail.
 */
export class PeopleIndex<Person extends Contact> {
  private readonly groups = new Map<string, Set<Person>>();

  add(person: Person): void {
    for (const key of this.keysOf(person))
      this.groups.set(key, (this.groups.get(key) ?? new Set<Person>()).add(person));
  }

  remove(person: Person): void {
    for (const key of this.keysOf(person)) this.groups.get(key)?.delete(person);
  }

  findIdentical(wanted: Contact): Person | undefined {
    return this.groups.get(this.keysOf(wanted)[0])?.values().next().value;
  }

  /**
   * Someone of that name with the same phone or e-mail, or else with none that contradicts.
   * A rival is a second person who fits as well.
   */
  find(wanted: Contact): [match?: Person, rival?: Person] {
    const [identical, byPhone, byEmail, byName] = this.keysOf(wanted);
    for (const key of [identical, wanted.phone && byPhone, wanted.email && byEmail]) {
      const [match, rival] = (key && this.groups.get(key)) || [];
      if (match) return [match, rival];
    }
    let match: Person | undefined;
    for (const person of this.groups.get(byName) ?? []) {
      if (!mayAgree(person.phone, wanted.phone) || !mayAgree(person.email, wanted.email)) continue;
      if (match) return [match, person];
      match = person;
    }
    return [match];
  }

  private keysOf({ name, phone, email }: Contact): [string, string, string, string] {
    const key = nameKey(name);
    return [`${key}\n${phone}\n${email}`, `${key}\nphone ${phone}`, `${key}\nemail ${email}`, key];
  }
}
