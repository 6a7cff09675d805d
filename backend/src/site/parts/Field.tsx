import type { InputHTMLAttributes, ReactNode } from "react";
import type { FormState, FormValues } from "../web/forms";

interface FieldProps extends Omit<InputHTMLAttributes<HTMLInputElement>, "form"> {
  form: FormState;
  name: string;
  label: string;
  hint?: string;
  /** Makes it a text area. */
  rows?: number;
}

export function Field({ form, name, label, hint, rows, required, ...input }: FieldProps): ReactNode {
  const error = form.errors[name];
  const remark = error ?? hint;
  const shared = {
    id: name,
    name,
    required,
    defaultValue: form.values[name],
    autoFocus: Boolean(error),
    "aria-invalid": error ? true : undefined,
    "aria-describedby": remark && `${name}-remark`,
  };
  return (
    <div className="field">
      <label htmlFor={name}>{label}</label>
      {rows ? <textarea {...shared} rows={rows} /> : <input {...shared} {...input} />}
      {remark && (
        <small id={`${name}-remark`} className={error && "error"}>
          {remark}
        </small>
      )}
    </div>
  );
}

export function NameField({ form }: { form: FormState }): ReactNode {
  return <Field form={form} name="name" label="Your name" autoComplete="name" required />;
}

export function EmailField(props: Pick<FieldProps, "form" | "hint" | "required">): ReactNode {
  return <Field name="email" label="E-mail" type="email" autoComplete="email" {...props} />;
}

/** Carries values on to the next step, as the server keeps nothing between steps. */
export function Carried({ values }: { values: FormValues }): ReactNode {
  return Object.entries(values).map(
    ([name, value]) => value && <input key={name} type="hidden" name={name} value={value} />,
  );
}
