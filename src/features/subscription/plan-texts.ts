import { formatMoney } from '@/components/format';
import type { Plan, Product } from '@/services/billing';

export const PLAN_TEXTS: Record<Plan, { name: string; interval: string }> = {
  annual: { name: 'Annual', interval: 'a year' },
  monthly: { name: 'Monthly', interval: 'a month' },
};

export function getTermsText({ plan, price, trialDays }: Product): string {
  const renewalText = `${formatMoney(price)} ${PLAN_TEXTS[plan].interval} until you cancel.`;
  return trialDays > 0 ? `Free for ${trialDays} days, then ${renewalText}` : renewalText;
}
