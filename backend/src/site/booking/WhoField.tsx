import type { FamilyMember } from "@studiolo/contract/families/routes";
import type { ReactNode } from "react";
import { Field } from "../parts/Field";
import { useSite } from "../parts/useSite";
import type { FormState, FormValues } from "../web/forms";

interface Person {
  value: string;
  label: string;
  hint?: string;
}

function peopleToOffer(family: FamilyMember[], ownName?: string): Person[] {
  const cards = family.map(({ id, name, isOwn, isUnsure }) => ({
    value: id,
    label: isOwn && !isUnsure ? `Me, ${name}` : name,
    hint: isUnsure ? "The studio has this name under your e-mail" : undefined,
  }));
  const me = { value: "me", label: ownName ? `Me, ${ownName}` : "Me" };
  const child = { value: "child", label: family.some(({ isOwn }) => !isOwn) ? "Another child" : "My child" };
  if (family.some(({ isUnsure }) => isUnsure))
    return [...cards, { ...me, hint: "I am not named above" }, child];
  return family.some(({ isOwn }) => isOwn) ? [...cards, child] : [me, ...cards, child];
}

/** A form that was filled in before signing in could not list the account's cards, so its "Me" settles nothing. */
export function choseMeUnseen({ email, who = "me" }: FormValues): boolean {
  return email !== undefined && who === "me";
}

/** The style sheet shows the child's name field only while its option is chosen. */
export function WhoField({ form, family }: { form: FormState; family: FamilyMember[] }): ReactNode {
  const people = peopleToOffer(family, useSite().visitor?.name);
  const earlier = !choseMeUnseen(form.values) && people.find(({ value }) => value === form.values.who)?.value;
  const chosen = earlier || (family[0]?.id ?? "me");
  return (
    <fieldset className="stack tight">
      <legend>Who is it for?</legend>
      {people.map(({ value, label, hint }) => (
        <label key={value} className="option">
          <input type="radio" name="who" value={value} defaultChecked={value === chosen} />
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
