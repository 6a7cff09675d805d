import type { ReactNode } from "react";
import { codeLifetimeMin } from "../../auth/codes";
import type { FormState } from "../web/forms";
import { Carried, Field } from "./Field";
import { Note } from "./Note";
import { useSite } from "./useSite";

export function CodeForm({ form, action }: { form: FormState; action: string }): ReactNode {
  const { step, code: _code, ...carried } = form.values;
  return (
    <form method="post" className="card stack">
      <div className="stack tight">
        <h2>Check your e-mail</h2>
        <p className="second">
          We sent {step === "resend" ? "a new" : "a"} code to <b>{carried.email}</b>. It works for{" "}
          {codeLifetimeMin} minutes.
        </p>
      </div>
      <Note tone="danger" text={form.problem} />
      <Carried values={carried} />
      <Field
        form={form}
        name="code"
        label="6-digit code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        required
      />
      <button className="button" name="step" value="check">
        {action}
      </button>
      <div className="row spread">
        <button className="button quiet" name="step" value="resend" formNoValidate>
          Send a new code
        </button>
        <button className="button quiet" name="step" value="edit" formNoValidate>
          Change e-mail
        </button>
      </div>
    </form>
  );
}

/** `next` is the booking page to come back to. */
export function SignOutForm({ next }: { next?: string }): ReactNode {
  const { home, visitor } = useSite();
  if (!visitor) return null;
  return (
    <form method="post" action={`${home}/sign-out`} className="row spread">
      <Carried values={{ next }} />
      <small>Signed in as {visitor.email}</small>
      <button className="button quiet">Sign out</button>
    </form>
  );
}
