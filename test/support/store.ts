/** Returns the command that buys `productId` with a store account that only `owner` uses. */
export function createPurchaseCommand({ ownerId }, productId, options = {}) {
  return { type: 'purchase', storeAccountId: ownerId, ownerId, productId, ...options };
}

/** Buys `productId` in the store stand-in and delivers the webhook. Returns the owner's latest transaction id. */
export async function purchaseProduct(backend, owner, productId, options = {}) {
  await backend.revenueCat.runCommand(createPurchaseCommand(owner, productId, options));
  return backend.revenueCat.listPurchases(owner.ownerId).at(-1).transactionId;
}
