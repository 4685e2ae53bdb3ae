/** A tag is either quoted, as Mailchimp writes it, or runs to the next separator. */
const TAG_PATTERN = /\s*"((?:[^"]|"")+)"|((?:(?!:::)[^,;|\n])+)(?::::)?/g;
/** The groups that Google Contacts maintains by itself. */
const SYSTEM_LABEL_PATTERN = /^(\* )?(my ?contacts|starred( in android)?|imported (on )?\d.*)$/i;

export function parseTags(text: string): string[] {
  const tags = Array.from(text.matchAll(TAG_PATTERN), ([, quotedTag, plainTag = '']) => {
    if (quotedTag) return quotedTag.replaceAll('""', '"').trim();
    const tag = plainTag.replace(/\s+/g, ' ').trim();
    return SYSTEM_LABEL_PATTERN.test(tag) ? '' : tag.replace(/^\* /, '');
  });
  return tags.filter(Boolean);
}

/** The inverse of `parseTags`. */
export function formatTags(tags: readonly string[]): string {
  const needsQuotes = (tag: string): boolean => tag.includes('"') || parseTags(tag)[0] !== tag;
  return tags.map((tag) => (needsQuotes(tag) ? `"${tag.replaceAll('"', '""')}"` : tag)).join(', ');
}
