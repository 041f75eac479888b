import { bundledTables } from '@/store/tables/bundled-tables';

import { createTestCalendar, createTestMark } from '../../../tests/support/schedule-fixtures';
import type { DayMark } from '../schedule/day-mark';
import { getFederalRules } from '../tables/selectors';
import { getNextAccrualTier, type LeaveContext } from './accrual';
import { DEFAULT_LEAVE_SETTINGS, getPeriodEndOnOrBefore, type LeaveSettings } from './leave-settings';
import { getLeaveBalance, getLeaveOutlook, getUseOrLose, listLedgerRows, sumLedgerChanges } from './ledger';

const END_OF_LEAVE_YEAR_2026 = '2027-01-09';
const END_OF_LEAVE_YEAR_2027 = '2028-01-08';

function createContext(
  serviceComputationDate: string,
  settings: Partial<LeaveSettings> = {},
  marks: DayMark[] = [],
): LeaveContext {
  const emptyBalance = { hours: 0, periodEndDate: END_OF_LEAVE_YEAR_2026 };
  return {
    rules: getFederalRules(bundledTables, 2026).leave,
    settings: { ...DEFAULT_LEAVE_SETTINGS, annual: emptyBalance, sick: emptyBalance, ...settings },
    calendar: createTestCalendar({ marks }),
    serviceComputationDate,
  };
}

describe('accrual', () => {
  it.each([
    ['2026-06-01', 104],
    ['2020-06-01', 160],
    ['2005-06-01', 208],
  ])('earns a year of annual leave for service since %s', (serviceDate, expectedHours) => {
    expect(getLeaveBalance(createContext(serviceDate), 'annual', END_OF_LEAVE_YEAR_2027)).toBe(expectedHours);
  });

  it('earns 166 hours at the middle tier in a 27-period year', () => {
    const context = createContext('2025-06-01', { annual: { hours: 0, periodEndDate: '2033-12-31' } });
    expect(getLeaveBalance(context, 'annual', '2035-01-13')).toBe(166);
  });

  it('earns 10 hours in a last period that ends on December 31', () => {
    const context = createContext('2025-06-01', { annual: { hours: 0, periodEndDate: '2033-12-17' } });
    expect(getLeaveBalance(context, 'annual', '2033-12-31')).toBe(10);
  });

  it('starts a tier with the period after the anniversary', () => {
    const rows = listLedgerRows(createContext('2024-01-11'), 'annual', '2027-02-06');
    expect(rows.map((row) => row.earnedHours)).toEqual([4, 6]);
  });

  it('dates the next tier', () => {
    expect(getNextAccrualTier(createContext('2024-01-11'), '2027-01-10')?.startDate).toBe('2027-01-24');
  });

  it('uses a selected tier regardless of service', () => {
    expect(
      getLeaveBalance(createContext('2026-06-01', { annualHoursPerPeriod: 8 }), 'annual', '2027-01-23'),
    ).toBe(8);
  });

  it('earns nothing before the period ends', () => {
    expect(getLeaveBalance(createContext('2020-06-01'), 'sick', '2027-01-22')).toBe(0);
  });
});

describe('balances', () => {
  const aboveCeiling = { hours: 300, periodEndDate: END_OF_LEAVE_YEAR_2026 };

  it('subtracts only the leave taken through the date', () => {
    const marks = [createTestMark('2027-01-12', 'sick', 3), createTestMark('2027-01-14', 'sick')];
    expect(getLeaveBalance(createContext('2020-06-01', {}, marks), 'sick', '2027-01-13')).toBe(-3);
  });

  it('ignores leave that the starting balance already includes', () => {
    expect(
      getLeaveBalance(
        createContext('2020-06-01', {}, [createTestMark('2027-01-08', 'annual')]),
        'annual',
        '2027-01-10',
      ),
    ).toBe(0);
  });

  it('keeps hours above the ceiling through the last day of the leave year', () => {
    expect(
      getLeaveBalance(
        createContext('2020-06-01', { annual: aboveCeiling }),
        'annual',
        END_OF_LEAVE_YEAR_2026,
      ),
    ).toBe(300);
  });

  it('forfeits hours above the ceiling on the first day of the next leave year', () => {
    expect(
      getLeaveBalance(createContext('2020-06-01', { annual: aboveCeiling }), 'annual', '2027-01-10'),
    ).toBe(240);
  });

  it('totals the changes since the starting balance', () => {
    const context = createContext('2020-06-01', { annual: aboveCeiling }, [
      createTestMark('2027-01-12', 'annual'),
    ]);
    expect(sumLedgerChanges(context, 'annual', '2027-02-07')).toEqual({
      earnedHours: 12,
      usedHours: 8,
      forfeitedHours: 60,
    });
  });

  it('counts only later marks in the leave year as planned', () => {
    const marks = ['2027-01-12', '2027-06-01', '2028-02-01'].map((date) => createTestMark(date, 'annual'));
    expect(getLeaveOutlook(createContext('2020-06-01', {}, marks), 'annual', '2027-01-12').plannedHours).toBe(
      8,
    );
  });

  it('applies no ceiling to sick leave', () => {
    expect(getLeaveBalance(createContext('2020-06-01', { sick: aboveCeiling }), 'sick', '2027-01-10')).toBe(
      300,
    );
  });

  it('is null without a starting balance', () => {
    expect(getLeaveBalance(createContext('2020-06-01', { sick: null }), 'sick', '2027-01-10')).toBeNull();
  });

  it.each([
    ['2027-01-22', '2027-01-09'],
    ['2027-01-23', '2027-01-23'],
  ])('finds the period end on or before %s', (date, expectedDate) => {
    expect(getPeriodEndOnOrBefore(date)).toBe(expectedDate);
  });
});

describe('use-or-lose', () => {
  const annual = { hours: 200, periodEndDate: END_OF_LEAVE_YEAR_2026 };

  it('is the year-end balance above the ceiling, after marked leave', () => {
    const context = createContext('2020-06-01', { annual }, [createTestMark('2027-08-02', 'annual')]);
    expect(getUseOrLose(context, '2027-01-10')?.hours).toBe(200 + 160 - 8 - 240);
  });

  it('uses a personal ceiling', () => {
    expect(
      getUseOrLose(createContext('2020-06-01', { annual, ceilingHours: 360 }), '2027-01-10')?.hours,
    ).toBe(0);
  });
});
