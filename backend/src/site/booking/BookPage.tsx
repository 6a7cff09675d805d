import { deadlineText, noticeChoice, placesLeftText } from "@studiolo/contract/bookings/wording";
import type { FamilyMember } from "@studiolo/contract/families/routes";
import type { ReactNode } from "react";
import { priceText } from "../offer/wording";
import { EmailField, NameField } from "../parts/Field";
import { InnerPage } from "../parts/InnerPage";
import { Note } from "../parts/Note";
import { CodeForm, SignOutForm } from "../parts/SignInForms";
import { useSite } from "../parts/useSite";
import { Vacancy } from "../parts/Vacancy";
import { blankForm, type FormState } from "../web/forms";
import { isAwaitingCode } from "../web/signIn";
import type { Wish } from "./readWish";
import { Ticket } from "./Ticket";
import { WhoField } from "./WhoField";

interface BookPageProps {
  wish: Wish;
  family: FamilyMember[];
  form: FormState;
}

const isFull = ({ session }: Wish): boolean => session !== undefined && session.freePlaces <= 0;
const finalAction = (joinsWaitlist: boolean): string => (joinsWaitlist ? "Join waitlist" : "Confirm booking");

function NoticeField({ wish, form }: Pick<BookPageProps, "wish" | "form">): ReactNode {
  const { studio, now } = useSite();
  const { options, suggested } = noticeChoice(wish.start, studio.cancelHours, now);
  const chosen = form.values.noticeHours ?? suggested;
  return (
    <div className="field">
      <label htmlFor="noticeHours">How much notice do you need?</label>
      <select id="noticeHours" name="noticeHours" defaultValue={chosen}>
        {options.map(({ value, label }) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </select>
      <small>If a place frees up in time, we book it for you and tell you by e-mail.</small>
    </div>
  );
}

function BookingStep({ wish, family, form }: BookPageProps): ReactNode {
  const { visitor } = useSite();
  if (wish.obstacle) {
    return (
      <Vacancy icon="clock" title={wish.obstacle} next={{ ...wish.otherTimes, label: "Pick another time" }} />
    );
  }
  if (!visitor && isAwaitingCode(form)) {
    return <CodeForm form={form} action={finalAction(form.values.noticeHours !== undefined)} />;
  }
  const hasJustSignedIn = visitor && form.values.step === "check" && !form.problem;
  return (
    <form method="post" className="card stack">
      <Note tone="danger" text={form.problem} />
      {hasJustSignedIn && <Note text="One last step: choose who this is for." />}
      {!visitor?.name && <NameField form={form} />}
      {!visitor && <EmailField form={form} hint="We send a code to it. There is no password." required />}
      <WhoField form={form} family={family} />
      {isFull(wish) && <NoticeField wish={wish} form={form} />}
      <button className="button">{visitor ? finalAction(isFull(wish)) : "Send me a code"}</button>
    </form>
  );
}

export function BookPage(props: BookPageProps): ReactNode {
  const site = useSite();
  const { wish } = props;
  const price = priceText(wish.price, site.studio.currency);
  const availability = wish.session ? placesLeftText(wish.session.freePlaces) : "Your choice";
  return (
    <InnerPage
      title={isFull(wish) ? "Join the waitlist" : `Book ${site.words.aSession}`}
      back={wish.otherTimes}
    >
      <div className={props.form === blankForm ? "split" : "split answering"}>
        <Ticket
          visit={wish}
          state={wish.obstacle ? "Not available" : availability}
          cost={wish.price > 0 ? `${price} at the studio, or a pass` : price}
          terms={wish.obstacle ? undefined : deadlineText(wish.start, site.studio, site.now)}
        />
        <div className="stack tight">
          <BookingStep {...props} />
          <SignOutForm next={wish.path} />
        </div>
      </div>
    </InnerPage>
  );
}
