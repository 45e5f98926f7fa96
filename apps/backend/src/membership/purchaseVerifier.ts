/** Asks the store about a receipt. Null unless it is genuine and was bought by this user. */
export type PurchaseVerifier = (
  receipt: string,
  userId: string,
) => Promise<{ expiresAt: Date } | null>;

/** For a server that has no store to ask. */
export const refuseEveryPurchase: PurchaseVerifier = async () => null;
