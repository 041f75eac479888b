import { z } from 'zod';

import { roundHalfUp } from '@/domain/money/cents';

import { groupRows, parseNumberCell, parseOptionalNumberCell, readCsv, readJson } from './data-files';

type RateRow = Record<
  | 'jurisdiction_code'
  | 'state_code'
  | 'jurisdiction_type'
  | 'name'
  | 'school_district'
  | 'county_fips'
  | 'tax_base'
  | 'method'
  | 'resident_rate'
  | 'nonresident_rate'
  | 'annual_flat_tax'
  | 'exemption_amount'
  | 'annual_wage_cap'
  | 'credit_factor'
  | 'credit_limit_rate'
  | 'effective_from',
  string
>;

type BracketRow = Record<'jurisdiction_code' | 'tax_year' | 'filing_status' | 'income_over' | 'rate', string>;

/** Michigan's statutory minimum, for a city whose own amount is not on file. */
const MICHIGAN_MINIMUM_EXEMPTION = 600;

/** Adds the cumulative tax at the start of each bracket. */
function accumulateBrackets(rows: BracketRow[]) {
  let previous = { atLeast: 0, baseTax: 0, rate: 0 };
  return rows.map((row) => {
    const atLeast = parseNumberCell(row.income_over);
    const baseTax =
      roundHalfUp((previous.baseTax + previous.rate * (atLeast - previous.atLeast)) * 100) / 100;
    previous = { atLeast, baseTax, rate: parseNumberCell(row.rate) };
    return previous;
  });
}

function readBrackets(row: RateRow, bracketRows: BracketRow[]) {
  const ownRows = bracketRows.filter(
    (bracket) =>
      bracket.jurisdiction_code === row.jurisdiction_code && row.effective_from.startsWith(bracket.tax_year),
  );
  return Object.fromEntries(
    groupRows(ownRows, (bracket) => bracket.filing_status).map((rows) => [
      rows[0].filing_status,
      accumulateBrackets(rows),
    ]),
  );
}

function readRates(row: RateRow, bracketRows: BracketRow[]) {
  const residentRate = parseOptionalNumberCell(row.resident_rate);
  const isSurcharge = row.method === 'state_tax_surcharge';
  const hasBrackets = row.method === 'marginal_brackets' || row.method === 'rate_by_income';
  const defaultExemption = row.tax_base === 'michigan_city_wages' ? MICHIGAN_MINIMUM_EXEMPTION : undefined;
  return {
    from: row.effective_from,
    resident: isSurcharge ? undefined : residentRate,
    nonresident: parseOptionalNumberCell(row.nonresident_rate) || undefined,
    brackets: hasBrackets ? readBrackets(row, bracketRows) : undefined,
    isRateByIncome: row.method === 'rate_by_income' || undefined,
    stateTaxSurcharge: isSurcharge ? residentRate : undefined,
    flatTax: parseOptionalNumberCell(row.annual_flat_tax) || undefined,
    exemption: parseOptionalNumberCell(row.exemption_amount) ?? defaultExemption,
    wageCap: parseOptionalNumberCell(row.annual_wage_cap),
    credit:
      row.credit_factor === ''
        ? undefined
        : { factor: parseNumberCell(row.credit_factor), limitRate: parseNumberCell(row.credit_limit_rate) },
  };
}

export function readLocalTax() {
  const taxBases = z.record(z.string(), z.looseObject({})).parse(readJson('local-tax/tax-bases.json'));
  const bracketRows = readCsv<keyof BracketRow>('local-tax/brackets.csv');
  const groups = groupRows(
    readCsv<keyof RateRow>('local-tax/rates.csv'),
    (row) => `${row.state_code}:${row.jurisdiction_type}:${row.tax_base}`,
  ).map((groupedRows) => ({
    stateCode: groupedRows[0].state_code,
    type: groupedRows[0].jurisdiction_type,
    taxBase: groupedRows[0].tax_base,
    ...taxBases[groupedRows[0].tax_base],
    jurisdictions: groupRows(groupedRows, (row) => row.jurisdiction_code).map((rows) => ({
      code: rows[0].jurisdiction_code,
      name: rows[0].name,
      schoolDistrict: rows[0].school_district || undefined,
      countyFips: rows[0].county_fips.split('|'),
      rates: rows.map((row) => readRates(row, bracketRows)),
    })),
  }));
  return { groups, newYork: readJson('local-tax/new-york.json') };
}
