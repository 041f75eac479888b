import { formatDate, formatDollars, formatDollarsChange } from '@/components/format';
import type { Explanation } from '@/components/paycheck';
import { formatGradeAndStep } from '@/components/position/position-texts';
import type { Career, LaterPromotion, Milestone } from '@/domain/career/projection';
import type { Promotion } from '@/domain/career/promotion';
import { subtractCents } from '@/domain/money/cents';
import { calculateSalary } from '@/domain/pay/salary';

const METHOD_NOTES: Record<Promotion['method'], string> = {
  standard: 'You get the lowest step of the new grade that pays at least two steps more than you earned.',
  alternate:
    'A different special rate covers the new grade. The step is chosen on your earlier tables, then paid at the new rate.',
  capped: 'Several steps pay the same at the pay cap, so base rates choose the step.',
  top_step: 'No step of the new grade pays two steps more than you earned, so you get step 10.',
  retained: 'Your salary is above step 10 of the new grade, so you keep it.',
};

export function describeLaterPromotion({ date, promotion }: LaterPromotion): string {
  return `Waiting for your step increase on ${formatDate(date)} would land step ${promotion.to.step}.`;
}

export function explainMilestone(
  { payTable, yearlyRaisePercent }: Career,
  milestone: Milestone,
): Explanation {
  const { position, annualRate, increase } = milestone;
  const heading = { title: formatGradeAndStep(position), amountText: formatDollars(annualRate) };
  const dateRow = { label: 'Takes effect', value: formatDate(milestone.date) };
  const increaseRow = { label: 'More a year', value: formatDollarsChange(increase), isResult: true };

  if (milestone.kind !== 'promotion') {
    return {
      ...heading,
      rows: [
        milestone.kind === 'step_increase' && {
          label: `Wait at step ${position.step - 1}`,
          value: `${milestone.waitingWeeks} weeks`,
        },
        dateRow,
        { label: 'Salary before', value: formatDollars(subtractCents(annualRate, increase)) },
        increaseRow,
      ],
      notes: ['The increase starts with the first pay period after the wait. A promotion restarts the wait.'],
      source: '5 U.S.C. 5335; 5 CFR 531.405',
    };
  }

  const { promotion, laterPromotion } = milestone;
  return {
    ...heading,
    rows: [
      { ...dateRow, label: 'Earliest date' },
      {
        label: formatGradeAndStep(promotion.from),
        value: formatDollars(calculateSalary(payTable, promotion.from).annualRate),
      },
      { label: 'Two steps higher', value: formatDollars(promotion.targetRate) },
      { label: formatGradeAndStep(promotion.to), value: formatDollars(promotion.newRate) },
      increaseRow,
    ],
    notes: [
      METHOD_NOTES[promotion.method],
      yearlyRaisePercent > 0 &&
        `The step is chosen on the ${payTable.year} tables; your yearly raise is added afterward.`,
      laterPromotion &&
        `${describeLaterPromotion(laterPromotion)} That pays ${formatDollars(laterPromotion.promotion.newRate)}, but you’d go without this raise until then and start the next wait later.`,
    ],
    source: 'Two-step promotion rule: 5 U.S.C. 5334(b); 5 CFR 531.214',
  };
}
