import nodemailer, { type SendMailOptions } from 'nodemailer';
import addressparser from 'nodemailer/lib/addressparser';
import type { Settings } from '../settings.ts';

export interface Mailer {
  /** Sends from the server's address, with `senderName` as the display name. */
  sendMail(senderName: string, mail: Omit<SendMailOptions, 'from'>): Promise<void>;
  /** Connects and authenticates without sending. */
  verifyConnection(): Promise<unknown>;
  close(): void;
}

export function createMailer(settings: Settings): Mailer {
  const senderAddress = addressparser(settings.MAIL_FROM, { flatten: true })[0]?.address ?? settings.MAIL_FROM;
  const transport = nodemailer.createTransport({
    url: settings.SMTP_URL,
    pool: true,
    maxConnections: settings.SMTP_POOL_SIZE,
    maxMessages: Infinity,
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 30_000,
  });
  return {
    async sendMail(senderName, mail) {
      await transport.sendMail({ ...mail, from: { name: senderName, address: senderAddress } });
    },
    verifyConnection: () => transport.verify(),
    close: () => transport.close(),
  };
}
