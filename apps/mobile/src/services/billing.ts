import type { Entitlement } from '@plimsoll/training';

export interface Plan {
  id: string;
  period: 'month' | 'year';
  price: number;
  /** An ISO 4217 code. */
  currency: string;
  /** 0 where this trainee can have no trial. */
  trialDays: number;
}

/** A call that fails rejects with an error whose message can be shown to the trainee. */
export interface Billing {
  /** Empty where there is no store to buy from. */
  getPlans(): Promise<Plan[]>;
  purchase(planId: string): Promise<Entitlement | 'cancelled'>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}

/** The server alone decides who is a member, so billing asks it. */
export interface MembershipServer {
  entitlement(): Promise<Entitlement>;
  redeem(receipt: string): Promise<Entitlement>;
}
