import { findPack, findPlan } from '@regulars/core/plans/products.ts';
import type { ReactElement } from 'react';
import { isActiveSubscription } from '../local/store-rules.ts';
import { sendStoreCommand } from '../phone/app-store.ts';
import { STORE_PATH, type PurchaseAction, type StorePurchase } from '../store-protocol.ts';
import { usePolledList } from './use-polled-list.ts';

const ACTION_LABELS: Record<PurchaseAction, string> = {
  approve: 'Approve',
  endSubscription: 'End the subscription',
  failRenewal: 'Fail the renewal',
  refund: 'Refund',
};

function listActions(purchase: StorePurchase): PurchaseAction[] {
  if (purchase.status === 'pending') return ['approve'];
  if (isActiveSubscription(purchase)) return ['endSubscription', 'failRenewal', 'refund'];
  return purchase.status === 'paid' ? ['refund'] : [];
}

function PurchaseItem({ purchase }: { purchase: StorePurchase }): ReactElement {
  const { transactionId, productId, ownerId, status, expiresAt, nextProductId } = purchase;
  return (
    <article>
      <h3>{(findPlan(productId) ?? findPack(productId))?.name}</h3>
      <p className="meta">
        Account {ownerId.slice(0, 8)} · {status}
        {expiresAt && ` · period ends ${new Date(expiresAt).toLocaleDateString()}`}
        {nextProductId && ` · then ${findPlan(nextProductId)?.name}`}
      </p>
      <div style={{ display: 'flex', flexWrap: 'wrap', gap: 8 }}>
        {listActions(purchase).map((type) => (
          <button key={type} onClick={() => void sendStoreCommand({ type, transactionId }, fetch)}>
            {ACTION_LABELS[type]}
          </button>
        ))}
      </div>
    </article>
  );
}

export function PurchasesPanel(): ReactElement {
  const purchases = usePolledList<StorePurchase>(STORE_PATH);
  return (
    <section className="panel" aria-label="Purchases">
      <h2>Purchases</h2>
      {purchases.length === 0 && <p className="meta">Plans and packs show here, to approve, end or refund.</p>}
      {purchases.toReversed().map((purchase) => (
        <PurchaseItem key={purchase.transactionId} purchase={purchase} />
      ))}
    </section>
  );
}
