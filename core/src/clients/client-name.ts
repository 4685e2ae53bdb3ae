export interface ClientName {
  firstName: string;
  lastName: string;
}

/** A deleted client has a blank name, but their past visits are still listed. */
export function formatClientName({ firstName, lastName }: ClientName): string {
  return `${firstName} ${lastName}`.trim() || 'Deleted client';
}

export function getInitials({ firstName, lastName }: ClientName): string {
  return [firstName, lastName]
    .map((name) => Array.from(name)[0] ?? '')
    .join('')
    .toUpperCase();
}
