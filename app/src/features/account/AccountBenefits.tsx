import { FREE_EMAILS_PER_MONTH } from '@regulars/core/plans/quota.ts';
import type { ReactElement } from 'react';
import { ListCard } from '../../ui/Card.tsx';
import { ListRow } from '../../ui/ListRow.tsx';

export function AccountBenefits(): ReactElement {
  return (
    <ListCard>
      <ListRow
        icon="email-heart-outline"
        title="Invite clients back"
        subtitle={`${FREE_EMAILS_PER_MONTH} emails a month are free`}
      />
      <ListRow
        icon="cloud-check-outline"
        title="Add a plan when you’re ready"
        subtitle="Cloud backup, texts and a website"
      />
      <ListRow icon="cellphone-check" title="Your book stays yours" subtitle="It works without an account, too" />
    </ListCard>
  );
}
