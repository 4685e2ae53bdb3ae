import { groupBy, maxBy, uniq } from 'es-toolkit';
import { SegmentedMessage } from 'sms-segments-calculator';
import { fillMergeFields, type MergeValues } from './merge-fields.ts';
import type { LinkButton } from './review-buttons.ts';

export const MAX_TEXT_SEGMENTS = 4;

const JOINED_GSM_SEGMENT_LENGTH = 153;
const OPT_OUT_NOTICE = 'Reply STOP to opt out.';

export interface TextDraft {
  body: string;
  values: MergeValues;
  /** Written out after the body. A review request passes `getReviewButtons`. */
  links?: LinkButton[];
}

/** Phones insert these characters automatically, and one of them forces the whole text into UCS-2. */
function replaceSmartPunctuation(text: string): string {
  return text
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[–—]/g, '-')
    .replace(/…/g, '...')
    .replace(/[\u00a0\u202f]/g, ' ');
}

/** Returns the text exactly as it is sent: fields filled, the business named, and the opt-out notice added. */
export function composeText({ body, values, links = [] }: TextDraft): string {
  const filledBody = fillMergeFields(body, values).trim();
  const businessName = values.business_name ?? '';
  const lines = [
    filledBody.includes(businessName) ? filledBody : `${businessName}: ${filledBody}`,
    ...links.map(({ label, url }) => `${label}: ${url}`),
    OPT_OUT_NOTICE,
  ];
  return replaceSmartPunctuation(lines.join('\n'));
}

export function countTextSegments(text: string): number {
  return new SegmentedMessage(text).segmentsCount;
}

function getEncodingName(name: string): string {
  return /^[a-z ]*$/i.test(name) ? 'GSM-7' : new SegmentedMessage(replaceSmartPunctuation(name)).encodingName;
}

function isTextTooLong(text: string): boolean {
  return text.length > MAX_TEXT_SEGMENTS * JOINED_GSM_SEGMENT_LENGTH || countTextSegments(text) > MAX_TEXT_SEGMENTS;
}

/**
 * Returns the message for the owner if the text exceeds `MAX_TEXT_SEGMENTS` for any of `firstNames`.
 * Segmenting is slow, so it is done only for the longest name of each encoding.
 */
export function findTextLengthProblem(draft: TextDraft, firstNames: string[]): string | undefined {
  const namesByEncoding = groupBy(uniq(firstNames), getEncodingName);
  const isTooLong = Object.values(namesByEncoding)
    .map((names) => maxBy(names, (name) => name.length))
    .some((name) => isTextTooLong(composeText({ ...draft, values: { ...draft.values, first_name: name } })));
  return isTooLong ? 'This is too long for a text. Shorten it, leave out emoji, or send it as an email.' : undefined;
}
