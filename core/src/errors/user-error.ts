/** An expected failure. Its `message` is written for the owner and is shown unchanged. */
export class UserError extends Error {
  override name = 'UserError';
}
