/** The keyboard and autofill settings of the fields that several account forms share. */
export const EMAIL_FIELD_PROPS = {
  name: 'email',
  label: 'Email',
  kind: 'email',
  autoComplete: 'email',
  textContentType: 'username',
} as const;

export const CODE_FIELD_PROPS = {
  name: 'code',
  label: 'Code',
  kind: 'integer',
  autoComplete: 'one-time-code',
} as const;
