/** What people and exports write for "empty": dashes, "n/a", "noemail@…", spreadsheet errors and all-zero values. */
const PLACEHOLDER_PATTERN =
  /^(?:[-–—_.?*`=/\s]+|0{7,}|[([<]?(?:n\/a|n\.a\.?|none|null|nil|unknown|undefined|empty|blank|tbd|tbc|not (?:set|provided|available|given)|no (?:e-?mail|phone|number))[)\]>]?|(?:no[-_.]?e?mail|none)@\S+|na|nan|\\n|#(?:n\/a|value!|ref!|name\?|div\/0!)|\(?0+(?:[-/.:) ]+0+){2,})$/i;
/** Placeholders that are also names when capitalized like one. */
const NAME_EXCEPTIONS = new Set(['Na', 'Nan', 'Nil', 'Null', 'Blank']);
const FORMULA_PATTERN = /^[=+\-@\t\r＝＋－＠]/;
/** `="0123"` makes a spreadsheet keep leading zeros. */
const TEXT_FORMULA_PATTERN = /^="(.*)"$/;
const INVISIBLE_CHARACTERS = /[\0\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const PRINTABLE_ASCII_PATTERN = /^[ -~]*$/;

function isPlaceholder(text: string): boolean {
  return PLACEHOLDER_PATTERN.test(text) && !NAME_EXCEPTIONS.has(text);
}

function needsEscape(text: string): boolean {
  const unquotedText = text.replace(/^'+/, '');
  return FORMULA_PATTERN.test(unquotedText) || isPlaceholder(unquotedText);
}

/** Prefixes an apostrophe if a spreadsheet would evaluate `text` or `cleanCell` would drop it. */
export function escapeCell(text: string): string {
  return needsEscape(text) ? `'${text}` : text;
}

/** Returns the trimmed content of a cell, or "" for a placeholder. Reverses `escapeCell`. */
export function cleanCell(cell: string | undefined): string {
  if (!cell) return '';
  const text = (PRINTABLE_ASCII_PATTERN.test(cell) ? cell : cell.replace(INVISIBLE_CHARACTERS, '').normalize()).trim();
  if (text.startsWith("'") && needsEscape(text)) return text.slice(1);
  if (text.startsWith('=')) return text.replace(TEXT_FORMULA_PATTERN, '$1');
  return isPlaceholder(text) ? '' : text;
}
