import { cardsToOffer } from "@studiolo/contract/families/cardsToOffer";
import type { FamilyMember } from "@studiolo/contract/families/routes";
import type { ReactNode } from "react";
import { isSameName } from "../../cards/ownCard";
import { Field } from "../parts/Field";
import { useSite } from "../parts/useSite";
import type { FormState, FormValues } from "../web/forms";

interface Person {
  value: string;
  label: string;
  hint?: string;
}

function peopleToOffer(family: FamilyMember[], ownName?: string): Person[] {
  const cards = cardsToOffer(family).map(({ id, name, isOwn, isUnsure }) => ({
    value: id,
    label: isOwn && !isUnsure ? `Me, ${name}` : name,
    hint: isUnsure ? "On file under your e-mail" : undefined,
  }));
  const me = { value: "me", label: ownName ? `Me, ${ownName}` : "Me" };
  const child = { value: "child", label: family.some(({ isOwn }) => !isOwn) ? "Another child" : "My child" };
  if (family.some(({ isUnsure }) => isUnsure))
    return [...cards, { ...me, hint: "I am not named above" }, child];
  return family.some(({ isOwn }) => isOwn) ? [...cards, child] : [me, ...cards, child];
}

/** A form that was filled in before signing in could not list the account's cards, so it may mean one of them. */
export function isChoiceOpen(
  { email, who = "me", childName = "" }: FormValues,
  family: FamilyMember[],
): boolean {
  const isAlone = cardsToOffer(family).every(({ isOwn, isUnsure }) => isOwn && !isUnsure);
  if (email === undefined || isAlone) return false;
  return who === "child" ? !family.some(({ name }) => isSameName(name, childName)) : who === "me";
}

function preselected(values: FormValues, family: FamilyMember[], people: Person[]): string | undefined {
  const first = cardsToOffer(family)[0]?.id ?? "me";
  // A guess at the child would book a sibling, or double a card.
  if (isChoiceOpen(values, family)) return values.who === "child" ? undefined : first;
  return people.find(({ value }) => value === values.who)?.value ?? first;
}

/** The style sheet shows the child's name field only while its option is chosen. */
export function WhoField({ form, family }: { form: FormState; family: FamilyMember[] }): ReactNode {
  const people = peopleToOffer(family, useSite().visitor?.name);
  const chosen = preselected(form.values, family, people);
  return (
    <fieldset className="stack tight">
      <legend>Who is it for?</legend>
      {people.map(({ value, label, hint }) => (
        <label key={value} className="option">
          <input type="radio" name="who" value={value} defaultChecked={value === chosen} required />
          <span>
            {label}
            {hint && <small>{hint}</small>}
          </span>
        </label>
      ))}
      <Field form={form} name="childName" label="Child’s name" autoComplete="off" />
    </fieldset>
  );
}
