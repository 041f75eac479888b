import { toCents, roundCents, roundToWholeDollars, type Cents } from '../money/cents';
import {
  MAXIMUM_GRADE,
  MAXIMUM_STEP,
  type Locality,
  type PayTable,
  type SpecialRateTable,
} from '../tables/pay-table-schema';
import { getLocality } from './locality';
import type { Position } from './position';
import { listAppliedSpecialRates, matchSpecialRates, type SpecialRateMatch } from './special-rates';

const STEPS = Array.from({ length: MAXIMUM_STEP }, (_, index) => index + 1);
const GRADES = Array.from({ length: MAXIMUM_GRADE }, (_, index) => index + 1);

/** The tables that pay a position at any grade and step. */
export interface PayScale {
  payTable: PayTable;
  locality: Locality;
  /** The GS or the GL base rates. */
  baseRates: PayTable['baseRates'];
  specialRateTables: SpecialRateTable[];
}

export interface TableRate {
  baseRate: Cents;
  localityAdjustment: Cents;
  /** Base plus adjustment, before the cap. */
  localityRate: Cents;
  /** Present only when a special rate exceeds the locality rate; before the cap. */
  specialRate: { table: SpecialRateTable; rate: Cents } | undefined;
  /** Executive Schedule level IV. */
  cap: Cents;
  isCapped: boolean;
  payableRate: Cents;
}

export interface Salary {
  /** The SF-50 salary if the position has one, otherwise `tableRate.payableRate`. */
  annualRate: Cents;
  source: 'locality' | 'special_rate' | 'override';
  tableRate: TableRate;
  scale: PayScale;
  payTableYear: number;
  locality: Locality;
  /** The position's locality is not in the table, so Rest of US was used. */
  isLocalityFallback: boolean;
  /** `tableRate.baseRate` is a GL rate. */
  isLawEnforcementBase: boolean;
}

export function resolvePayScale(payTable: PayTable, position: Position): PayScale {
  return {
    payTable,
    locality: getLocality(payTable, position.localityCode),
    baseRates: position.isLawEnforcementOfficer ? payTable.lawEnforcementBaseRates : payTable.baseRates,
    specialRateTables: listAppliedSpecialRates(payTable, position),
  };
}

function getBaseRate(baseRates: PayTable['baseRates'], grade: number, step: number): Cents {
  const dollars = baseRates[grade - 1]?.[step - 1];
  if (dollars === undefined) throw new RangeError(`No base rate exists for grade ${grade}, step ${step}.`);
  return (dollars * 100) as Cents;
}

function getPercentOfRate(rate: number, percent: number): Cents {
  return roundToWholeDollars((rate * percent) / 100);
}

/** The uncapped rate of one special rate table, or undefined when it does not cover `grade` and `step`. */
function calculateSpecialRate(
  { payTable, locality, baseRates }: PayScale,
  table: SpecialRateTable,
  grade: number,
  step: number,
  baseExcess = 0,
): Cents | undefined {
  const row = table.grades.find((candidate) => candidate.grade === grade);
  if (!row || step > row.lastStep) return undefined;

  const publishedRate = row.rates?.[step - 1];
  if (publishedRate !== undefined) return (toCents(publishedRate) + baseExcess) as Cents;

  const lawEnforcementPercent = table.lawEnforcementPercentByLocality?.[locality.code];
  const rates = lawEnforcementPercent === undefined ? payTable.baseRates : baseRates;
  const baseRate = getBaseRate(rates, grade, step) + baseExcess;
  const increment = getBaseRate(rates, grade, 2) - getBaseRate(rates, grade, 1);
  const supplement =
    getPercentOfRate(baseRate, lawEnforcementPercent ?? row.supplementPercent ?? 0) +
    (row.supplementIncrements ?? 0) * increment;
  const localityAdjustment = table.addsLocalityPercent ? getPercentOfRate(baseRate, locality.percent) : 0;
  return (baseRate + supplement + localityAdjustment) as Cents;
}

/**
 * The higher of the locality rate and the special rates, at most level IV (5 U.S.C. 5304(g), 5305).
 * `baseExcess` extends the base rate of `step`, for an amount that is not on the table.
 */
