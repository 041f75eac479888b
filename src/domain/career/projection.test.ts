import fc from 'fast-check';

import { createPayInputs, type PayInputOverrides } from '../../../tests/support/pay-inputs';
import { estimateSalaryHistory, projectSalaryPath } from './career-pay';
import { careerSettingsSchema, type CareerSettings } from './career-settings';
import { projectCareer, type Career } from './projection';
import { calculateEarnings, getRateOn } from './salary-path';

const TODAY = '2026-03-01';

function projectSampleCareer(
  { position, profile }: PayInputOverrides,
  settings: Partial<CareerSettings> = {},
) {
  const inputs = createPayInputs({
    position: { localityCode: 'RUS', ...position },
    profile: { lastStepIncreaseDate: '2026-01-11', ...profile },
  });
  return projectCareer(inputs.tables, inputs.profile, careerSettingsSchema.parse(settings), TODAY);
}

function listEvents({ milestones }: Career): string[] {
  return milestones.slice(1).map(({ date, position }) => `${date} ${position.grade}/${position.step}`);
}

describe('projectCareer', () => {
  test('a step increase precedes a promotion on the same date', () => {
    const career = projectSampleCareer({
      position: { grade: 7, step: 1 },
      profile: { fullPerformanceGrade: 11 },
    });
    expect(listEvents(career).slice(0, 4)).toEqual([
      '2027-01-10 7/2',
      '2027-01-10 9/1',
      '2028-01-09 9/2',
      '2028-01-09 11/1',
    ]);
  });

  test('a one-grade series passes through every grade', () => {
    const career = projectSampleCareer({
      position: { series: '0318', grade: 5, step: 1 },
      profile: { fullPerformanceGrade: 7 },
    });
    expect([...new Set(career.milestones.map(({ position }) => position.grade))]).toEqual([5, 6, 7]);
  });

  test('step 1 to step 10 takes 936 weeks', () => {
    expect(listEvents(projectSampleCareer({ position: { step: 1 } })).at(-1)).toBe('2043-12-20 12/10');
  });

  test('a planned promotion takes effect at the next pay period start', () => {
    const settings = { nextPromotion: { grade: 12, date: '2026-06-01' } };
    expect(listEvents(projectSampleCareer({ profile: { fullPerformanceGrade: 13 } }, settings))[0]).toBe(
      '2026-06-14 13/1',
    );
  });

  test('an overdue promotion moves to the next pay period', () => {
    const profile = { fullPerformanceGrade: 13, lastStepIncreaseDate: '2024-06-02' };
    expect(listEvents(projectSampleCareer({ profile }))[0]).toBe('2026-03-08 13/1');
  });

  test('a step increase that is already in effect becomes the current position', () => {
    const career = projectSampleCareer({
      position: { step: 1 },
      profile: { lastStepIncreaseDate: '2025-01-12' },
    });
    expect(career.milestones[0].position.step).toBe(2);
  });

  test('a promotion reports the higher step that waiting for a step increase would land', () => {
    const career = projectSampleCareer({
      position: { grade: 11, step: 8 },
      profile: { fullPerformanceGrade: 12 },
    });
    expect(career.milestones[1]).toMatchObject({
      position: { step: 4 },
      laterPromotion: { date: '2029-01-07', promotion: { to: { step: 5 } } },
    });
  });

  test('the yearly raise applies from the first pay period of each January', () => {
    // GS-11 step 2 is 77,168 in Rest of US.
    const career = projectSampleCareer({ position: { grade: 11, step: 1 } }, { yearlyRaisePercent: 2 });
    expect(career.milestones[1]?.annualRate).toBe(78_711_00);
  });

  test('every career ends at step 10 of the full performance grade without a pay cut', () => {
    const gradeArbitrary = fc.integer({ min: 1, max: 15 });
    const localityArbitrary = fc.constantFrom('RUS', 'SF', 'DCB');
    const seriesArbitrary = fc.constantFrom('0343', '2210', '0801', '0083');
    fc.assert(
      fc.property(
        fc.record({
          grade: gradeArbitrary,
          step: fc.integer({ min: 1, max: 10 }),
          localityCode: localityArbitrary,
          series: seriesArbitrary,
        }),
        gradeArbitrary,
        (position, fullPerformanceGrade) => {
          const { milestones } = projectSampleCareer({ position, profile: { fullPerformanceGrade } });
          expect(milestones.at(-1)?.position).toMatchObject({
            grade: Math.max(position.grade, fullPerformanceGrade),
            step: 10,
          });
          expect(milestones.filter(({ increase }) => increase < 0)).toEqual([]);
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('salary path', () => {
  test('earnings weight each rate by its days', () => {
    // 315 days at 74,678 and 50 days at 77,168, over 365.25.
    const path = projectSalaryPath(projectSampleCareer({ position: { grade: 11, step: 1 } }), '2027-03-01');
    expect(calculateEarnings(path, TODAY, '2027-03-01')).toBe(74_967_75);
  });

  test('availability pay adds 25%', () => {
    const career = projectSampleCareer({ position: { grade: 11, step: 1, hasAvailabilityPay: true } });
    expect(getRateOn(projectSalaryPath(career, TODAY), TODAY)).toBe(93_348_00);
  });

  test('the history undoes the last step increase and the January raise', () => {
    // GS-11 step 1 is 74,678, and the 2026 raise was 1%.
    const career = projectSampleCareer({ position: { grade: 11, step: 2 } });
    const history = estimateSalaryHistory(career, createPayInputs().tables.raiseHistory);
    expect(getRateOn(history, '2025-12-01')).toBe(73_939_00);
  });
});
