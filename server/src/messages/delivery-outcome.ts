/**
 * The result of one provider call. `deferred` and `failed` mean that the provider certainly did not
 * accept the message, and only `deferred` is retried. `error` is shown to the owner.
 */
export type DeliveryOutcome =
  { status: 'sent' | 'delivered' } | { status: 'deferred' | 'failed' | 'skipped' | 'unknown'; error: string };

export const UNKNOWN_OUTCOME = { status: 'unknown', error: 'We couldn’t tell whether this arrived' } as const;
