import { fillMergeFields } from '../messages/merge-fields.ts';
import type { TextDraft } from '../messages/text-message.ts';

/** Fills the merge fields and writes out the links, without the sender and opt-out lines that the server adds. */
export function composePlainBody({ body, values, links = [] }: TextDraft): string {
  return [fillMergeFields(body, values), ...links.map(({ label, url }) => `${label}: ${url}`)].join('\n\n');
}
