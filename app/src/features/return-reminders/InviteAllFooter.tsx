import { getInviteAllSelection, INVITATION_COOLDOWN_DAYS } from '@regulars/book/invitations/invitation-queries.ts';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { useBookQuery } from '../../state/use-book-query.ts';
import { Button } from '../../ui/Button.tsx';
import { Text } from '../../ui/Text.tsx';

export function InviteAllFooter(): ReactElement | null {
  const navigation = useAppNavigation();
  const { profile, today } = useProfile();
  const selection = useBookQuery(getInviteAllSelection, today, profile.timezone);
  if (!selection) return null;

  const { clientIds, recentlyInvitedCount, pendingInvitationCount, unmarkedVisitCount } = selection;
  const exclusions = [
    recentlyInvitedCount > 0 &&
      `${recentlyInvitedCount.toLocaleString('en')} invited in the last ${INVITATION_COOLDOWN_DAYS} days`,
    pendingInvitationCount > 0 && `${pendingInvitationCount.toLocaleString('en')} waiting in Messages`,
    unmarkedVisitCount > 0 && `${unmarkedVisitCount.toLocaleString('en')} with an unmarked visit`,
  ].filter(Boolean);

  return (
    <>
      {exclusions.length > 0 && (
        <Text variant="caption" color="softText" isCentered>
          Leaves out {exclusions.join(' and ')}
        </Text>
      )}
      <Button
        label={clientIds.length > 0 ? `Invite all ${clientIds.length.toLocaleString('en')}` : 'Invite all'}
        isDisabled={clientIds.length === 0}
        onPress={() => navigation.navigate('Composer', { clientIds, kind: 'returnInvite' })}
      />
    </>
  );
}
