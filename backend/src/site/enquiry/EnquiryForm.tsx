import type { ReactNode } from "react";
import { EmailField, Field, NameField } from "../parts/Field";
import { Note } from "../parts/Note";
import { useSite } from "../parts/useSite";
import type { FormState } from "../web/forms";

export function EnquiryForm({ refused }: { refused?: FormState }): ReactNode {
  const { home, visitor } = useSite();
  const form = refused ?? { values: { name: visitor?.name, email: visitor?.email }, errors: {} };
  return (
    <form method="post" action={`${home}/enquiry`} className="card stack">
      <Note tone="danger" text={refused?.problem} />
      <NameField form={form} />
      <div className="pair">
        <EmailField form={form} />
        <Field
          form={form}
          name="phone"
          label="Phone"
          type="tel"
          autoComplete="tel"
          hint="An e-mail or a phone is enough."
        />
      </div>
      <Field form={form} name="text" label="Message" rows={4} required />
      <button className="button">Send message</button>
    </form>
  );
}
