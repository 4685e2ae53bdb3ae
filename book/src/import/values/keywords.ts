import type { AppointmentStatus, PaymentMethod } from '@regulars/core/appointments/appointment.ts';

/** Returns a parser that gives the value of the first matching pattern. */
function createKeywordParser<Value>(entries: [RegExp, Value][]): (text: string) => Value | undefined {
  return (text) => entries.find(([pattern]) => pattern.test(text))?.[1];
}

export const parseBoolean = createKeywordParser([
  [
    /^(y|yes(,? please)?|t|true|1|1\.0|x|on|ok|sure|(i )?agreed?|checked|s[ií]m?|oui|ja|wahr|vrai|verdadero|[✓✔☑✅]\ufe0f?)$/iu,
    true,
  ],
  [
    /^(n|no(,? thanks|,? thank you)?|f|false|0|0\.0|off|unchecked|non|n[aã]o|nein|nee|nej|falsch|faux|falso|[✗✘☐❌])$/iu,
    false,
  ],
]);

/** Reads wording that states consent whatever the column's header is. */
export const parseConsent = createKeywordParser([
  [
    /unsub|opt(ed)?.?out|(not|non|never).?(subscribed|opted)|cleaned|bounced|declined|revoked|^stop|^do(n.?t| not)/i,
    false,
  ],
  [/^(subscribed|opt(ed)?.?in|accept(s|ed)|allowed|granted|consented)$/i, true],
]);

/** "scheduled" says nothing about the outcome, so the date decides between booked and done. */
export const parseStatus = createKeywordParser<AppointmentStatus | 'scheduled'>([
  [/no.?show|missed|did(n.?t| not) (show|attend|come)|^(dna|ns|absent)$/i, 'noShow'],
  [/cancel|declined|denied|deleted|void|rejected|ann?ul|storn|abgesagt|avbokad/i, 'cancelled'],
  [/^not marked$/i, 'booked'],
  [/^(done|completed?|finished|checked.?out|closed|attended|show(ed)?|service completed)$/i, 'done'],
  [/^(completad[oa]|realizad[oa]|conclu[ií]d[oa]|termin[eé]e?|completato|erledigt|voltooid)$/i, 'done'],
  [
    /^(booked|scheduled|new|upcoming|pending|requested|approved|active|arrived|started|(un)?paid|checked.?in)$|confirm|accept|in progress|ready to start/i,
    'scheduled',
  ],
]);

export const parsePaymentMethod = createKeywordParser<PaymentMethod>([
  [/^cash$/i, 'cash'],
  [/^(?!.*gift).*(card|credit|debit|visa|amex)/i, 'card'],
  [/unpaid|not paid/i, 'unpaid'],
  [/./, 'other'],
]);
