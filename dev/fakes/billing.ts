import type { Billing, MembershipServer, Plan } from '@plimsoll/mobile/src/services';
import { addDays } from 'date-fns/addDays';
import { createStore } from 'zustand/vanilla';

export const STORE_MOODS = ['sells', 'cancelled', 'refused', 'slow'] as const;
type StoreMood = (typeof STORE_MOODS)[number];

const SLOW_MS = 12_000;

const PLANS: Plan[] = [
  { id: 'yearly', period: 'year', price: 79.99, currency: 'USD', trialDays: 7 },
  { id: 'monthly', period: 'month', price: 11.99, currency: 'USD', trialDays: 7 },
];

/** What the dev backend takes as proof of a membership that ends in `days` (or ended). */
export function devReceipt(days: number): string {
  return `dev:${addDays(new Date(), days).toISOString()}`;
}

export type FakeAppStore = ReturnType<typeof createFakeAppStore>;

export function createFakeAppStore() {
  const mood = createStore<StoreMood>(() => 'sells');

  async function answer(): Promise<StoreMood> {
    if (mood.getState() === 'slow') await new Promise((done) => setTimeout(done, SLOW_MS));
    return mood.getState();
  }

  function createBilling(server: MembershipServer): Billing {
    return {
      async getPlans() {
        await answer();
        const neverJoined = (await server.entitlement()).expiresAt === null;
        return neverJoined ? PLANS : PLANS.map((plan) => ({ ...plan, trialDays: 0 }));
      },
      async purchase(planId) {
        const outcome = await answer();
        if (outcome === 'cancelled') return outcome;
        if (outcome === 'refused') throw new Error('The store declined the payment.');
        return server.redeem(devReceipt(planId === 'yearly' ? 365 : 30));
      },
      restore: () => answer().then(server.entitlement),
      getEntitlement: server.entitlement,
    };
  }

  return { mood, createBilling };
}
