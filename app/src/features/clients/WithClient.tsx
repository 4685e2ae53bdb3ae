import { findClient } from '@regulars/book/clients/client-queries.ts';
import type { Client } from '@regulars/book/clients/tables.ts';
import type { ReactElement } from 'react';
import { useBookQuery } from '../../state/use-book-query.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';

interface WithClientProps {
  clientId: string;
  render: (client: Client) => ReactElement;
}

/** Renders a screen once its client has loaded. */
export function WithClient({ clientId, render }: WithClientProps): ReactElement {
  const client = useBookQuery(findClient, clientId);
  if (client) return render(client);
  return (
    <Screen>
      {client === null && (
        <EmptyState
          icon="account-off-outline"
          title="Not in your book"
          message="This client has been deleted or merged with another."
        />
      )}
    </Screen>
  );
}
