import type { MessageKind } from '../messages/message.ts';

export interface Template {
  id: string;
  name: string;
  kind: MessageKind;
  subject: string;
  body: string;
}

/**
 * The first template of a kind is its default. Ids are stored in books, so they must not change.
 * Bodies use only GSM-7 characters: one curly apostrophe would halve the length of a text segment.
 */
export const BUILT_IN_TEMPLATES: readonly Template[] = [
  {
    id: 'built-in-return-invite',
    name: 'Invite back',
    kind: 'returnInvite',
    subject: 'Time for your next visit, {first_name}?',
    body: "Hi {first_name}, it's been a little while and I'd love to see you again. Reply and we'll find a time that suits you.",
  },
  {
    id: 'built-in-opening',
    name: 'Last-minute opening',
    kind: 'returnInvite',
    subject: 'A spot just opened up',
    body: "Hi {first_name}, a spot just opened up this week and I thought of you. Reply if you'd like it.",
  },
  {
    id: 'built-in-thank-you',
    name: 'Thank you',
    kind: 'general',
    subject: 'Thank you, {first_name}',
    body: 'Hi {first_name}, thank you for coming in. It was lovely to see you!',
  },
  {
    id: 'built-in-birthday',
    name: 'Happy birthday',
    kind: 'general',
    subject: 'Happy birthday, {first_name}!',
    body: 'Happy birthday, {first_name}! I hope you have a wonderful day.',
  },
  {
    id: 'built-in-review-request',
    name: 'Review request',
    kind: 'reviewRequest',
    subject: 'How was your visit, {first_name}?',
    body: 'Hi {first_name}, thank you for coming in. If you have a minute, would you share how it went? Reviews mean a lot to a small business like mine.',
  },
];

export function findBuiltInTemplate(templateId: string): Template | undefined {
  return BUILT_IN_TEMPLATES.find(({ id }) => id === templateId);
}

/** Appends the `{booking_link}` merge field to `body`, unless it is already there. */
export function appendBookingLink(body: string): string {
  return body.includes('{booking_link}') ? body : `${body}\n\nOr pick a time here: {booking_link}`;
}
