import { subtractCents, type Cents } from '../money/cents';
import type { Salary } from './salary';

export interface SalaryAdjustment {
  kind: 'special_rate' | 'pay_cap' | 'override';
  amount: Cents;
}

/** The non-zero amounts that lead from the locality rate to `annualRate`. */
export function listSalaryAdjustments({ tableRate, annualRate }: Salary): SalaryAdjustment[] {
  const { localityRate, specialRate, payableRate } = tableRate;
  const uncappedRate = specialRate?.rate ?? localityRate;
  const adjustments: SalaryAdjustment[] = [
    { kind: 'special_rate', amount: subtractCents(uncappedRate, localityRate) },
    { kind: 'pay_cap', amount: subtractCents(payableRate, uncappedRate) },
    { kind: 'override', amount: subtractCents(annualRate, payableRate) },
  ];
  return adjustments.filter(({ amount }) => amount !== 0);
}
