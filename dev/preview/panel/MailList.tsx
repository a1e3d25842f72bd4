import {useEffect, useState} from 'react';
import type {Mail} from '../../../server/src/mail/Mailer';
import {codeIn} from '../../server/Mailbox';

const POLL_MS = 1000;
const SHOWN = 4;

const MailList = () => {
  const [mails, setMails] = useState<Mail[]>([]);

  useEffect(() => {
    const timer = setInterval(() => {
      if (document.getElementById('panel')?.checkVisibility()) {
        fetch('/api/dev/mailbox')
          .then(response => response.json())
          .then(
            ({items}) => setMails(items ?? []),
            () => {},
          );
      }
    }, POLL_MS);
    return () => clearInterval(timer);
  }, []);

  return mails.length ? (
    mails.slice(0, SHOWN).map(mail => (
      <p key={mail.text}>
        {mail.to} <code>{codeIn(mail)}</code>
      </p>
    ))
  ) : (
    <p>Sign-in codes arrive here.</p>
  );
};

export default MailList;
