/** With the `u` flag, the range matches only surrogates that are not part of a pair. */
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Letters that Unicode decomposition leaves unchanged, and punctuation that search ignores. */
const FOLDED_LETTERS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  '’': '',
  "'": '',
};
const FOLDED_LETTER_PATTERN = new RegExp(`[${Object.keys(FOLDED_LETTERS).join('')}]`, 'g');

/** Removes NUL and unpaired surrogates, which PostgreSQL rejects. */
export function sanitizeText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}

/** Applies `sanitizeText` to every string in a JSON value. */
export function sanitizeJson(value: unknown): unknown {
  if (typeof value === 'string') return sanitizeText(value);
  if (Array.isArray(value)) return value.map(sanitizeJson);
  if (typeof value !== 'object' || value === null) return value;
  const copy: Record<string, unknown> = { ...value };
  for (const key of Object.keys(copy)) copy[key] = sanitizeJson(copy[key]);
  return copy;
}

/** Lowercases `text` and removes diacritics, for searching and sorting. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(FOLDED_LETTER_PATTERN, (letter) => FOLDED_LETTERS[letter] ?? letter);
}
