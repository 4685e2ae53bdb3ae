import { accountLinkState } from '@regulars/book/account/account-link.ts';
import type { SenderContext } from '@regulars/book/messages/message-sender.ts';
import { findMessage } from '@regulars/book/messages/message-storage.ts';
import { discardOutboxMessage, queueMessage } from '@regulars/book/messages/outbox.ts';
import { isRefusal, sendOutboxMessage } from '@regulars/book/messages/send-message.ts';
import { UserError } from '@regulars/core/errors/user-error.ts';
import { MAX_RECIPIENTS } from '@regulars/core/messages/message-routes.ts';
import { findQuotaShortfall } from '@regulars/core/plans/quota.ts';
import type { MessageText } from '@regulars/core/templates/message-form.ts';
import { formatCount } from '@regulars/core/text/format-count.ts';
import { useRef } from 'react';
import { useAppNavigation } from '../../../navigation/routes.ts';
import { useBook } from '../../../state/BookProvider.tsx';
import { useServices } from '../../../state/use-services.ts';
import { useFeedback } from '../../../ui/feedback/feedback.ts';
import { useEntitlements } from '../../plans/use-entitlements.ts';
import { useSendAction, type SendAction } from '../use-send-action.tsx';
import { useSendRequest } from '../use-send-request.ts';
import { useSenderContext } from '../use-sender-context.ts';
import type { DraftState } from './use-draft.ts';

const INVALID_DRAFT_MESSAGE = 'Not sent yet. Check the marked fields.';

/** `closeComposer` receives the id of a message whose progress or failure the owner should see. */
export function useSendDraft(draft: DraftState, closeComposer: (messageId?: string) => void): SendAction<[]> {
  const { form, channel, kind, recipients = [], audience } = draft;
  const book = useBook();
  const navigation = useAppNavigation();
  const { network } = useServices();
  const { showToast, hideToast } = useFeedback();
  const { entitlements, refresh: refreshEntitlements } = useEntitlements();
  const senderContext = useSenderContext();
  const runRequest = useSendRequest();
  // The button can still be tapped while the screen animates out.
  const isSubmittedRef = useRef(false);

  async function showOutcome(messageId: string): Promise<void> {
    isSubmittedRef.current = true;
    const message = await findMessage(book, messageId);
    if (message?.status === 'sent') {
      showToast(`Sent to ${formatCount(message.sentCount, 'client')}`);
      closeComposer();
    } else if (message?.status === 'queued') {
      showToast('You’re offline. We’ll ask to send this once you’re back.');
      closeComposer();
    } else if (navigation.isFocused()) {
      closeComposer(messageId);
    } else if (message?.status !== 'sending') {
      showToast('Your message didn’t reach everyone. You can retry it in Messages.');
    }
  }

  async function sendNow(context: SenderContext, messageId: string): Promise<void> {
    try {
      await runRequest(() => sendOutboxMessage(context, messageId));
    } catch (error) {
      // A refused message returns to being the open draft. Otherwise it stays stored, for a retry under its id.
      if (isRefusal(error) && navigation.isFocused()) {
        await book.write((tx) => discardOutboxMessage(tx, messageId));
        throw error;
      }
    }
    await showOutcome(messageId);
  }

  async function submitDraft(text: MessageText): Promise<void> {
    if (isSubmittedRef.current) return closeComposer();
    hideToast(INVALID_DRAFT_MESSAGE);
    if (recipients.length > MAX_RECIPIENTS)
      throw new UserError(`One message can go to ${formatCount(MAX_RECIPIENTS, 'client')} at most.`);
    // Signing in or buying a pack changes the default channel, which must not change this draft.
    draft.selectChannel(channel);
    if (!senderContext)
      return navigation.navigate('SignIn', { mode: (await accountLinkState.read(book)) ? 'signIn' : 'signUp' });

    // The cached balance may predate a purchase on another phone, so a shortfall is checked again.
    const cost = audience.reachable.length;
    const shortfall =
      findQuotaShortfall(entitlements, channel, cost) && findQuotaShortfall(await refreshEntitlements(), channel, cost);
    if (shortfall) return navigation.navigate('Plans', { notice: shortfall, channel });

    const clientIds = recipients.map(({ id }) => id);
    const { ownerId } = senderContext;
    const messageId = await book.write((tx) => queueMessage(tx, ownerId, { ...text, channel, kind, clientIds }));
    await (network.getValue() === 'offline' ? showOutcome(messageId) : sendNow(senderContext, messageId));
  }

  return useSendAction(() => form.handleSubmit(submitDraft, () => showToast(INVALID_DRAFT_MESSAGE))(), channel);
}
