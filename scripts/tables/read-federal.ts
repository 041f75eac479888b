import { z } from 'zod';

import {
  groupRows,
  listYears,
  parseNumberCell,
  parseOptionalNumberCell,
  readCsv,
  readJson,
} from './data-files';

const sectionsSchema = z.record(z.string(), z.record(z.string(), z.unknown()));

/** A year's file lists only what changed, so each year starts from the one before it. */
export function readFederalRules() {
  const sections: z.infer<typeof sectionsSchema> = {};
  return listYears('federal').map((year) => {
    for (const [name, changes] of Object.entries(sectionsSchema.parse(readJson(`federal/${year}.json`)))) {
      sections[name] = { ...sections[name], ...changes };
    }
    return { year, ...sections };
  });
}

type FehbEnrollment = 'self' | 'self_plus_one' | 'family';
type FehbRow = Record<'year' | 'plan' | 'option' | `${FehbEnrollment}_${'code' | 'biweekly'}`, string>;

function readEnrollment(row: FehbRow, enrollment: FehbEnrollment) {
  return { code: row[`${enrollment}_code`], biweeklyPremium: parseNumberCell(row[`${enrollment}_biweekly`]) };
}

export function readFehbYears() {
  return groupRows(readCsv<keyof FehbRow>('federal/fehb-premiums.csv'), (row) => row.year).map((rows) => ({
    year: parseNumberCell(rows[0].year),
    plans: rows.map((row) => ({
      name: row.plan,
      option: row.option,
      self: readEnrollment(row, 'self'),
      selfPlusOne: readEnrollment(row, 'self_plus_one'),
      family: readEnrollment(row, 'family'),
    })),
  }));
}

export function readRaiseHistory() {
  return readCsv<'year' | 'base_raise_percent'>('pay/raise-history.csv').map((row) => ({
    year: parseNumberCell(row.year),
    baseRaisePercent: parseNumberCell(row.base_raise_percent),
  }));
}

export function readSeries() {
  return readCsv<'series' | 'title' | 'group_title' | 'grade_interval' | 'gs_employee_count'>(
    'pay/occupational-series.csv',
  ).map((row) => ({
    code: row.series,
    title: row.title,
    groupTitle: row.group_title,
    gradeInterval: parseOptionalNumberCell(row.grade_interval),
    employeeCount: parseNumberCell(row.gs_employee_count),
  }));
}

export function readAgencies() {
  return readCsv<'agency_code' | 'parent_code' | 'name'>('pay/agencies.csv').map((row) => ({
    code: row.agency_code,
    name: row.name,
    parentCode: row.parent_code || undefined,
  }));
}
