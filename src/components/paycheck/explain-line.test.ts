import fc from 'fast-check';

import { calculatePaycheck } from '@/domain/paycheck/calculate-paycheck';
import { findLine } from '@/domain/paycheck/paycheck';

import { createPayInputs, MARCH_2026_PAYDAY } from '../../../tests/support/pay-inputs';
import { payYearArbitrary } from '../../../tests/support/pay-year-arbitrary';
import { explainLine, explainLineTotal } from './explain-line';
import { explainSalary } from './explain-salary';
import type { Explanation } from './explanation';

function listRows(explanation: Explanation) {
  return explanation.rows.filter((row) => !!row);
}

test('federal tax is explained in the steps of the worksheet', () => {
  const inputs = createPayInputs({ deductions: { fehb: { source: 'typed', typedPremium: 127_59 } } });
  const paycheck = calculatePaycheck(inputs, MARCH_2026_PAYDAY);
  const line = findLine(paycheck, 'federal_tax');
  expect(line && listRows(explainLine(line, paycheck)).map((row) => row.value)).toEqual([
    '$4,318.40',
    '−$215.92',
    '−$127.59',
    '$103,347.14',
    '−$16,100.00',
    '$13,906.37',
    '$534.86',
  ]);
});

test('every explanation ends in the amount that it explains and has no missing value', () => {
  fc.assert(
    fc.property(payYearArbitrary, (payYear) => {
      const explanations = [
        ...payYear.paychecks
          .filter((_paycheck, index) => index === 0 || payYear.changes[index])
          .flatMap((paycheck) => [
            ...[...paycheck.earnings, ...paycheck.deductions].map((line) => explainLine(line, paycheck)),
            ...(['base', 'locality', 'salary', 'gross'] as const).map((part) =>
              explainSalary(part, paycheck),
            ),
          ]),
        ...payYear.deductions.map((total) => explainLineTotal(total, payYear, 'month')),
      ];
      const faultyExplanations = explanations.filter((explanation) => {
        const rows = listRows(explanation);
        const result = rows.filter((row) => row.isResult).at(-1);
        const text = JSON.stringify([explanation.title, explanation.source, explanation.notes, rows]);
        return (
          /NaN|undefined|Infinity/.test(text) || (rows.length > 0 && result?.value !== explanation.amountText)
        );
      });
      expect(faultyExplanations).toEqual([]);
    }),
    { seed: 2026 },
  );
});
