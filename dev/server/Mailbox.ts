import type {Mail, Mailer} from '../../server/src/mail/Mailer';

export interface Mailbox extends Mailer {
  /** Newest first. */
  mails: Mail[];
  codeFor(email: string): string | undefined;
}

export const codeIn = (mail?: Mail): string | undefined =>
  mail?.text.match(/\d{8}/)?.[0];

/** Keeps mail in memory instead of sending it. */
export const createMailbox = (): Mailbox => {
  const mails: Mail[] = [];
  return {
    mails,
    send: async mail => {
      mails.unshift(mail);
    },
    codeFor: email => codeIn(mails.find(mail => mail.to === email)),
  };
};
