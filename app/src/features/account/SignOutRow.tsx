import { clearBook } from '@regulars/book/account/account-commands.ts';
import { signOutRoute } from '@regulars/core/accounts/account-routes.ts';
import { useQueryClient } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useBook } from '../../state/BookProvider.tsx';
import { useAction } from '../../state/use-action.ts';
import { useServices } from '../../state/use-services.ts';
import { useFeedback } from '../../ui/feedback/feedback.ts';
import { ListRow } from '../../ui/ListRow.tsx';
import { ActionSheet, type SheetAction } from '../../ui/Sheet.tsx';
import { useWaitingReminders } from '../visit-reminders/use-waiting-reminders.ts';
import { createClearBookConfirmation } from './clear-book-confirmation.ts';

export function SignOutRow({ ownerId }: { ownerId: string }): ReactElement {
  const book = useBook();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const { api, session } = useServices();
  const { confirm, showToast } = useFeedback();
  const hasWaitingReminders = Boolean(useWaitingReminders().data?.reminders.length);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function endSession(): Promise<void> {
    // Signing out also works offline. The token is then erased here and expires on the server.
    api.request(signOutRoute, {}).catch(noop);
    await session.clear();
    queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey.includes(ownerId) });
  }

  const signOut = useAction(endSession);
  const signOutAndClear = useAction(async () => {
    if (!(await confirm(await createClearBookConfirmation(book)))) return;
    await endSession();
    await clearBook(book);
    showToast('The book was removed from this phone.');
  });

  const actions: SheetAction[] = [
    {
      label: 'Sign out and keep the book',
      description: 'It keeps working on this phone',
      icon: 'logout',
      onPress: signOut.run,
    },
    {
      label: 'Sign out and remove the book',
      description: 'For a phone you’re passing on',
      icon: 'cellphone-remove',
      isDestructive: true,
      onPress: signOutAndClear.run,
    },
  ];
  if (hasWaitingReminders) {
    actions.push({
      label: 'See scheduled reminders',
      description: 'They still go out after you sign out',
      icon: 'bell-outline',
      onPress: () =>
        navigation.navigate('MessagesTab', { screen: 'Messages', params: { filter: 'scheduled' }, pop: true }),
    });
  }

  return (
    <>
      <ListRow icon="logout" title="Sign out" trailing={null} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <ActionSheet title="Sign out" actions={actions} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
