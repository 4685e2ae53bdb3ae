import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import type { ReceivedMail } from '../protocol.ts';

export interface SmtpListener {
  url: string;
  /** In order of arrival. */
  mails: ReceivedMail[];
  close(): Promise<void>;
}

function toReceivedMail(id: number, to: string, mail: ParsedMail): ReceivedMail {
  return {
    id,
    to,
    from: mail.from?.text ?? '',
    replyTo: mail.replyTo?.text,
    subject: mail.subject ?? '',
    text: mail.text ?? '',
    html: mail.html || undefined,
    headers: Object.fromEntries(mail.headerLines.map(({ key, line }) => [key, line])),
    attachments: mail.attachments.map(({ filename, contentType, content }) => ({
      filename,
      contentType,
      text: content.toString(),
    })),
  };
}

/** Starts a real SMTP server that keeps what it receives. `options` can override its handlers. */
export async function startSmtpListener(options: SMTPServerOptions = {}): Promise<SmtpListener> {
  const mails: ReceivedMail[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      const to = session.envelope.rcptTo.map(({ address }) => address).join(', ');
      simpleParser(stream).then((mail) => {
        mails.push(toReceivedMail(mails.length, to, mail));
        callback();
      }, callback);
    },
    ...options,
  });
  // A client that disconnects in mid-message is reported as a server error.
  server.on('error', () => undefined);
  const socket = server.listen(0, '127.0.0.1');
  await once(socket, 'listening');

  return {
    url: `smtp://127.0.0.1:${(socket.address() as AddressInfo).port}`,
    mails,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
