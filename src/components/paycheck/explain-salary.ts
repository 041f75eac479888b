import { formatDollars, formatDollarsChange, formatMoney, formatPercent } from '@/components/format';
import type { Paycheck } from '@/domain/paycheck/paycheck';
import type { SpecialRateTable } from '@/domain/tables/pay-table-schema';

import { createResultRow, type Explanation } from './explanation';
import { getLineLabel } from './line-labels';

export type SalaryPart = 'base' | 'locality' | 'salary' | 'gross';

const EDIT_POSITION = { label: 'Edit position', target: 'position' } as const;

/** "Information technology, table 999B" */
export function getSpecialRateName({ title, tableNo, isTableNoOfficial }: SpecialRateTable): string {
  return isTableNoOfficial ? `${title}, table ${tableNo}` : title;
}

function explainGross({ earnings, gross }: Paycheck): Explanation {
  return {
    title: 'Biweekly gross',
    amountText: formatMoney(gross),
    rows: [
      ...earnings.map((line) => ({ label: getLineLabel(line), value: formatMoney(line.amount) })),
      createResultRow('Before deductions', gross),
    ],
    source: '5 U.S.C. chapter 55',
    edit: { label: 'Edit extra hours', target: 'hours' },
  };
}

/** One of the calculator's salary rows. For a paycheck of basic pay alone, explain its `basic_pay` line instead of `gross`. */
export function explainSalary(part: SalaryPart, paycheck: Paycheck): Explanation {
  if (part === 'gross') return explainGross(paycheck);

  const { salary, position } = paycheck;
  const { tableRate, locality, payTableYear } = salary;
  const { specialRate } = tableRate;
  const schedule = salary.isLawEnforcementBase ? 'GL' : 'GS';
  const baseRow = {
    label: `Base pay, ${schedule}-${position.grade} step ${position.step}`,
    value: formatDollars(tableRate.baseRate),
  };
  const localityRow = {
    label: `Locality, ${formatPercent(locality.percent)}`,
    value: formatDollarsChange(tableRate.localityAdjustment),
  };
  const fallbackNote =
    salary.isLocalityFallback && `Your locality isn’t in the ${payTableYear} tables, so Rest of US is used.`;
  const source = `OPM Salary Table ${payTableYear}-${part === 'base' ? schedule : locality.code}`;

  if (part === 'base') {
    return {
      title: 'Base pay',
      amountText: baseRow.value,
      rows: [{ ...baseRow, isResult: true }],
      notes: ['Base pay is the same nationwide. Locality pay or a special rate is added to it.'],
      source,
      edit: EDIT_POSITION,
    };
  }
  if (part === 'locality') {
    return {
      title: 'Locality adjustment',
      amountText: localityRow.value,
      rows: [
        baseRow,
        { ...localityRow, label: `× ${formatPercent(locality.percent)}, to the dollar`, isResult: true },
      ],
      notes: [
        `Locality pay area: ${locality.name}. It follows where you work, not where you live.`,
        fallbackNote,
      ],
      source,
      edit: EDIT_POSITION,
    };
  }

  const isOverride = salary.source === 'override';
  return {
    title: 'Salary',
    amountText: formatDollars(salary.annualRate),
    rows: [
      baseRow,
      localityRow,
      (!!specialRate || tableRate.isCapped || isOverride) && {
        label: 'Locality rate',
        value: formatDollars(tableRate.localityRate),
      },
      specialRate && { label: 'Special rate', value: formatDollars(specialRate.rate) },
      tableRate.isCapped && { label: 'Pay cap, Executive Level IV', value: formatDollars(tableRate.cap) },
      {
        label: isOverride ? 'Salary on your SF-50' : 'Salary',
        value: formatDollars(salary.annualRate),
        isResult: true,
      },
      { label: 'Hourly rate', value: formatMoney(paycheck.hourlyRate) },
    ],
    notes: [
      specialRate &&
        `${getSpecialRateName(specialRate.table)} pays more than the locality rate, so it replaces it.`,
      specialRate &&
        specialRate.table.sourceYear < payTableYear &&
        `This is an estimate: the ${specialRate.table.sourceYear} supplement on ${payTableYear} base pay. If your SF-50 differs, use its salary.`,
      tableRate.isCapped && 'By law, a General Schedule salary stops at Executive Level IV.',
      fallbackNote,
    ],
    source: isOverride ? 'Block 20 of your SF-50' : source,
    edit: EDIT_POSITION,
  };
}
