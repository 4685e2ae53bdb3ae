import { useState, type ReactElement } from 'react';
import type { ReceivedMail } from '../protocol.ts';
import { usePolledList } from './use-polled-list.ts';

function MailItem({ mail }: { mail: ReceivedMail }): ReactElement {
  const [showsHtml, setShowsHtml] = useState(false);
  return (
    <article>
      <h3>{mail.subject}</h3>
      <p className="meta">
        To {mail.to} · From {mail.from}
      </p>
      {showsHtml ? (
        <iframe
          title={mail.subject}
          sandbox="allow-popups allow-popups-to-escape-sandbox"
          srcDoc={`<base target="_blank">${mail.html ?? ''}`}
        />
      ) : (
        <p className="body">{mail.text}</p>
      )}
      {mail.attachments.map(({ filename }) => (
        <p key={filename} className="meta">
          Attached: {filename}
        </p>
      ))}
      {mail.html && (
        <button onClick={() => setShowsHtml(!showsHtml)}>
          {showsHtml ? 'Show plain text' : 'Show as the client sees it'}
        </button>
      )}
    </article>
  );
}

export function MailPanel(): ReactElement {
  const mails = usePolledList<ReceivedMail>('/dev/mail');
  return (
    <section className="panel" aria-label="Mail">
      <h2>Mail</h2>
      {mails.length === 0 && <p className="meta">Emails that the server sends show here.</p>}
      {mails.map((mail) => (
        <MailItem key={mail.id} mail={mail} />
      ))}
    </section>
  );
}
