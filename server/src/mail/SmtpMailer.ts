import {createTransport} from 'nodemailer';
import type {Mailer} from './Mailer';

// The app waits 15 seconds for an answer; nodemailer's own limits are minutes.
const WAIT_MS = 10_000;

/** `url` is `smtp://` or `smtps://`, with any user and password in it. */
export const createSmtpMailer = (url: string, from: string): Mailer => {
  const transport = createTransport({
    url,
    dnsTimeout: WAIT_MS,
    connectionTimeout: WAIT_MS,
    greetingTimeout: WAIT_MS,
    socketTimeout: WAIT_MS,
  });
  return {
    send: async ({to, subject, text}) => {
      await transport.sendMail({
        from,
        to: {name: '', address: to},
        subject,
        text,
      });
    },
  };
};
