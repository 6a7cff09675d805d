export interface Mail {
  to: string;
  subject: string;
  /** Mail is plain text, so that nothing a person typed can become markup. */
  text: string;
  attachments?: { filename: string; contentType: string; content: string }[];
}

/** How codes and notices leave the server. */
export interface Mailer {
  send(mail: Mail): Promise<void>;
}

/** The mail server refused this message for good, so trying again is pointless. */
export class MailRejected extends Error {}
