import { setClientsArchived } from '@regulars/book/clients/client-commands.ts';
import { findClient } from '@regulars/book/clients/client-queries.ts';
import type { Client } from '@regulars/book/clients/tables.ts';
import { formatClientName } from '@regulars/core/clients/client-name.ts';
import { useState, type ReactElement } from 'react';
import { useBookAction } from '../../state/use-action.ts';
import { useBookQuery } from '../../state/use-book-query.ts';
import { FieldFrame, PickerButton, type FieldProps } from '../../ui/fields/FieldFrame.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { ClientPickerSheet } from './ClientPickerSheet.tsx';

interface ClientFieldProps extends FieldProps<string> {
  /** Shown until the query returns, so that a late alert does not shift the fields below. */
  initialClient: Client | null;
}

/** `value` is a client id, or "" for none. The client's alert shows under the field. */
export function ClientField({ value, onChange, initialClient, ...frame }: ClientFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const setArchived = useBookAction(setClientsArchived);
  const loadedClient = useBookQuery(findClient, value);
  const client = loadedClient === undefined ? initialClient : loadedClient;
  return (
    <>
      <FieldFrame {...frame}>
        <PickerButton
          {...frame}
          icon="account-search-outline"
          valueText={client ? formatClientName(client) : undefined}
          onPress={() => setIsOpen(true)}
        />
        {isOpen && <ClientPickerSheet onSelect={onChange} onClose={() => setIsOpen(false)} />}
      </FieldFrame>
      {client?.alert ? <Notice message={client.alert} /> : null}
      {client?.archived && (
        <Notice
          tone="neutral"
          icon="archive-outline"
          message="Archived, so they won’t show as due."
          action={{ label: 'Unarchive', onPress: () => setArchived.run([client.id], false) }}
        />
      )}
    </>
  );
}
