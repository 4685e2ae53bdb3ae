import { getAccountLink } from '@regulars/book/account/account-link.ts';
import { getAccountRoute } from '@regulars/core/accounts/account-routes.ts';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import type { Session } from '../../backend/session-store.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useBookQuery } from '../../state/use-book-query.ts';
import { useServices, useSession } from '../../state/use-services.ts';
import { ListCard } from '../../ui/Card.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Section } from '../../ui/Section.tsx';
import { ConfirmEmailSheet } from './ConfirmEmailSheet.tsx';
import { SignOutRow } from './SignOutRow.tsx';

function SignedOutCard(): ReactElement {
  const navigation = useAppNavigation();
  const link = useBookQuery(getAccountLink);
  return (
    <ListCard>
      {!link && (
        <ListRow
          icon="account-plus-outline"
          title="Sign up"
          subtitle="For messages, cloud sync and a website"
          onPress={() => navigation.navigate('SignIn', { mode: 'signUp' })}
        />
      )}
      <ListRow
        icon="login"
        title="Sign in"
        subtitle={link?.email}
        onPress={() => navigation.navigate('SignIn', { mode: 'signIn' })}
      />
    </ListCard>
  );
}

function SignedInCard({ session: { ownerId, email } }: { session: Session }): ReactElement {
  const navigation = useAppNavigation();
  const { api } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = (): void => setIsConfirming(false);
  const { data: account } = useQuery({
    queryKey: ['account', ownerId],
    queryFn: () => api.request(getAccountRoute, { params: { ownerId } }),
  });

  return (
    <>
      <ListCard>
        <ListRow icon="account-outline" title="Signed in" subtitle={email} />
        {account?.isEmailConfirmed === false && (
          <ListRow
            icon="email-alert-outline"
            iconTone="attention"
            title="Confirm your email"
            subtitle="Enter the code we sent you"
            onPress={() => setIsConfirming(true)}
          />
        )}
        <SignOutRow ownerId={ownerId} />
        <ListRow
          icon="account-remove-outline"
          iconTone="neutral"
          title="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>
      {isConfirming && <ConfirmEmailSheet onConfirmed={closeSheet} onClose={closeSheet} />}
    </>
  );
}

export function AccountSection(): ReactElement {
  const session = useSession();
  return <Section title="Account">{session ? <SignedInCard session={session} /> : <SignedOutCard />}</Section>;
}
