import { toCents, type Cents } from '../money/cents';
import type { Deductions } from '../profile/deductions';
import type { FederalRules } from '../tables/federal-rules-schema';

export type PretaxAccount = 'healthCareFsa' | 'dependentCareFsa' | 'hsa';

const HSA_CATCH_UP_AGE = 55;

export function getAccountLimit(
  { preTaxAccountLimits: limits }: FederalRules,
  account: PretaxAccount,
  hsaCoverage: Deductions['hsaCoverage'],
  ageAtYearEnd: number,
): Cents {
  if (account !== 'hsa') return toCents(limits[account]);
  const catchUp = ageAtYearEnd >= HSA_CATCH_UP_AGE ? limits.hsaCatchUpAge55 : 0;
  return toCents((hsaCoverage === 'family' ? limits.hsaFamily : limits.hsaSelfOnly) + catchUp);
}
