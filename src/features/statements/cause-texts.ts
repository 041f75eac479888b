import { formatCount, formatDollars, formatMoney } from '@/components/format';
import { FILING_STATUS_LABELS, RETIREMENT_PLAN_LABELS } from '@/components/paycheck';
import type { FegliElection } from '@/domain/profile/deductions';
import type { ComparisonRow, RowCode } from '@/domain/statement/compare-statement';
import type { SettingChange } from '@/domain/statement/setting-change';

import { joinWithAnd } from './line-texts';

interface ChangeTexts {
  explanation: string;
  actionLabel: string;
}

const UNEXPLAINED_HINTS: Partial<Record<RowCode, string>> = {
  gross:
    'No step fits. Check your grade and locality, and look for overtime, an award, back pay or unpaid leave.',
  federal_tax: 'Compare the dependents, other income and deductions on your W-4 with the ones here.',
  state_tax: 'Check which state withholds your tax, and the status on your state form.',
  local_tax: 'Check your home and work towns under Deductions.',
  social_security: 'It depends on your earlier pay this year and on which benefits are taken before tax.',
  medicare: 'It depends on which benefits are taken before tax.',
  fegli_options: 'The options are priced by age, so check your birth date.',
  dental_vision: 'Enter your dental and vision premiums under Deductions.',
  other: 'Check your allotments, dues and loans under Deductions.',
};

export function getUnexplainedHint(code: RowCode): string {
  return (
    UNEXPLAINED_HINTS[code] ??
    'No single setting fits. It may be a one-time correction; your payroll office can say.'
  );
}

export function describeAmounts({ statementAmount, estimateAmount }: ComparisonRow): string {
  const statementText =
    statementAmount === undefined ? 'has no such line' : `shows ${formatMoney(statementAmount)}`;
  if (estimateAmount === undefined)
    return `Your statement ${statementText}, and the estimate has no such line.`;
  return statementAmount === undefined
    ? `The estimate shows ${formatMoney(estimateAmount)}, and your statement ${statementText}.`
    : `Your statement ${statementText} and the estimate ${formatMoney(estimateAmount)}.`;
}

function describeTsp(traditionalText: string | false, rothText: string | false): ChangeTexts {
  const parts = [traditionalText && `${traditionalText} traditional`, rothText && `${rothText} Roth`];
  const election = joinWithAnd(parts.filter((part) => part !== false));
  return election === ''
    ? { explanation: 'It looks like you aren’t contributing to TSP.', actionLabel: 'Turn off my TSP' }
    : { explanation: `That fits a TSP election of ${election}.`, actionLabel: `Use ${election}` };
}

function describeFegli({
  hasBasic,
  hasOptionA,
  optionBMultiple,
  optionCMultiple,
}: FegliElection): ChangeTexts {
  if (!hasBasic)
    return { explanation: 'It looks like you waived life insurance.', actionLabel: 'Turn off FEGLI' };
  const options = [
    hasOptionA && 'Option A',
    optionBMultiple > 0 && `Option B × ${optionBMultiple}`,
    optionCMultiple > 0 && `Option C × ${optionCMultiple}`,
  ].filter((option) => option !== false);
  return {
    explanation: `That fits FEGLI Basic with ${joinWithAnd(options) || 'no options'}.`,
    actionLabel: 'Use this coverage',
  };
}

export function describeChange(change: SettingChange): ChangeTexts {
  switch (change.kind) {
    case 'step':
      return {
        explanation: `That is the pay of step ${change.step}.`,
        actionLabel: `Use step ${change.step}`,
      };
    case 'fers': {
      const { name, hired } = RETIREMENT_PLAN_LABELS[change.retirementPlan];
      const rateName = change.isSpecialCategory ? `special category ${name} rate` : `${name} rate`;
      return {
        explanation: `That fits the ${rateName} (${hired.toLowerCase()}).`,
        actionLabel: `Use the ${rateName}`,
      };
    }
    case 'tsp_percent': {
      const { traditionalPercent, rothPercent } = change;
      return describeTsp(
        traditionalPercent > 0 && `${traditionalPercent}%`,
        rothPercent > 0 && `${rothPercent}%`,
      );
    }
    case 'tsp_amount': {
      const { traditionalAmount, rothAmount } = change;
      return describeTsp(
        traditionalAmount > 0 && formatDollars(traditionalAmount),
        rothAmount > 0 && formatDollars(rothAmount),
      );
    }
    case 'fehb':
      return change.premium > 0
        ? {
            explanation: 'Your FEHB premium differs from the one saved here.',
            actionLabel: `Use ${formatMoney(change.premium)} as my premium`,
          }
        : { explanation: 'It looks like you aren’t enrolled in FEHB.', actionLabel: 'Remove my health plan' };
    case 'amount':
      return {
        explanation: 'The estimate uses the amount that you saved under Deductions.',
        actionLabel:
          change.amount > 0 ? `Use ${formatMoney(change.amount)} a paycheck` : 'Remove this deduction',
      };
    case 'fegli':
      return describeFegli(change.election);
    case 'filing_status':
      return {
        explanation: `That fits a W-4 marked “${FILING_STATUS_LABELS[change.filingStatus]}” with the multiple jobs box ${change.hasMultipleJobs ? 'checked' : 'empty'}.`,
        actionLabel: 'Use this on my W-4',
      };
    case 'federal_extra':
    case 'state_extra': {
      const form = change.kind === 'federal_extra' ? 'W-4' : 'state form';
      const amount = formatDollars(change.extraWithholding);
      return change.extraWithholding > 0
        ? {
            explanation: `That fits ${amount} of extra withholding on your ${form}.`,
            actionLabel: `Use ${amount} extra on my ${form}`,
          }
        : {
            explanation: `It looks like your ${form} has no extra withholding.`,
            actionLabel: 'Remove the extra withholding',
          };
    }
    case 'state_allowances': {
      const allowances = formatCount(change.allowanceCount, 'allowance');
      return { explanation: `That fits ${allowances} on your state form.`, actionLabel: `Use ${allowances}` };
    }
    case 'other_deductions':
      return {
        explanation: `Not in your deductions yet: ${joinWithAnd(change.otherDeductions.map(({ name }) => name))}.`,
        actionLabel: 'Add to my deductions',
      };
  }
}
