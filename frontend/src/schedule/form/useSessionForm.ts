import type { Repeat } from "@studiolo/contract/schedule/repeatDays";
import { newSession, type NewSession, type SessionFields } from "@studiolo/contract/schedule/shapes";
import { addMonths, weekdayOf } from "@studiolo/contract/time";
import { useRef } from "react";
import { z } from "zod";
import { useAskBeforeLeaving } from "../../components/forms/useAskBeforeLeaving";
import { useEntryForm, type EntryForm } from "../../components/forms/useEntryForm";

export interface SessionValues extends SessionFields {
  repeat: Omit<Repeat, "rule"> & { rule: Repeat["rule"] | "none" };
  note: string;
}

export interface SessionForm extends EntryForm<SessionValues> {
  /** Saves again without the dates that clash. */
  skipClashes(): Promise<void>;
}

export function repeatOf({ rule, weekdays, until }: SessionValues["repeat"]): Repeat | undefined {
  return rule === "none" ? undefined : { rule, until, weekdays: rule === "weekdays" ? weekdays : undefined };
}

const sessionValues = z
  .custom<SessionValues>()
  .transform((values): z.input<typeof newSession> => ({ ...values, repeat: repeatOf(values.repeat) }))
  .pipe(newSession);

export function useSessionForm(
  fields: SessionFields,
  save: (session: NewSession, changes: Partial<SessionFields>) => Promise<void>,
): SessionForm {
  // The consent holds for a retry of the same values, and for no others.
  const agreedToSkip = useRef("");
  const form: EntryForm<SessionValues> = useEntryForm({
    schema: sessionValues,
    defaults: {
      ...fields,
      repeat: { rule: "none", weekdays: [weekdayOf(fields.date)], until: addMonths(fields.date, 3) },
      note: "",
    },
    onSubmit: (session, { note: _note, repeat: _repeat, ...changes }) =>
      save({ ...session, skipClashes: agreedToSkip.current === JSON.stringify(session) }, changes),
  });
  useAskBeforeLeaving(form);

  function skipClashes(): Promise<void> {
    agreedToSkip.current = JSON.stringify(sessionValues.safeParse(form.getValues()).data);
    return form.submit();
  }

  return { ...form, skipClashes };
}
