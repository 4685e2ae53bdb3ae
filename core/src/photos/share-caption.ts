import { uniqBy, upperFirst } from 'es-toolkit';

const APOSTROPHES = /['’]/g;
/** Social networks end a hashtag at any other character. */
const HASHTAG_WORD = /[\p{L}\p{M}\p{N}_]+/gu;

function toHashtag(tag: string): string {
  const [firstWord, ...otherWords] = tag.replace(APOSTROPHES, '').match(HASHTAG_WORD) ?? [];
  return firstWord ? `#${firstWord}${otherWords.map(upperFirst).join('')}` : '';
}

/** Returns the caption followed by one hashtag per tag. */
export function formatShareCaption({ caption, tags }: { caption: string; tags: readonly string[] }): string {
  const hashtags = uniqBy(tags.map(toHashtag).filter(Boolean), (hashtag) => hashtag.toLowerCase());
  return [caption, hashtags.join(' ')].filter(Boolean).join('\n\n');
}
