const MERGE_FIELDS = ['first_name', 'business_name', 'booking_link', 'date', 'time', 'service'] as const;
export type MergeField = (typeof MERGE_FIELDS)[number];
export type MergeValues = Partial<Record<MergeField, string | null>>;

/** A missing name never blocks a send, so the sentence around it must still read well. */
const DEFAULT_VALUES: MergeValues = { first_name: 'there', business_name: 'our studio', service: 'visit' };

const FIELD_PATTERN = new RegExp(`\\{(${MERGE_FIELDS.join('|')})\\}`, 'g');
/** Matches short text in braces, and a word that has only its opening or closing brace. */
const FIELD_LIKE_PATTERN = /\{+[^{}\n]{0,30}\}+|\{+\w{1,30}|\b\w{1,30}\}+/g;

/** Replaces fields in one pass, so a value that contains a field name stays text. */
export function fillMergeFields(template: string, values: MergeValues): string {
  return template.replace(FIELD_PATTERN, (_match, field: MergeField) => values[field] || DEFAULT_VALUES[field] || '');
}

function describeUnavailableField(field: MergeField): string {
  return field === 'booking_link'
    ? '{booking_link} works once your website is published.'
    : `{${field}} only works in confirmations and reminders.`;
}

/** Returns the message for the owner about the first field that is mistyped or not in `availableFields`. */
export function findMergeFieldProblem(template: string, availableFields: readonly MergeField[]): string | undefined {
  const validTokens = availableFields.map((field) => `{${field}}`);
  const token = template.match(FIELD_LIKE_PATTERN)?.find((match) => !validTokens.includes(match));
  if (token === undefined) return undefined;
  const field = MERGE_FIELDS.find((name) => token === `{${name}}`);
  return field ? describeUnavailableField(field) : `${token} can’t be filled in. Use ${validTokens.join(', ')}.`;
}
