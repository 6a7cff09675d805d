import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import type { FieldProps } from "../components/forms/FieldFrame";
import { TextField } from "../components/forms/TextField";
import { useStudio } from "../store/hooks";

/** Says who will read the note, which depends on who writes it. */
export function NoteField<Values extends FieldValues>(
  field: Pick<FieldProps<Values>, "form" | "name">,
): ReactNode {
  const { role, words } = useStudio();
  return role === "manager" ? (
    <TextField {...field} label={`Message to ${words.clients}`} hint="Optional. It goes out with the news." />
  ) : (
    <TextField
      {...field}
      label="Note to the manager"
      hint="Optional. Nothing changes until a manager approves."
    />
  );
}
