import { findClient } from '@regulars/book/clients/client-queries.ts';
import { formatClientName } from '@regulars/core/clients/client-name.ts';
import { useState, type ReactElement } from 'react';
import { useBookQuery } from '../../state/use-book-query.ts';
import { FieldFrame, PickerButton, type FieldProps } from '../../ui/fields/FieldFrame.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { ClientPickerSheet } from './ClientPickerSheet.tsx';

/** `value` is a client id, or "" for none. The client's alert shows under the field. */
export function ClientField({ value, onChange, ...frame }: FieldProps<string>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const client = useBookQuery(findClient, value);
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
    </>
  );
}
