import fc from 'fast-check';

import { createOutlook } from '../../../tests/support/retirement-outlook';
import { addDays } from '../dates/civil-date';
import { estimateEarlyRetirement } from './early-retirement';
import { estimateAnnuity, listAnnuitiesByAge } from './outlook';
import { listRetirementMilestones, projectRetirementIncome } from './retirement-income';
import { projectTsp } from './tsp-projection';

function listNumbers(value: unknown): number[] {
  if (typeof value === 'number') return [value];
  return typeof value === 'object' && value !== null ? Object.values(value).flatMap(listNumbers) : [];
}

test('a saved retirement date that has passed gives way to the first full eligibility', () => {
  expect(createOutlook({ settings: { retirementDate: '2026-01-01' } }).retirementDate).toBe('2037-06-15');
});

test('someone born on February 29 is 62 on the date of eligibility at 62', () => {
  const outlook = createOutlook({
    profile: { birthDate: '1968-02-29', serviceComputationDate: '2020-01-01' },
  });
  expect(estimateAnnuity(outlook, outlook.retirementDate)?.ageAtSeparation).toBe(62);
});

test('service from February 29 is 30 full years on the date of eligibility with 30 years', () => {
  const outlook = createOutlook({ profile: { serviceComputationDate: '2008-02-29' } });
  expect(estimateAnnuity(outlook, outlook.retirementDate)?.service.years).toBe(30);
});

test('bought-back military time does not count toward the supplement', () => {
  const outlook = createOutlook({ settings: { militaryYears: 4 } });
  expect(estimateAnnuity(outlook, '2037-12-31')?.supplement?.countedYears).toBe(29);
});

test('bought-back military time counts toward vesting only with five civilian years', () => {
  const outlook = createOutlook({
    profile: { serviceComputationDate: '2015-01-01' },
    settings: { militaryYears: 10 },
  });
  expect([
    estimateAnnuity(outlook, '2029-12-30')?.type,
    estimateAnnuity(outlook, '2029-12-31')?.type,
  ]).toEqual([undefined, 'deferred']);
});

test('the TSP receives nothing before a future start date', () => {
  const outlook = createOutlook({
    profile: { serviceComputationDate: '2027-12-12' },
    settings: { retirementDate: '2027-12-31' },
  });
  expect(projectTsp(outlook).final.employee).toBe(200_00);
});

test('every result is a finite, non-negative number for any possible dates', () => {
  const caseArbitrary = fc.record({
    ageDays: fc.integer({ min: 18 * 366, max: 89 * 365 }),
    serviceFraction: fc.double({ min: -0.01, max: 1, noNaN: true }),
    daysUntilSeparation: fc.option(fc.integer({ min: 0, max: 15_000 })),
    isSpecialCategory: fc.boolean(),
    postponesStart: fc.boolean(),
    yearlyRaisePercent: fc.constantFrom(0, 10),
    militaryYears: fc.constantFrom(0, 6),
  });
  fc.assert(
    fc.property(
      caseArbitrary,
      ({
        ageDays,
        serviceFraction,
        daysUntilSeparation,
        isSpecialCategory,
        yearlyRaisePercent,
        ...settings
      }) => {
        const date = daysUntilSeparation === null ? undefined : addDays('2027-01-01', daysUntilSeparation);
        const outlook = createOutlook({
          yearlyRaisePercent,
          profile: {
            birthDate: addDays('2027-01-01', -ageDays),
            serviceComputationDate: addDays(
              '2027-01-01',
              -Math.floor((ageDays - 18 * 366) * serviceFraction),
            ),
            isSpecialCategory,
          },
          settings: {
            ...settings,
            retirementDate: date,
            earlySeparationDate: date,
            monthlyBenefitAt62: 2000_00,
          },
        });
        const results = [
          listAnnuitiesByAge(outlook),
          projectTsp(outlook).scenarios,
          estimateEarlyRetirement(outlook),
          projectRetirementIncome(outlook, outlook.retirementDate),
          listRetirementMilestones(outlook),
        ];
        expect(listNumbers(results).filter((value) => !Number.isFinite(value) || value < 0)).toEqual([]);
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});
