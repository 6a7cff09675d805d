import { useEffect, type ReactNode } from "react";
import { useController, type FieldValues, type Path, type RefCallBack } from "react-hook-form";
import { Icon } from "../Icon";
import { Column, Row } from "../layout";
import { Text } from "../Text";
import type { EntryForm } from "./useEntryForm";

export interface FieldProps<Values extends FieldValues> {
  form: EntryForm<Values>;
  name: Path<Values>;
  label: string;
  hint?: string;
}

interface BoundField<Value> {
  value: Value | undefined;
  error: string | undefined;
  onChange(value: Value): void;
  /** Lets the form move the focus to the first field with an error. */
  focusTarget: RefCallBack;
}

export function useField<Value, Values extends FieldValues>({
  form,
  name,
}: Pick<FieldProps<Values>, "form" | "name">): BoundField<Value> {
  const { field, fieldState } = useController({ control: form.control, name });
  const { shownFields } = form;
  useEffect(() => {
    shownFields.add(name);
    return () => void shownFields.delete(name);
  }, [shownFields, name]);
  return {
    value: field.value,
    error: fieldState.error?.message,
    onChange: field.onChange,
    focusTarget: field.ref,
  };
}

interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

export function FieldProblem({ error }: { error?: string }): ReactNode {
  if (!error) return null;
  return (
    <Row gap="hair" role="alert">
      <Icon name="alert-circle" size={14} ink="danger" />
      <Text kind="label" ink="danger">
        {error}
      </Text>
    </Row>
  );
}

export function FieldFrame({ label, hint, error, children }: FieldFrameProps): ReactNode {
  return (
    <Column gap="hair">
      <Text kind="label">{label}</Text>
      {children}
      <FieldProblem error={error} />
      {!error && Boolean(hint) && (
        <Text kind="detail" ink="faint">
          {hint}
        </Text>
      )}
    </Column>
  );
}
