import type { PretaxAccount } from '../benefits/pretax-accounts';
import type { AgencyContributions, TspAmounts, TspContributions } from '../benefits/tsp';
import type { Payday } from '../dates/pay-dates';
import { ZERO_CENTS, type Cents } from '../money/cents';
import type { ExtraHours } from '../pay/extra-hours';
import type { Position } from '../pay/position';
import type { Salary } from '../pay/salary';
import type { Deductions } from '../profile/deductions';
import type { Profile } from '../profile/profile';
import type { FederalRules } from '../tables/federal-rules-schema';
import type { Tables } from '../tables/tables-schema';
import type { DeductionCategory, DeductionLine, EarningsLine, PaycheckLine } from './lines';

export interface PayInputs {
  tables: Tables;
  profile: Profile;
  deductions: Deductions;
}

/** The totals of a calendar year that an annual limit depends on. */
export interface YearToDate extends Record<PretaxAccount, Cents> {
  gross: Cents;
  /** Gross pay without FLSA overtime. */
  cappedPay: Cents;
  ficaWages: Cents;
  /** Social Security, Medicare and FERS. */
  retirementContributions: Cents;
  tsp: TspAmounts;
}

export const START_OF_YEAR: YearToDate = {
  gross: ZERO_CENTS,
  cappedPay: ZERO_CENTS,
  ficaWages: ZERO_CENTS,
  retirementContributions: ZERO_CENTS,
  tsp: { traditional: ZERO_CENTS, roth: ZERO_CENTS },
  healthCareFsa: ZERO_CENTS,
  dependentCareFsa: ZERO_CENTS,
  hsa: ZERO_CENTS,
};

/** What every part of one paycheck's calculation reads. */
export interface PaycheckContext extends PayInputs {
  payday: Payday;
  /** The calendar year of the pay date. */
  year: number;
  rules: FederalRules;
  yearToDate: YearToDate;
}

export interface Paycheck {
  payday: Payday;
  /** The profile's position, at the next step once that increase is in effect. */
  position: Position;
  salary: Salary;
  hourlyRate: Cents;
  extraHours: ExtraHours;
  earnings: EarningsLine[];
  /** In display order: taxes, retirement, insurance, other. */
  deductions: DeductionLine[];
  gross: Cents;
  totals: Record<DeductionCategory, Cents>;
  /** Never negative. */
  net: Cents;
  /** By how much the elected deductions exceed the pay. The lines that were cut have `uncollected`. */
  shortfall: Cents;
  /** Basic pay plus payable availability pay: the base of FERS and TSP. */
  retirementBasicPay: Cents;
  tsp: TspContributions;
  agencyTsp: AgencyContributions;
  /** Including this paycheck. */
  yearToDate: YearToDate;
  /** The years of the tables that were used, which are earlier than the paycheck's when it has none. */
  years: { payTable: number; federalTax: number; stateTax: number };
}

/** The first line of `kind`. */
export function findLine<Kind extends PaycheckLine['kind']>(
  paycheck: Paycheck,
  kind: Kind,
): (PaycheckLine & { kind: Kind }) | undefined {
  const hasKind = (line: PaycheckLine): line is PaycheckLine & { kind: Kind } => line.kind === kind;
  const { earnings, deductions }: Record<'earnings' | 'deductions', PaycheckLine[]> = paycheck;
  return earnings.find(hasKind) ?? deductions.find(hasKind);
}

/** The sum of the lines of `kind`; 0 when there is none. */
export function sumLines(lines: readonly PaycheckLine[], kind: PaycheckLine['kind']): Cents {
  let total = 0;
  for (const line of lines) if (line.kind === kind) total += line.amount;
  return total as Cents;
}
