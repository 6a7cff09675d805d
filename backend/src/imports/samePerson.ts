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
    return this.first(this.keysOf(wanted)[0]);
  }

  /** Someone of that name with the same phone or e-mail, or else with none that contradicts. */
  find(wanted: Contact): Person | undefined {
    const [identical, byPhone, byEmail, byName] = this.keysOf(wanted);
    const sharing =
      this.first(identical) ?? this.first(wanted.phone && byPhone) ?? this.first(wanted.email && byEmail);
    if (sharing) return sharing;
    for (const person of this.groups.get(byName) ?? []) {
      if (mayAgree(person.phone, wanted.phone) && mayAgree(person.email, wanted.email)) return person;
    }
    return undefined;
  }

  private first(key: string | null): Person | undefined {
    return key ? this.groups.get(key)?.values().next().value : undefined;
  }

  private keysOf({ name, phone, email }: Contact): [string, string, string, string] {
    const key = nameKey(name);
    return [`${key}\n${phone}\n${email}`, `${key}\nphone ${phone}`, `${key}\nemail ${email}`, key];
  }
}
