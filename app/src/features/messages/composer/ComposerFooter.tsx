import { getMessagesLeft } from '@regulars/core/plans/quota.ts';
import { formatCount } from '@regulars/core/text/format-count.ts';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../../navigation/routes.ts';
import { useNetwork, useSession } from '../../../state/use-services.ts';
import { Button } from '../../../ui/Button.tsx';
import { useLeaveGuard } from '../../../ui/forms/use-leave-guard.ts';
import { Row } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/Text.tsx';
import { useEntitlements } from '../../plans/use-entitlements.ts';
import type { DraftState } from './use-draft.ts';
import { useSendDraft } from './use-send-draft.ts';
import { useSendFromOwnPhone } from './use-send-from-own-phone.ts';

const SIGNED_OUT_HINTS = { email: 'Send needs a free account', text: 'Send needs an account and a pack' };

function CostSummary({ draft: { channel, audience } }: { draft: DraftState }): ReactElement | null {
  const { entitlements, isLoading } = useEntitlements();
  const isSignedIn = useSession() !== null;
  const isOffline = useNetwork() === 'offline';
  const cost = audience.reachable.length;
  const messagesLeft = getMessagesLeft(entitlements, channel);
  if (cost === 0) return null;

  const balance = messagesLeft === Infinity ? 'included in your plan' : `${messagesLeft.toLocaleString('en')} left`;
  const showsBalance = isSignedIn && !isLoading;
  const parts = [
    `Uses ${formatCount(cost, channel)}`,
    showsBalance && balance,
    !isSignedIn && SIGNED_OUT_HINTS[channel],
    isSignedIn && isOffline && 'queued while offline',
  ];
  return (
    <Text
      role="status"
      variant="caption"
      color={showsBalance && cost > messagesLeft ? 'attention' : 'softText'}
      isCentered
    >
      {parts.filter(Boolean).join(' · ')}
    </Text>
  );
}

export function ComposerFooter({ draft, isDisabled }: { draft: DraftState; isDisabled: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const send = useSendDraft(draft, closeComposer);
  const sendFromOwnPhone = useSendFromOwnPhone(draft, closeComposer);
  // While a request is in flight the message is stored, so leaving discards nothing.
  const disableLeaveGuard = useLeaveGuard(draft.hasUnsavedChanges && !send.isPending);
  const onlyRecipient = draft.recipients?.length === 1 ? draft.recipients[0] : undefined;
  const address = onlyRecipient?.[draft.channel].address;
  const reachesNobody = draft.audience.reachable.length === 0;
  // The owner can still write personally to a client who opted out, but not invite them or ask for a review.
  const isOwnPhoneBlocked = reachesNobody && draft.kind !== 'general';

  function closeComposer(messageId?: string): void {
    if (!navigation.isFocused()) return;
    disableLeaveGuard();
    if (messageId) navigation.replace('MessageDetail', { messageId });
    else navigation.goBack();
  }

  return (
    <>
      <CostSummary draft={draft} />
      <Row gap="sm" align="stretch">
        {onlyRecipient && address ? (
          <Button
            fill
            variant="outline"
            label="From my phone"
            isDisabled={isDisabled || isOwnPhoneBlocked || send.isPending}
            onPress={() => sendFromOwnPhone.run(onlyRecipient, address)}
          />
        ) : null}
        <Button
          fill
          label="Send"
          icon="send-outline"
          isDisabled={isDisabled || reachesNobody}
          isPending={send.isPending}
          onPress={send.run}
        />
      </Row>
      {send.confirmEmailSheet}
    </>
  );
}
