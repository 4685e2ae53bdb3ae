import { syncState } from '@regulars/book/sync/sync-state.ts';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useBookQuery } from '../../state/use-book-query.ts';
import { useSession } from '../../state/use-services.ts';
import { Notice } from '../../ui/Notice.tsx';

/** A session also ends without the owner's action: its token expires, or another phone resets the password. */
export function SignedOutNotice(): ReactElement | null {
  const navigation = useAppNavigation();
  const isSignedIn = useSession() !== null;
  const lastSyncedAt = useBookQuery(syncState.read)?.lastSyncedAt;
  if (isSignedIn || !lastSyncedAt) return null;
  return (
    <Notice
      tone="neutral"
      icon="cloud-off-outline"
      message="You’re signed out, so this phone isn’t syncing."
      action={{ label: 'Sign back in', onPress: () => navigation.navigate('SignIn', { mode: 'signIn' }) }}
    />
  );
}
