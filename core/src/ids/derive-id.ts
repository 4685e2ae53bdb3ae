import { v5 as createNameBasedUuid } from 'uuid';

const NAMESPACE = '7d1f0a52-6c0e-4b53-9a39-3f8f1c2b7e64';

/** Returns the same UUID for the same `parts` on every device, so concurrent inserts merge. */
export function deriveId(...parts: string[]): string {
  return createNameBasedUuid(JSON.stringify(parts), NAMESPACE);
}
