import { recordOwnInvitation } from '@regulars/book/invitations/invitation-commands.ts';
import { fillMergeFields } from '@regulars/core/messages/merge-fields.ts';
import type { Recipient } from '@regulars/core/templates/audience.ts';
import { composePlainBody } from '@regulars/core/templates/plain-body.ts';
import { Platform } from 'react-native';
import { useBook } from '../../../state/BookProvider.tsx';
import { useAction, type Action } from '../../../state/use-action.ts';
import { useServices } from '../../../state/use-services.ts';
import { useFeedback } from '../../../ui/feedback/feedback.ts';
import type { DraftState } from './use-draft.ts';

/** Hands the draft to the phone's own mail or messages app, which needs no account and no quota. */
export function useSendFromOwnPhone(draft: DraftState, closeComposer: () => void): Action<[Recipient, string]> {
  const { form, channel, kind, mergeContext } = draft;
  const book = useBook();
  const { launcher } = useServices();
  const { confirm, showToast } = useFeedback();

  /** Resolves to `false` if the system reports that the owner discarded the message. */
  async function openSystemComposer({ firstName }: Recipient, address: string): Promise<boolean> {
    const values = { ...mergeContext.values, first_name: firstName };
    const body = composePlainBody({ body: form.getValues('body'), values, links: mergeContext.links });
    if (channel === 'text') return launcher.composeText(address, body);
    await launcher.composeEmail(address, fillMergeFields(form.getValues('subject'), values), body);
    return true;
  }

  /** Only the iOS Messages sheet reports whether a message was sent, so elsewhere the owner is asked. */
  async function confirmInvitation({ firstName }: Recipient): Promise<boolean> {
    if (channel === 'text' && Platform.OS !== 'android') return true;
    return confirm({
      title: 'Did you send it?',
      message: `If so, ${firstName} shows as invited in Return reminders.`,
      confirmLabel: 'Yes, I sent it',
      cancelLabel: 'Not yet',
    });
  }

  return useAction(async (recipient: Recipient, address: string) => {
    // A blank message is fine here: the owner writes it in the other app.
    const filledFields = (['subject', 'body'] as const).filter((name) => form.getValues(name).trim() !== '');
    if (filledFields.length > 0 && !(await form.trigger(filledFields))) return showToast('Check the marked fields.');
    if (!(await openSystemComposer(recipient, address))) return;

    if (kind === 'returnInvite') {
      if (!(await confirmInvitation(recipient))) return;
      await book.write((tx) => recordOwnInvitation(tx, recipient.id));
    }
    closeComposer();
  });
}
