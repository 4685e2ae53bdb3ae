import { z } from 'zod';
import { createTextSchema, MAX_NAME_LENGTH } from '../forms/input-schemas.ts';
import { findMergeFieldProblem, type MergeField, type MergeValues } from '../messages/merge-fields.ts';
import { MAX_BODY_LENGTH, MAX_SUBJECT_LENGTH } from '../messages/message-routes.ts';
import { MESSAGE_KINDS, type Channel } from '../messages/message.ts';
import type { LinkButton } from '../messages/review-buttons.ts';
import { findTextLengthProblem } from '../messages/text-message.ts';

export interface MessageText {
  subject: string;
  body: string;
}

/** What is added to the owner's text for every recipient. */
export interface MergeContext {
  values: MergeValues;
  links: LinkButton[];
}

/** A template may use `{booking_link}` before the website is published. */
export const TEMPLATE_FIELDS = ['first_name', 'business_name', 'booking_link'] as const;
export type TemplateField = (typeof TEMPLATE_FIELDS)[number];

export function getAvailableFields({ values }: MergeContext): TemplateField[] {
  return TEMPLATE_FIELDS.filter((field) => field !== 'booking_link' || values.booking_link);
}

function rejectProblem(findProblem: (text: string) => string | undefined) {
  return (text: string, context: z.RefinementCtx) => {
    const message = findProblem(text);
    if (message !== undefined) context.addIssue({ code: 'custom', message });
  };
}

function createMessageTextSchema(fields: readonly MergeField[]) {
  const checkFields = rejectProblem((text) => findMergeFieldProblem(text, fields));
  return z.object({
    subject: createTextSchema(MAX_SUBJECT_LENGTH).superRefine(checkFields),
    body: createTextSchema(MAX_BODY_LENGTH).min(1, 'Write a message.').superRefine(checkFields),
  });
}

/** A text has no subject, so whatever was typed there for an email is ignored. */
export function createMessageFormSchema(channel: Channel, mergeContext: MergeContext, firstNames: string[]) {
  const { subject, body } = createMessageTextSchema(getAvailableFields(mergeContext)).shape;
  if (channel === 'email') return z.object({ subject: subject.min(1, 'Write a subject.'), body });

  const checkLength = rejectProblem((text) => findTextLengthProblem({ ...mergeContext, body: text }, firstNames));
  return z.object({ subject: z.string(), body: body.superRefine(checkLength) });
}

export const templateFormSchema = createMessageTextSchema(TEMPLATE_FIELDS).extend({
  name: createTextSchema(MAX_NAME_LENGTH).min(1, 'Give the template a name.'),
  kind: z.enum(MESSAGE_KINDS),
});
