import { unlinkBook } from '@regulars/book/account/account-commands.ts';
import { refreshMessages } from '@regulars/book/messages/refresh-messages.ts';
import { downloadPhotoFiles, listPendingDownloads } from '@regulars/book/sync/photo-downloads.ts';
import { deleteAccountRoute } from '@regulars/core/accounts/account-routes.ts';
import { hasErrorCode } from '@regulars/core/api/api-error.ts';
import { useState } from 'react';
import { requireOwnerId } from '../../backend/session-store.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useBook } from '../../state/BookProvider.tsx';
import { useServices } from '../../state/use-services.ts';
import { useFeedback, type Confirmation } from '../../ui/feedback/feedback.ts';
import { useSync } from '../sync/SyncProvider.tsx';

const INCOMPLETE_COPY_CONFIRMATION: Confirmation = {
  title: 'We couldn’t copy everything',
  message: 'Your phone may be out of space. If you delete now, whatever is only in the cloud is gone for good.',
  confirmLabel: 'Delete anyway',
  cancelLabel: 'Keep my account',
  isDestructive: true,
};

interface DeletionProgress {
  label: string;
  fraction?: number;
}

interface AccountDeletion {
  deleteAccount: (body: { password: string }) => Promise<void>;
  progress: DeletionProgress | null;
}

/** Downloads what only the server has, deletes the account, unlinks the book and leaves the screen. */
export function useAccountDeletion(): AccountDeletion {
  const book = useBook();
  const navigation = useAppNavigation();
  const { api, session, messageSender, crashReporter } = useServices();
  const { confirm, showToast } = useFeedback();
  const { restoreFromCloud } = useSync();
  const [progress, setProgress] = useState<DeletionProgress | null>(null);

  /** Resolves to whether the copy is complete. A connection failure is thrown, because a retry can fix it. */
  async function downloadServerData(ownerId: string): Promise<boolean> {
    try {
      setProgress({ label: 'Copying your cloud data to this phone' });
      await restoreFromCloud();
      await refreshMessages({ book, sender: messageSender, ownerId });
      await downloadPhotoFiles({ book, api, ownerId }, await listPendingDownloads(book), {
        canContinue: () => Promise.resolve(navigation.isFocused()),
        onProgress: (fraction) => setProgress({ label: 'Copying your photos to this phone', fraction }),
      });
      return true;
    } catch (error) {
      if (hasErrorCode(error, 'unreachable', 'timeout', 'unauthorized')) throw error;
      crashReporter.reportError(error, 'sync');
      return false;
    } finally {
      setProgress(null);
    }
  }

  async function deleteAccount(body: { password: string }): Promise<void> {
    const ownerId = requireOwnerId(session);
    const isCopyComplete = await downloadServerData(ownerId);
    // Leaving the screen during the download cancels the deletion.
    if (!navigation.isFocused()) return;
    if (!isCopyComplete && !(await confirm(INCOMPLETE_COPY_CONFIRMATION))) return;

    await api.request(deleteAccountRoute, { params: { ownerId }, body });
    await session.clear();
    await book.write((tx) => unlinkBook(tx, ownerId));
    showToast('Your account is deleted. Your book stays on this phone.');
    if (navigation.isFocused()) navigation.goBack();
  }

  return { deleteAccount, progress };
}
