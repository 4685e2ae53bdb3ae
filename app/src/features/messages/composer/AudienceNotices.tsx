import { formatClientName } from '@regulars/core/clients/client-name.ts';
import { findQuotaShortfall, getMessagesLeft } from '@regulars/core/plans/quota.ts';
import type { Audience } from '@regulars/core/templates/audience.ts';
import { formatCount } from '@regulars/core/text/format-count.ts';
import { lowerFirst } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { ListRow } from '../../../ui/ListRow.tsx';
import { Notice } from '../../../ui/Notice.tsx';
import { ScreenList } from '../../../ui/screen/ScreenList.tsx';
import { Sheet } from '../../../ui/Sheet.tsx';
import { useEntitlements } from '../../plans/use-entitlements.ts';
import type { DraftState } from './use-draft.ts';

export function SkippedNotice({ audience: { reachable, skipped } }: { audience: Audience }): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const [first] = skipped;
  if (!first) return null;

  const appearance = { icon: 'account-off-outline', tone: reachable.length > 0 ? 'neutral' : 'attention' } as const;
  if (skipped.length === 1) {
    const message = `${formatClientName(first.recipient)} will be skipped: ${lowerFirst(first.reason)}.`;
    return <Notice {...appearance} message={message} />;
  }
  return (
    <>
      <Notice
        {...appearance}
        message={`${formatCount(skipped.length, 'client')} will be skipped, at no cost.`}
        action={{ label: 'See who', onPress: () => setIsOpen(true) }}
      />
      {isOpen && (
        <Sheet title="Skipped clients" isScrollable={false} onClose={() => setIsOpen(false)}>
          <ScreenList
            data={skipped}
            keyExtractor={({ recipient }) => recipient.id}
            renderItem={({ item }) => <ListRow title={formatClientName(item.recipient)} subtitle={item.reason} />}
          />
        </Sheet>
      )}
    </>
  );
}

/** Offers to cut an invitation down to the clients that the quota covers, who are the most recently due. */
export function QuotaNotice({ draft }: { draft: DraftState }): ReactElement | null {
  const { channel, audience } = draft;
  const { entitlements, isLoading } = useEntitlements();
  const messagesLeft = getMessagesLeft(entitlements, channel);
  const shortfall = findQuotaShortfall(entitlements, channel, audience.reachable.length);
  if (isLoading || !shortfall || messagesLeft === 0) return null;

  function selectFirstClients(): void {
    draft.selectChannel(channel);
    draft.selectClients(audience.reachable.slice(0, messagesLeft).map(({ id }) => id));
  }
  return (
    <Notice message={shortfall} action={{ label: `Invite the first ${messagesLeft}`, onPress: selectFirstClients }} />
  );
}
