import type { ClientCandidate } from '@regulars/book/booking/client-candidates.ts';
import type { Visitor } from '@regulars/core/booking/booking-request.ts';
import { findMatchingClient, foldFullName } from '@regulars/core/booking/client-match.ts';
import { formatClientName } from '@regulars/core/clients/client-name.ts';
import type { ReactElement } from 'react';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { SelectField } from '../../ui/fields/SelectField.tsx';
import { joinDetails } from '../appointments/visit-text.ts';

interface ClientChoiceProps {
  visitor: Visitor;
  candidates: ClientCandidate[];
  /** A client id, or null for a new client. */
  value: string | null;
  onChange: (clientId: string | null) => void;
}

/** Renders nothing if there is no candidate, or if one matches the visitor's full name and an address. */
export function ClientChoice({ visitor, candidates, value, onChange }: ClientChoiceProps): ReactElement | null {
  const { formatter } = useProfile();
  const match = findMatchingClient(visitor, candidates);
  if (candidates.length === 0 || (match && foldFullName(match) === foldFullName(visitor))) return null;

  const clientOptions = candidates.map((client) => ({
    value: client.id,
    label: formatClientName(client),
    description: joinDetails(client.phone && formatter.formatPhone(client.phone), client.email),
  }));
  return (
    <SelectField
      label="Book for"
      hint={`Same name, phone or email as ${clientOptions.map(({ label }) => label).join(', ')} in your book.`}
      options={[{ value: null, label: 'A new client' }, ...clientOptions]}
      value={value}
      onChange={onChange}
    />
  );
}
