import { toCents } from '@/domain/money/cents';
import { bundledTables } from '@/store/tables/bundled-tables';

import { createPayInputs, type PayInputOverrides } from '../../../tests/support/pay-inputs';
import { getLocalityCodeForCounty, getLocalityCodeForTown } from './locality';
import { assumeRaise } from './raise';
import {
  calculateRateForBase,
  calculateSalary,
  changeStep,
  listRateGrid,
  listSpecialRateOffers,
  resolvePayScale,
} from './salary';

type PositionOverrides = PayInputOverrides['position'];

const createPosition = (position: PositionOverrides) => createPayInputs({ position }).profile.position;
const getSalary = (position: PositionOverrides) => calculateSalary(bundledTables, createPosition(position));
const getOffer = (tableNo: string, position: PositionOverrides) =>
  listSpecialRateOffers(bundledTables, createPosition(position)).find(
    ({ table }) => table.tableNo === tableNo,
  );

describe('calculateSalary', () => {
  test('adds the locality adjustment to the base rate', () => {
    expect(getSalary({}).tableRate).toMatchObject({
      baseRate: 84_110_00,
      localityAdjustment: 28_547_00,
      payableRate: 112_657_00,
    });
  });

  test('stops at Executive Level IV', () => {
    expect(getSalary({ grade: 15, step: 10 }).tableRate).toMatchObject({
      payableRate: 197_200_00,
      isCapped: true,
    });
  });

  test('reports the fallback to Rest of US for an unknown locality', () => {
    expect(getSalary({ grade: 11, step: 1, localityCode: 'GONE' })).toMatchObject({
      annualRate: 74_678_00,
      isLocalityFallback: true,
    });
  });

  test('uses the GL base rate for a law enforcement officer', () => {
    expect(getSalary({ grade: 5, step: 1, isLawEnforcementOfficer: true }).tableRate.baseRate).toBe(
      42_919_00,
    );
  });

  test('prefers the SF-50 salary to the table', () => {
    expect(getSalary({ salaryOverride: 120_000_00 })).toMatchObject({
      annualRate: 120_000_00,
      source: 'override',
    });
  });
});

describe('special rates', () => {
  const restOfUsGs5 = { grade: 5, step: 1, localityCode: 'RUS' };

  test('the minimum rate table applies without a series', () => {
    expect(getSalary({ grade: 1, step: 1, localityCode: 'RUS' }).annualRate).toBe(35_048_00);
  });

  test('a table does not apply past its last step', () => {
    expect(getSalary({ grade: 4, step: 6, localityCode: 'RUS' }).source).toBe('locality');
  });

  test('a table for all agencies applies automatically', () => {
    // 34,799 x 1.38
    expect(getSalary({ ...restOfUsGs5, series: '2210' }).annualRate).toBe(48_023_00);
  });

  test('a subelement is covered by the code of its department', () => {
    // 34,799 + 9 x 1,160
    expect(getSalary({ ...restOfUsGs5, series: '0801', agencyCode: 'AF1M' }).annualRate).toBe(45_239_00);
  });

  test('an agency-dependent table is only offered while the agency is unknown', () => {
    expect(getOffer('0414', { ...restOfUsGs5, series: '0801' })).toMatchObject({
      isApplied: false,
      conditions: ['agency'],
    });
  });

  test('a complete agency list excludes other agencies', () => {
    expect(
      getOffer('L136', { grade: 5, localityCode: 'DFW', series: '0083', agencyCode: 'AF' }),
    ).toBeUndefined();
  });

  test('a restricted table applies once it is confirmed', () => {
    const officer = { grade: 5, step: 1, localityCode: 'DFW', series: '0083', agencyCode: 'HSCB' };
    expect(getSalary(officer).source).toBe('locality');
    expect(getSalary({ ...officer, confirmedSpecialRateTable: 'L136' }).annualRate).toBe(46_133_00);
  });

  test('a table without recent evidence is only offered', () => {
    const technician = { grade: 5, localityCode: 'AK', series: '0649', agencyCode: 'HE37' };
    expect(getOffer('0001', technician)?.conditions).toEqual(['outdated']);
  });

  test('a Rest of US table does not cover a territory', () => {
    const dutyStation = { name: 'San Juan', stateCode: 'PR', countyFips: '72127' };
    expect(
      getSalary({ ...restOfUsGs5, series: '2210', dutyStation }).tableRate.specialRate?.table.tableNo,
    ).toBe('it_territories');
  });
});

describe('rates of a position', () => {
  const scale = resolvePayScale(bundledTables, createPosition({ localityCode: 'RUS' }));

  test('the grid is indexed by grade, then step', () => {
    expect(listRateGrid(scale)[10]?.[0]?.payableRate).toBe(74_678_00);
  });

  test('a base amount above step 10 gets the same locality percentage', () => {
    expect(calculateRateForBase(scale, 12, toCents(110_000)).payableRate).toBe(128_766_00);
  });

  test('an SF-50 salary follows the base rate to the next step', () => {
    // 120,000 x 86,659 / 84,110
    expect(changeStep(bundledTables, createPosition({ salaryOverride: 120_000_00 }), 5).salaryOverride).toBe(
      123_637_00,
    );
  });
});

describe('assumeRaise', () => {
  function getRaisedRate(position: PositionOverrides, percent: number) {
    const raised = assumeRaise(bundledTables, bundledTables, createPosition(position), percent);
    return calculateSalary(raised.tables, raised.position).annualRate;
  }

  test('raises the base rate before the locality adjustment', () => {
    // 84,110 x 1.02 = 85,792; x 1.3394
    expect(getRaisedRate({}, 2)).toBe(114_910_00);
  });

  test('does not raise the cap', () => {
    expect(getRaisedRate({ grade: 15, step: 10 }, 5)).toBe(197_200_00);
  });

  test('raises an SF-50 salary', () => {
    expect(getRaisedRate({ salaryOverride: 100_000_00 }, 2.5)).toBe(102_500_00);
  });
});

describe('locality of an address', () => {
  test.each([
    ['51013', 'DCB'],
    ['02020', 'AK'],
    ['30049', 'RUS'],
  ])('county %s is in %s', (countyFips, expectedCode) => {
    expect(getLocalityCodeForCounty(bundledTables, countyFips)).toBe(expectedCode);
  });

  test('a listed installation overrides its county', () => {
    const installation = { name: 'Joint Base McGuire-Dix-Lakehurst', countyFips: '34005' };
    expect(getLocalityCodeForTown(bundledTables, installation)).toBe('NY');
  });
});
