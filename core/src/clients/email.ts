const MAX_EMAIL_LENGTH = 254;
/** Excludes separators and brackets, which a mail library would read as several addresses. */
const EMAIL_PATTERN = /^[\w.!#$%&'*+/=?^`{|}~\u00a1-\u1fff-]+@(?:[a-z\d\u00a1-\u1fff-]+\.)+[a-z\d\u00a1-\u1fff-]{2,}$/;

/** Returns the lowercase address, or `undefined` if `text` is not exactly one address. */
export function normalizeEmail(text: string): string | undefined {
  const email = text.trim().toLowerCase();
  return email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email) ? email : undefined;
}
