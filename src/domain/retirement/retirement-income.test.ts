import { createOutlook } from '../../../tests/support/retirement-outlook';
import { listRetirementMilestones, projectRetirementIncome } from './retirement-income';

function getIncome(
  age: number,
  inflationPercent: number,
  separationDate = '2037-06-30',
  yearlyRaisePercent = 0,
) {
  const outlook = createOutlook({
    yearlyRaisePercent,
    settings: { monthlyBenefitAt62: 2000_00, inflationPercent },
  });
  return projectRetirementIncome(outlook, separationDate).incomeByAge.find((income) => income.age === age);
}

test('the supplement is paid before 62', () => {
  // 104,350 x 32.5 years x 1% / 12, and 2,000 x 33 / 40.
  expect(getIncome(61, 0)).toMatchObject({ annuity: 2826_00, supplement: 1650_00, socialSecurity: 0 });
});

test('Social Security replaces the supplement at 62', () => {
  expect(getIncome(62, 0)).toMatchObject({ supplement: 0, socialSecurity: 2000_00 });
});

test('the annuity loses to inflation before 62', () => {
  // 2,826 / 1.02^5.
  expect(getIncome(62, 2)?.annuity).toBe(2560_00);
});

test('a COLA holds the annuity level from 62 at 2% inflation', () => {
  expect(getIncome(80, 2)?.annuity).toBe(2560_00);
});

test('TSP withdrawals wait until 60 after a separation before the year of age 55', () => {
  expect(getIncome(59, 0, '2030-06-30')?.tsp).toBe(0);
});

test('yearly raises do not inflate an annuity in today’s dollars', () => {
  expect(getIncome(57, 0, '2037-06-30', 3)?.annuity).toBeLessThanOrEqual(2826_00);
});

test('today replaces a past minimum retirement age among the milestones', () => {
  const milestones = listRetirementMilestones(createOutlook({ profile: { birthDate: '1968-03-15' } }));
  expect(milestones.map(({ age }) => age)).toEqual(['now', 60, 62]);
});
