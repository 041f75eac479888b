import { formatMoney } from '@/components/format';
import { formatGradeAndStep } from '@/components/position/position-texts';
import { Notice } from '@/components/ui';
import type { Paycheck } from '@/domain/paycheck/paycheck';
import type { Job } from '@/domain/profile/profile';
import { getStateName } from '@/domain/tables/selectors';
import { findLocalTaxGaps } from '@/domain/tax/local-tax-gaps';
import { useTables } from '@/store/tables/active-tables';

interface PaycheckNoticesProps {
  job: Job;
  paycheck: Paycheck;
  /** Undefined when the tax location is edited on the same screen. */
  onFixLocalTax?: () => void;
  onEditDeductions: () => void;
}

/** Whatever makes the take-home figure differ from what the user would expect. */
export function PaycheckNotices({ job, paycheck, onFixLocalTax, onEditDeductions }: PaycheckNoticesProps) {
  const tables = useTables();
  const [gap] = findLocalTaxGaps(tables, job.taxLocation);
  const paidStepText = formatGradeAndStep(paycheck.position);
  return (
    <>
      {paidStepText !== formatGradeAndStep(job.position) && (
        <Notice message={`This paycheck covers a pay period at ${paidStepText}.`} />
      )}
      {gap && (
        <Notice
          tone="warning"
          title="Local tax may be missing"
          message={`${getStateName(tables, gap.stateCode)} has local income taxes, and yours isn’t set yet.${onFixLocalTax ? '' : ' Add it under “Home, for taxes”.'}`}
          action={onFixLocalTax && { label: 'Add local tax', onPress: onFixLocalTax }}
        />
      )}
      {paycheck.shortfall > 0 && (
        <Notice
          tone="danger"
          title="Deductions are more than this paycheck"
          message={`${formatMoney(paycheck.shortfall)} can’t be withheld. Lower a deduction to fix it.`}
          action={{ label: 'Edit deductions', onPress: onEditDeductions }}
        />
      )}
    </>
  );
}