export function calculateTableRate(scale: PayScale, grade: number, step: number, baseExcess = 0): TableRate {
  const baseRate = (getBaseRate(scale.baseRates, grade, step) + baseExcess) as Cents;
  const localityAdjustment = getPercentOfRate(baseRate, scale.locality.percent);
  const localityRate = (baseRate + localityAdjustment) as Cents;

  let highestRate = localityRate;
  let specialRate: TableRate['specialRate'];
  for (const table of scale.specialRateTables) {
    const rate = calculateSpecialRate(scale, table, grade, step, baseExcess);
    if (rate !== undefined && rate > highestRate) {
      highestRate = rate;
      specialRate = { table, rate };
    }
  }

  const cap = (scale.payTable.premiumCapAnnual * 100) as Cents;
  const isCapped = highestRate > cap;
  const payableRate = isCapped ? cap : highestRate;
  return { baseRate, localityAdjustment, localityRate, specialRate, cap, isCapped, payableRate };
}

export function calculateSalary(payTable: PayTable, position: Position): Salary {
  const { grade, step, salaryOverride } = position;
  const scale = resolvePayScale(payTable, position);
  const tableRate = calculateTableRate(scale, grade, step);
  const tableSource = tableRate.specialRate ? 'special_rate' : 'locality';
  return {
    annualRate: salaryOverride ?? tableRate.payableRate,
    source: salaryOverride === undefined ? tableSource : 'override',
    tableRate,
    scale,
    payTableYear: payTable.year,
    locality: scale.locality,
    isLocalityFallback: scale.locality.code !== position.localityCode,
    isLawEnforcementBase:
      position.isLawEnforcementOfficer && tableRate.baseRate !== getBaseRate(payTable.baseRates, grade, step),
  };
}

/** The table rates of steps 1 to 10. An SF-50 salary does not affect them. */
export function listGradeRates(scale: PayScale, grade: number): TableRate[] {
  return STEPS.map((step) => calculateTableRate(scale, grade, step));
}

/** Indexed `[grade - 1][step - 1]`. */
export function listRateGrid(scale: PayScale): TableRate[][] {
  return GRADES.map((grade) => listGradeRates(scale, grade));
}

/** The table rate for any base amount of `grade`, also one above step 10, as the two-step promotion rule needs. */
export function calculateRateForBase(scale: PayScale, grade: number, baseRate: Cents): TableRate {
  const step =
    STEPS.filter((candidate) => getBaseRate(scale.baseRates, grade, candidate) <= baseRate).at(-1) ?? 1;
  return calculateTableRate(scale, grade, step, baseRate - getBaseRate(scale.baseRates, grade, step));
}

/** Scales an SF-50 salary by `factor`. It stays under level IV unless it was above already. */
export function scaleSalaryOverride(payTable: PayTable, salaryOverride: Cents, factor: number): Cents {
  const cap = Math.max(toCents(payTable.premiumCapAnnual), salaryOverride);
  return roundCents(Math.min(cap, roundToWholeDollars(salaryOverride * factor)));
}

/** The position at another step of its grade. An SF-50 salary changes in proportion to the base rate. */
export function changeStep(payTable: PayTable, position: Position, step: number): Position {
  if (position.salaryOverride === undefined) return { ...position, step };
  const { baseRates } = resolvePayScale(payTable, position);
  const factor =
    getBaseRate(baseRates, position.grade, step) / getBaseRate(baseRates, position.grade, position.step);
  return {
    ...position,
    step,
    salaryOverride: scaleSalaryOverride(payTable, position.salaryOverride, factor),
  };
}

export interface SpecialRateOffer extends SpecialRateMatch {
  /** The annual rate with this table, after the cap. */
  annualRate: Cents;
}

/** The applied and the "may apply" tables that pay more than the locality rate at this grade and step, highest first. */
export function listSpecialRateOffers(payTable: PayTable, position: Position): SpecialRateOffer[] {
  const scale = resolvePayScale(payTable, position);
  return matchSpecialRates(payTable, position)
    .flatMap((match) => {
      const scaleWithTable = { ...scale, specialRateTables: [match.table] };
      const { specialRate, payableRate } = calculateTableRate(scaleWithTable, position.grade, position.step);
      return specialRate ? [{ ...match, annualRate: payableRate }] : [];
    })
    .sort((left, right) => right.annualRate - left.annualRate);
}
