import { formatDate, formatDollars } from '@/components/format';
import { Notice } from '@/components/ui';
import type { Annuity } from '@/domain/retirement/annuity';
import { getEligibility } from '@/domain/retirement/eligibility';
import type { RetirementOutlook } from '@/domain/retirement/outlook';

import { describeFullEligibility, describeRequirement } from '../retirement-texts';

/** Names the type of `annuity`; for one that is reduced or deferred, also what would qualify in full. */
export function EligibilityNotice({ outlook, annuity }: { outlook: RetirementOutlook; annuity: Annuity }) {
  const { type, ageReduction, ageAtStart } = annuity;
  if (type === 'mra_10' || type === 'deferred') {
    const startText =
      ageReduction > 0
        ? `Starting at ${ageAtStart} costs ${formatDollars(ageReduction)} a year for life, and there’s no supplement.`
        : `Payments start at ${ageAtStart}, and there’s no supplement.`;
    return (
      <Notice
        tone="warning"
        title={type === 'mra_10' ? 'MRA+10 retirement' : 'Deferred retirement'}
        message={`${startText}${type === 'deferred' ? ' You’d lose FEHB and sick leave credit.' : ''} ${describeFullEligibility(outlook)}`}
      />
    );
  }

  const eligibility = getEligibility(type, outlook.facts, outlook.career.rules);
  const titles = {
    immediate: 'Full, immediate annuity',
    special_category: 'Special category annuity',
    early: 'Early retirement, with no age reduction',
  };
  return (
    <Notice
      tone="success"
      title={titles[type]}
      message={`You qualify from ${formatDate(eligibility.date)}, at ${describeRequirement(eligibility)} or more.`}
    />
  );
}
