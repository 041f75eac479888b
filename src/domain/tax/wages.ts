import type { Cents } from '../money/cents';

/** The pay of one period and the deductions that some taxes leave out. */
export interface Wages {
  gross: Cents;
  traditionalTsp: Cents;
  /** FEHB, dental, vision, FSA and HSA. */
  pretaxBenefits: Cents;
}

interface WageBase {
  taxesTraditionalTsp: boolean;
  taxesPretaxFehb: boolean;
}

export const INCOME_TAX_WAGE_BASE: WageBase = { taxesTraditionalTsp: false, taxesPretaxFehb: false };
export const FICA_WAGE_BASE: WageBase = { taxesTraditionalTsp: true, taxesPretaxFehb: false };

export interface TaxableWages {
  gross: Cents;
  excludedTsp: Cents;
  excludedBenefits: Cents;
  amount: Cents;
}

export function calculateTaxableWages(wages: Wages, base: WageBase): TaxableWages {
  const excludedTsp = (base.taxesTraditionalTsp ? 0 : wages.traditionalTsp) as Cents;
  const excludedBenefits = (base.taxesPretaxFehb ? 0 : wages.pretaxBenefits) as Cents;
  const amount = Math.max(0, wages.gross - excludedTsp - excludedBenefits) as Cents;
  return { gross: wages.gross, excludedTsp, excludedBenefits, amount };
}
