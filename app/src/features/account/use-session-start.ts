import { clearBook, hasRecords } from '@regulars/book/account/account-commands.ts';
import { accountLinkState } from '@regulars/book/account/account-link.ts';
import { verifyAccountLink } from '@regulars/book/account/account-status.ts';
import { signUpRoute } from '@regulars/core/accounts/account-routes.ts';
import { useState } from 'react';
import type { Session } from '../../backend/session-store.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useBook } from '../../state/BookProvider.tsx';
import { useServices } from '../../state/use-services.ts';
import { useFeedback } from '../../ui/feedback/feedback.ts';
import { createClearBookConfirmation } from './clear-book-confirmation.ts';
import type { OtherAccountChoice, OtherAccountPrompt } from './OtherAccountSheet.tsx';

interface SessionStart {
  /** Creates an account for the book. Resolves to `false` if the owner cancels. */
  signUp: (credentials: { email: string; password: string }) => Promise<boolean>;
  /** Adopts a session of an existing account. Resolves to `false` if the owner cancels. */
  signIn: (session: Session) => Promise<boolean>;
  /** While set, the screen must render `OtherAccountSheet` with it. */
  otherAccountPrompt: OtherAccountPrompt | null;
}

/** Links the book to an account and saves the session, asking first wherever records would move or be erased. */
export function useSessionStart(): SessionStart {
  const book = useBook();
  const navigation = useAppNavigation();
  const services = useServices();
  const { confirm } = useFeedback();
  const [otherAccountPrompt, setOtherAccountPrompt] = useState<OtherAccountPrompt | null>(null);

  async function confirmClearing(linkedEmail: string): Promise<boolean> {
    const choice = await new Promise<OtherAccountChoice>((onChoose) =>
      setOtherAccountPrompt({ linkedEmail, onChoose }),
    );
    setOtherAccountPrompt(null);
    if (choice === 'export') navigation.navigate('Export');
    return choice === 'clear' && confirm(await createClearBookConfirmation(book));
  }

  async function confirmLinking(email: string): Promise<boolean> {
    if (!(await hasRecords(book))) return true;
    return confirm({
      title: 'Add this book to your account?',
      message: `The clients, visits and notes on this phone will belong to ${email}. With cloud sync, they join what that account already has.`,
      confirmLabel: 'Add and sign in',
    });
  }

  /** The link is written first: at launch, a session without a matching link is discarded. */
  async function saveSession(session: Session): Promise<void> {
    await book.write((tx) => accountLinkState.write(tx, { ownerId: session.ownerId, email: session.email }));
    await services.session.save(session);
  }

  return {
    otherAccountPrompt,

    async signUp(credentials) {
      const link = await verifyAccountLink(book, services.api);
      if (link && !(await confirmClearing(link.email))) return false;
      // The book is cleared only after the server has accepted the new account.
      const response = await services.api.request(signUpRoute, { body: credentials });
      if (link) await clearBook(book);
      await saveSession({ ...response, email: credentials.email });
      return true;
    },

    async signIn(session) {
      const link = await verifyAccountLink(book, services.api);
      if (!link && !(await confirmLinking(session.email))) return false;
      if (link && link.ownerId !== session.ownerId) {
        if (!(await confirmClearing(link.email))) return false;
        await clearBook(book);
      }
      await saveSession(session);
      return true;
    },
  };
}
