import { z } from 'zod';

import type { Cents } from '@/domain/money/cents';

const planSchema = z.enum(['monthly', 'annual']);

export type Plan = z.infer<typeof planSchema>;

export const entitlementSchema = z.object({
  premium: z.boolean(),
  plan: planSchema.optional(),
  expiresAt: z.iso.datetime({ offset: true }).optional(),
  trial: z.boolean(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export const NO_ENTITLEMENT: Entitlement = { premium: false, trial: false };

export interface Product {
  plan: Plan;
  price: Cents;
  /** 0 when the store offers this user no trial. */
  trialDays: number;
}

export type PurchaseResult = Entitlement | 'cancelled' | 'pending' | 'error';

/** Every method rejects when the store is unreachable. */
export interface BillingService {
  getProducts(): Promise<Product[]>;
  /** Resolves to "error" when the store refuses the purchase. */
  purchase(plan: Plan): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** Returns the unsubscribe function. */
  onEntitlementChange(listener: (entitlement: Entitlement) => void): () => void;
}
