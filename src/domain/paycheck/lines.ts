import type { FegliCost } from '../benefits/fegli';
import type { FehbEnrollment } from '../benefits/fehb';
import type { PretaxAccount } from '../benefits/pretax-accounts';
import type { TspContributions } from '../benefits/tsp';
import type { Cents } from '../money/cents';
import type { PremiumRates } from '../pay/hourly-rates';
import type { PremiumPay } from '../pay/premium-pay';
import type { StateForm, TspElection, W4 } from '../profile/deductions';
import type { RetirementPlan } from '../tables/common-schemas';
import type { State, StateTaxFormula } from '../tables/state-tax-schema';
import type { FederalWithholding } from '../tax/federal-tax';
import type { MedicareTax, SocialSecurityTax } from '../tax/fica';
import type { LocalTax } from '../tax/local-tax';
import type { StateTax } from '../tax/state-formula';
import type { TaxableWages } from '../tax/wages';

export type DeductionCategory = 'tax' | 'retirement' | 'insurance' | 'other';
export type LineCategory = 'earnings' | DeductionCategory;

interface Line<Kind extends string, Category extends LineCategory> {
  /** Unique in a paycheck and the same in every paycheck. It equals `kind`, with a suffix where a kind can repeat. */
  id: string;
  kind: Kind;
  category: Category;
  /** Not negative, except on the `premium_cap` line. */
  amount: Cents;
  /** The part of a deduction that the pay could not cover; it is not in `amount`. */
  uncollected?: Cents;
}

export interface BasicPayLine extends Line<'basic_pay', 'earnings'> {
  annualRate: Cents;
  annualHours: number;
  hourlyRate: Cents;
  hours: number;
}

export interface PremiumLine extends Line<
  'availability_pay' | 'overtime' | 'night' | 'sunday' | 'holiday' | 'premium_cap',
  'earnings'
> {
  hours: number;
  rates: PremiumRates;
  premiumPay: PremiumPay;
}

export interface FederalTaxLine extends Line<'federal_tax', 'tax'> {
  wages: TaxableWages;
  w4: W4;
  withholding: FederalWithholding;
  /** The territory whose tax payroll withholds in place of this one. */
  replacedBy: State | undefined;
}

export interface SocialSecurityLine extends Line<'social_security', 'tax'> {
  wages: TaxableWages;
  tax: SocialSecurityTax;
}

export interface MedicareLine extends Line<'medicare', 'tax'> {
  wages: TaxableWages;
  tax: MedicareTax;
}

export interface StateTaxLine extends Line<'state_tax', 'tax'> {
  state: State;
  form: StateForm;
  /** The last three are for a territory without a payroll formula. */
  method: 'formula' | 'no_wage_tax' | 'typed' | 'annual_estimate' | 'federal_estimate';
  formula: StateTaxFormula | undefined;
  tax: StateTax | undefined;
}

/** A separate state tax on wages, such as Oregon's transit tax. */
export interface StateWageTaxLine extends Line<'state_wage_tax', 'tax'> {
  name: string;
  wages: TaxableWages;
  rate: number;
}

export interface LocalTaxLine extends Line<'local_tax', 'tax'> {
  tax: LocalTax;
}

export interface FersLine extends Line<'fers', 'retirement'> {
  plan: RetirementPlan;
  isSpecialCategory: boolean;
  basicPay: Cents;
  rate: number;
}

export interface TspLine extends Line<'tsp_traditional' | 'tsp_roth', 'retirement'> {
  basicPay: Cents;
  election: TspElection;
  contributions: TspContributions;
}

export interface FehbLine extends Line<'fehb', 'insurance'> {
  /** Undefined for a typed premium. */
  enrollment: FehbEnrollment | undefined;
}

export type FedvipLine = Line<'dental' | 'vision', 'insurance'>;

export interface AccountLine extends Line<'health_care_fsa' | 'dependent_care_fsa' | 'hsa', 'insurance'> {
  account: PretaxAccount;
  elected: Cents;
  annualLimit: Cents;
  /** Before this paycheck. */
  yearToDateContributions: Cents;
}

export interface FegliLine extends Line<
  'fegli_basic' | 'fegli_option_a' | 'fegli_option_b' | 'fegli_option_c',
  'insurance'
> {
  /** The annual rate, with availability pay. */
  insuredSalary: Cents;
  /** Undefined without a birth date; the youngest band then applies. */
  age: number | undefined;
  cost: FegliCost;
}

export interface OtherDeductionLine extends Line<'other', 'other'> {
  name: string;
}

export type EarningsLine = BasicPayLine | PremiumLine;

export type DeductionLine =
  | FederalTaxLine
  | SocialSecurityLine
  | MedicareLine
  | StateTaxLine
  | StateWageTaxLine
  | LocalTaxLine
  | FersLine
  | TspLine
  | FehbLine
  | FedvipLine
  | AccountLine
  | FegliLine
  | OtherDeductionLine;

export type PaycheckLine = EarningsLine | DeductionLine;
