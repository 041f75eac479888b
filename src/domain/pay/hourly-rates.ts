import { toCents, roundCents, type Cents } from '../money/cents';
import type { FederalRules } from '../tables/federal-rules-schema';
import { MAXIMUM_GRADE, MAXIMUM_STEP, type PayTable } from '../tables/pay-table-schema';
import type { Position } from './position';
import { calculateSalary, calculateTableRate, type Salary } from './salary';

export type PayRules = FederalRules['pay'];

/** 5 U.S.C. 5504(b): the hourly rate is rounded before anything multiplies it. */
export function calculateHourlyRate(rules: PayRules, annualRate: Cents): Cents {
  return roundCents(annualRate / rules.annualHoursDivisor);
}

export function calculateBiweeklyRate(rules: PayRules, annualRate: Cents): Cents {
  return roundCents(calculateHourlyRate(rules, annualRate) * rules.biweeklyHours);
}

export interface Title5OvertimeRate {
  rate: Cents;
  /** Time and a half of the employee's own hourly rate. */
  uncappedRate: Cents;
  /** Time and a half of the GS-10 step 1 hourly rate. */
  thresholdRate: Cents;
  isCapped: boolean;
}

/** 5 U.S.C. 5542(a): capped at the GS-10 step 1 overtime rate, but never below the employee's hourly rate. */
export function calculateTitle5OvertimeRate(
  rules: PayRules,
  annualRate: Cents,
  thresholdAnnualRate: Cents,
): Title5OvertimeRate {
  const hourlyRate = calculateHourlyRate(rules, annualRate);
  const uncappedRate = roundCents(hourlyRate * rules.overtimeMultiplier);
  const thresholdRate = roundCents(
    calculateHourlyRate(rules, thresholdAnnualRate) * rules.overtimeMultiplier,
  );
  const isCapped = uncappedRate > thresholdRate;
  const rate = isCapped ? (Math.max(thresholdRate, hourlyRate) as Cents) : uncappedRate;
  return { rate, uncappedRate, thresholdRate, isCapped };
}

export interface FlsaOvertime {
  totalRemuneration: Cents;
  totalHours: number;
  regularRate: Cents;
  halfTimeRate: Cents;
  amount: Cents;
}

/** 5 CFR 551.512: straight time plus half of the regular rate, which includes `otherPay` such as night pay. */
export function calculateFlsaOvertime(
  hourlyRate: Cents,
  basicHours: number,
  overtimeHours: number,
  otherPay: Cents,
): FlsaOvertime {
  const totalHours = basicHours + overtimeHours;
  const totalRemuneration = roundCents(hourlyRate * totalHours + otherPay);
  const regularRate = roundCents(totalRemuneration / totalHours);
  const halfTimeRate = roundCents(regularRate / 2);
  const amount = roundCents(overtimeHours * (hourlyRate + halfTimeRate));
  return { totalRemuneration, totalHours, regularRate, halfTimeRate, amount };
}

/** Everything that pricing premium hours needs. Resolve it once to price many pay periods. */
export interface PremiumRates {
  rules: PayRules;
  position: Position;
  hourlyRate: Cents;
  basicPay: Cents;
  title5Overtime: Title5OvertimeRate;
  nightRate: Cents;
  sundayRate: Cents;
  holidayRate: Cents;
  availabilityRate: Cents;
  /** The greater of the position's GS-15 step 10 rate and Executive Schedule level V (5 U.S.C. 5547). */
  capAnnualRate: Cents;
  biweeklyCap: Cents;
}

/** A caller that already has the position's `salary` passes it. */
export function resolvePremiumRates(
  payTable: PayTable,
  rules: PayRules,
  position: Position,
  { annualRate, scale }: Salary = calculateSalary(payTable, position),
): PremiumRates {
  const hourlyRate = calculateHourlyRate(rules, annualRate);
  const threshold = calculateTableRate(scale, rules.overtimeThresholdGrade, rules.overtimeThresholdStep);
  const capAnnualRate = Math.max(
    calculateTableRate(scale, MAXIMUM_GRADE, MAXIMUM_STEP).payableRate,
    toCents(payTable.executiveLevelV ?? 0),
  ) as Cents;
  return {
    rules,
    position,
    hourlyRate,
    basicPay: calculateBiweeklyRate(rules, annualRate),
    title5Overtime: calculateTitle5OvertimeRate(rules, annualRate, threshold.payableRate),
    nightRate: roundCents(hourlyRate * rules.nightDifferentialRate),
    sundayRate: roundCents(hourlyRate * rules.sundayPremiumRate),
    holidayRate: roundCents(hourlyRate * rules.holidayPremiumRate),
    availabilityRate: roundCents(hourlyRate * rules.availabilityPayRate),
    capAnnualRate,
    biweeklyCap: calculateBiweeklyRate(rules, capAnnualRate),
  };
}
