import { Router } from "express";
import type { ReactNode } from "react";
import type { Mail } from "../../backend/src/platform/mail";
import { renderDevPage } from "./DevPage";
import type { StandIn } from "./StandIn";

const shownMails = 50;

function Letter({ mail }: { mail: Mail }): ReactNode {
  const parts = mail.text.split(/(https?:\/\/\S+)/);
  return (
    <article>
      <small>To {mail.to}</small>
      <h2>{mail.subject}</h2>
      <p>
        {parts.map((part, index) =>
          index % 2 === 0 ? (
            part
          ) : (
            <a key={index} href={part}>
              {part}
            </a>
          ),
        )}
      </p>
      {mail.attachments?.map(({ filename }) => (
        <small key={filename}>Attached: {filename}</small>
      ))}
    </article>
  );
}

/** Keeps mail in memory and shows it at `/dev/mailbox`, newest first. */
export function mailboxStandIn(onMail?: (mail: Mail) => void): StandIn<"mailer"> {
  const mails: Mail[] = [];
  const send = async (mail: Mail): Promise<void> => {
    mails.unshift(mail);
    onMail?.(mail);
  };
  const router = Router()
    .get("/mailbox.json", ({ query }, response) => {
      response.json(mails.filter(({ to }) => to === (query.to ?? to)));
    })
    .get("/mailbox", (_request, response) => {
      const letters = mails.slice(0, shownMails).map((mail, index) => <Letter key={index} mail={mail} />);
      response
        .set("Refresh", "5")
        .send(renderDevPage("Mailbox", mails.length > 0 ? letters : <p>No mail yet.</p>));
    });
  return { providers: { mailer: { send } }, routes: () => router };
}
