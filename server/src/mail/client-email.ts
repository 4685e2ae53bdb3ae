import { fileURLToPath } from 'node:url';
import { fillMergeFields } from '@regulars/core/messages/merge-fields.ts';
import type { LinkButton } from '@regulars/core/messages/review-buttons.ts';
import { compact } from 'es-toolkit';
import { Eta } from 'eta';
import type { Message } from '../messages/tables.ts';

const DEFAULT_SUBJECT = 'A note from {business_name}';
/** Excludes trailing punctuation. The capturing group makes `split` return the URLs at odd indexes. */
const URL_PATTERN = /(https?:\/\/[^\s<>"]*[\w/=#-])/;

const templates = new Eta({ views: fileURLToPath(new URL('.', import.meta.url)), cache: true });

type EmailMessage = Pick<Message, 'subject' | 'body' | 'mergeValues' | 'links'>;

interface EmailDetails {
  firstName: string;
  postalAddress: string;
  unsubscribeUrl: string;
}

interface RenderedEmail {
  senderName: string;
  subject: string;
  text: string;
  html: string;
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

function splitLines(text: string): string[] {
  return text.split(/\r\n|[\r\n]/);
}

function splitAtUrls(line: string): { text: string; isUrl: boolean }[] {
  return line.split(URL_PATTERN).map((text, index) => ({ text, isUrl: index % 2 === 1 }));
}

function getButtons({ mergeValues: { booking_link: url }, links }: EmailMessage, body: string): LinkButton[] {
  return url && body.includes(url) ? [...links, { label: 'Book a time', url }] : links;
}

export function renderClientEmail(message: EmailMessage, details: EmailDetails): RenderedEmail {
  const { unsubscribeUrl } = details;
  const values = { ...message.mergeValues, first_name: details.firstName };
  const businessName = collapseWhitespace(values.business_name ?? '');
  const subject = collapseWhitespace(fillMergeFields(message.subject ?? DEFAULT_SUBJECT, values));
  const body = fillMergeFields(message.body, values).trim();
  const footerLines = compact([businessName, ...splitLines(details.postalAddress)]);

  const text = [
    body,
    ...message.links.map(({ label, url }) => `${label}: ${url}`),
    ['--', ...footerLines, `Unsubscribe: ${unsubscribeUrl}`].join('\n'),
  ].join('\n\n');
  const html = templates.render('client-email', {
    subject,
    businessName,
    bodyLines: splitLines(body).map(splitAtUrls),
    visit: values.date && { date: values.date, detail: compact([values.time, values.service]).join(' · ') },
    buttons: getButtons(message, body),
    footerLines,
    unsubscribeUrl,
  });
  return { senderName: businessName || 'Regulars', subject, text, html };
}
