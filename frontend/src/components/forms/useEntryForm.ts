import { zodResolver } from "@hookform/resolvers/zod";
import { useRef, useState } from "react";
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from "react-hook-form";
import type { z } from "zod";
import { isFailure, mayHaveSaved, toFailure, type Failure } from "../../api/failure";
import { useUnansweredSave } from "../overlays/askToDiscard";
import { useLateFailure } from "../useLateFailure";

export interface EntryForm<Values extends FieldValues> extends UseFormReturn<Values> {
  submit(): Promise<void>;
  /** The last failure that no field could show. */
  failure: Failure | undefined;
  /** A save got no answer, and none has succeeded since. */
  isInDoubt: boolean;
  /** Leaving would lose input, or the safe retry of a save in doubt. */
  isEdited: boolean;
  /** The fields on the screen, which sign themselves in here. */
  shownFields: Set<string>;
  /** Whether the form is being saved or was just saved, so that leaving it needs no question. */
  mayLeave(): boolean;
}

interface EntryFormOptions<Values extends FieldValues, Output> {
  /** Usually the route's own input schema, so that each rule is declared once. */
  schema: z.ZodType<Output, Values>;
  defaults: NoInfer<DefaultValues<Values>>;
  /** An edit sends the `changes` alone, so that it keeps what a colleague has saved meanwhile. */
  onSubmit(values: Output, changes: Partial<Output>): Promise<unknown>;
}

/** A form that keeps its values when saving fails, and shows the server's refusal at the field it names. */
export function useEntryForm<Values extends FieldValues, Output>({
  schema,
  defaults,
  onSubmit,
}: EntryFormOptions<Values, Output>): EntryForm<Values> {
  const resolver = zodResolver(schema) as unknown as Resolver<Values>;
  const form = useForm<Values>({ resolver, defaultValues: defaults });
  const [failure, setFailure] = useState<Failure>();
  const [shownFields] = useState(() => new Set<string>());
  // A save that got no answer may have stored these, so they are sent again even once they are set back.
  const [fieldsInDoubt] = useState(() => new Set<string>());
  const [isInDoubt, setIsInDoubt] = useState(false);
  const isSaving = useRef(false);
  const showIfClosed = useLateFailure();
  useUnansweredSave(form.formState.isSubmitting || isInDoubt);

  function showFailure(failed: Failure): void {
    showIfClosed(failed);
    const atFields = Object.entries(failed.fields ?? {}).filter(([name]) => shownFields.has(name));
    for (const [name, message] of atFields)
      form.setError(name as Path<Values>, { message }, { shouldFocus: true });
    if (atFields.length === 0) setFailure(failed);
  }

  function isChanged([name]: [string, unknown]): boolean {
    const before: FieldValues = form.formState.defaultValues ?? {};
    return fieldsInDoubt.has(name) || JSON.stringify(form.getValues()[name]) !== JSON.stringify(before[name]);
  }

  async function save(values: Values): Promise<void> {
    const entered = form.getValues();
    const changes = Object.fromEntries(Object.entries(values).filter(isChanged));
    try {
      await onSubmit(values as unknown as Output, changes as Partial<Output>);
    } catch (error) {
      if (mayHaveSaved(toFailure(error))) {
        Object.keys(changes).forEach((name) => fieldsInDoubt.add(name));
        setIsInDoubt(true);
      }
      throw error;
    }
    fieldsInDoubt.clear();
    setIsInDoubt(false);
    // What was typed meanwhile stays unsaved.
    form.reset(entered, { keepValues: true });
  }

  function reportHiddenProblem(): void {
    const issues = schema.safeParse(form.getValues()).error?.issues ?? [];
    if (issues[0] && !issues.some(({ path }) => shownFields.has(path.join(".")))) {
      setFailure({ kind: "refused", message: issues[0].message });
    }
  }

  async function submit(): Promise<void> {
    if (isSaving.current) return;
    isSaving.current = true;
    setFailure(undefined);
    try {
      await form.handleSubmit(save, reportHiddenProblem)();
    } catch (error) {
      if (!isFailure(error)) throw error;
      showFailure(error);
    } finally {
      isSaving.current = false;
    }
  }

  const isEdited = form.formState.isDirty || isInDoubt;
  return { ...form, submit, failure, isInDoubt, isEdited, shownFields, mayLeave: () => isSaving.current };
}
