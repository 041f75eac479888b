import { toDollars, toCents } from '@/domain/money/cents';
import {
  calculateBiweeklyRate,
  calculateFlsaOvertime,
  calculateHourlyRate,
  calculateTitle5OvertimeRate,
  resolvePremiumRates,
} from '@/domain/pay/hourly-rates';
import { positionSchema } from '@/domain/pay/position';
import { calculateSalary, calculateTableRate, resolvePayScale } from '@/domain/pay/salary';
import type { PayTable } from '@/domain/tables/pay-table-schema';
import { getFederalRules, getPayTableForYear } from '@/domain/tables/selectors';
import { bundledTables } from '@/store/tables/bundled-tables';

import { listValueFiles, readRows, testEachCase, testPublishedCases } from './published-values';

const BASE_TABLE_CODE = 'GS';

const payRules = getFederalRules(bundledTables, bundledTables.year).pay;

function getExactPayTable(year: number): PayTable {
  const payTable = getPayTableForYear(bundledTables, year);
  if (payTable.year !== year) throw new Error(`The tables have no pay table for ${year}.`);
  return payTable;
}

/** OPM's base and locality tables show no special rates, and the base table is a locality of 0%. */
function getSalaryTable(year: number): PayTable {
  const payTable = getExactPayTable(year);
  const baseLocality = { code: BASE_TABLE_CODE, name: 'Base', percent: 0 };
  return { ...payTable, specialRates: [], localities: [...payTable.localities, baseLocality] };
}

function listDistinct(values: string[]): string[] {
  return [...new Set(values)];
}

type RateColumn = 'locality_code' | 'grade' | 'step' | 'annual' | 'hourly' | 'overtime_hourly' | 'is_capped';

const salaryTableCases = listValueFiles('pay', /^(base|locality)_rates_\d{4}\.csv$/).flatMap((fileName) => {
  const rows = readRows<RateColumn>(`pay/${fileName}`);
  return listDistinct(rows.map((row) => row.locality_code)).map((localityCode) => ({
    year: Number(/\d{4}/.exec(fileName)?.[0]),
    localityCode,
    rows: rows.filter((row) => row.locality_code === localityCode),
  }));
});

testEachCase(
  'salary tables',
  salaryTableCases,
  ({ year, localityCode }) => `${year}-${localityCode}`,
  ({ year, localityCode, rows }) => {
    const payTable = getSalaryTable(year);
    for (const row of rows) {
      const position = positionSchema.parse({
        grade: Number(row.grade),
        step: Number(row.step),
        localityCode,
      });
      const salary = calculateSalary(payTable, position);
      const rates = resolvePremiumRates(payTable, payRules, position);
      expect({
        ...row,
        locality_code: salary.locality.code,
        annual: toDollars(salary.annualRate),
        hourly: toDollars(rates.hourlyRate),
        overtime_hourly: toDollars(rates.title5Overtime.rate),
        is_capped: String(salary.tableRate.isCapped),
      }).toEqual({
        ...row,
        annual: Number(row.annual),
        hourly: Number(row.hourly),
        overtime_hourly: Number(row.overtime_hourly),
      });
    }
  },
);

const specialRateRows = readRows<
  'table_number' | 'year' | 'locality_code' | 'base_schedule' | 'grade' | 'step' | 'annual'
>('pay/special_rates.csv');

testEachCase(
  'special rate tables',
  listDistinct(specialRateRows.map((row) => row.table_number)),
  (tableNo) => tableNo,
  (tableNo) => {
    for (const row of specialRateRows.filter((candidate) => candidate.table_number === tableNo)) {
      const payTable = getExactPayTable(Number(row.year));
      // OPM's per-locality L tables are one table here.
      const table =
        payTable.specialRates.find((candidate) => candidate.tableNo === tableNo) ??
        payTable.specialRates.find(
          (candidate) => tableNo.startsWith('L') && candidate.tableNo === 'law_enforcement',
        );
      if (!table) throw new Error(`The ${row.year} pay table has no special rate table ${tableNo}.`);
      const position = positionSchema.parse({
        grade: Number(row.grade),
        step: Number(row.step),
        localityCode: row.locality_code,
        isLawEnforcementOfficer: row.base_schedule === 'GL',
      });
      const scale = { ...resolvePayScale(payTable, position), specialRateTables: [table] };
      const { payableRate } = calculateTableRate(scale, position.grade, position.step);
      expect({ ...row, annual: toDollars(payableRate) }).toEqual({ ...row, annual: Number(row.annual) });
    }
  },
);

function calculateRates(input: { annual_rate: number; gs_10_step_1_annual_rate?: number }) {
  const annualRate = toCents(input.annual_rate);
  const thresholdRate = toCents(input.gs_10_step_1_annual_rate ?? input.annual_rate);
  return {
    hourly_rate: toDollars(calculateHourlyRate(payRules, annualRate)),
    biweekly_rate: toDollars(calculateBiweeklyRate(payRules, annualRate)),
    title_5_overtime_rate: toDollars(calculateTitle5OvertimeRate(payRules, annualRate, thresholdRate).rate),
  };
}

testPublishedCases('federal/pay_rates.json', {
  hourly_and_overtime_rate: calculateRates,
  biweekly_rate: calculateRates,
  biweekly_premium_pay_cap: (input: { governing_annual_rate: number }) => ({
    biweekly_cap: toDollars(calculateBiweeklyRate(payRules, toCents(input.governing_annual_rate))),
  }),
  flsa_workweek: (
    input: Record<'hourly_rate' | 'total_hours' | 'overtime_hours' | 'other_includable_pay', number>,
  ) => {
    const hourlyRate = toCents(input.hourly_rate);
    const otherPay = toCents(input.other_includable_pay);
    const basicHours = input.total_hours - input.overtime_hours;
    const overtime = calculateFlsaOvertime(hourlyRate, basicHours, input.overtime_hours, otherPay);
    return {
      total_remuneration: toDollars(overtime.totalRemuneration),
      regular_rate: toDollars(overtime.regularRate),
      half_time_rate: toDollars(overtime.halfTimeRate),
      total_weekly_pay: (hourlyRate * basicHours + otherPay + overtime.amount) / 100,
    };
  },
});
