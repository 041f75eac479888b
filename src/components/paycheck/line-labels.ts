import { formatCount, formatRate } from '@/components/format';
import type { LineCategory, PaycheckLine } from '@/domain/paycheck/lines';
import { filingStatusSchema, type FilingStatus, type RetirementPlan } from '@/domain/tables/common-schemas';
import type { LocalTax } from '@/domain/tax/local-tax';
import type { Tone } from '@/theme';

export const CATEGORY_TONES: Record<LineCategory, Tone> = {
  earnings: 'success',
  tax: 'warning',
  retirement: 'accent',
  insurance: 'violet',
  other: 'neutral',
};

export const FILING_STATUS_LABELS: Record<FilingStatus, string> = {
  single: 'Single',
  married_joint: 'Married filing jointly',
  head_household: 'Head of household',
};

/** The choices as Form W-4 words them. */
export const FILING_STATUS_OPTIONS = filingStatusSchema.options.map((value) => ({
  value,
  label: value === 'single' ? 'Single or married filing separately' : FILING_STATUS_LABELS[value],
}));

export const RETIREMENT_PLAN_LABELS: Record<RetirementPlan, { name: string; hired: string }> = {
  FERS: { name: 'FERS', hired: 'Hired before 2013' },
  FERS_RAE: { name: 'FERS-RAE', hired: 'Hired in 2013' },
  FERS_FRAE: { name: 'FERS-FRAE', hired: 'Hired 2014 or later' },
};

export const FEHB_ENROLLMENT_LABELS = { self: 'Self only', selfPlusOne: 'Self plus one', family: 'Family' };

/** The label of each kind, for when no line is at hand. */
export const LINE_KIND_LABELS: Record<PaycheckLine['kind'], string> = {
  basic_pay: 'Basic pay',
  availability_pay: 'Availability pay',
  overtime: 'Overtime',
  night: 'Night differential',
  sunday: 'Sunday premium',
  holiday: 'Holiday premium',
  premium_cap: 'Over the premium pay cap',
  federal_tax: 'Federal income tax',
  social_security: 'Social Security',
  medicare: 'Medicare',
  state_tax: 'State income tax',
  state_wage_tax: 'State wage tax',
  local_tax: 'Local income tax',
  fers: 'FERS pension',
  tsp_traditional: 'Traditional TSP',
  tsp_roth: 'Roth TSP',
  fehb: 'Health insurance',
  dental: 'Dental insurance',
  vision: 'Vision insurance',
  health_care_fsa: 'Health care FSA',
  dependent_care_fsa: 'Dependent care FSA',
  hsa: 'Health savings account',
  fegli_basic: 'FEGLI Basic',
  fegli_option_a: 'FEGLI Option A',
  fegli_option_b: 'FEGLI Option B',
  fegli_option_c: 'FEGLI Option C',
  other: 'Other deduction',
};

function getLocalTaxLabel({ jurisdiction, flatTax, amount }: LocalTax): string {
  if (!jurisdiction) return LINE_KIND_LABELS.local_tax;
  const isServicesTaxOnly = jurisdiction.group.stateCode === 'PA' && flatTax > 0 && flatTax === amount;
  return `${jurisdiction.name} ${isServicesTaxOnly ? 'services tax' : 'tax'}`;
}

export function getLineLabel(line: PaycheckLine): string {
  switch (line.kind) {
    case 'state_tax':
      return `${line.state.name} income tax`;
    case 'local_tax':
      return getLocalTaxLabel(line.tax);
    case 'state_wage_tax':
    case 'other':
      return line.name;
    default:
      return LINE_KIND_LABELS[line.kind];
  }
}

/** A few words beside the label, such as "10 hours · capped rate". */
export function getLineNote(line: PaycheckLine): string | undefined {
  if (line.uncollected) return 'pay runs out';
  switch (line.kind) {
    case 'overtime': {
      const isCapped = !line.premiumPay.flsaOvertime && line.rates.title5Overtime.isCapped;
      return `${formatCount(line.hours, 'hour')}${isCapped ? ' · capped rate' : ''}`;
    }
    case 'basic_pay':
    case 'night':
    case 'sunday':
    case 'holiday':
      return formatCount(line.hours, 'hour');
    case 'fers':
      return formatRate(line.rate);
    case 'tsp_traditional':
    case 'tsp_roth': {
      const { election, contributions } = line;
      if (contributions.isLimited) return 'limit reached';
      if (contributions.rothCatchUp > 0) return 'Roth catch-up';
      if (election.mode === 'amount') return undefined;
      return `${line.kind === 'tsp_roth' ? election.rothPercent : election.traditionalPercent}%`;
    }
    case 'social_security':
      return line.tax.taxedWages < line.wages.amount ? 'limit reached' : undefined;
    case 'federal_tax':
      return line.w4.isExempt ? 'exempt' : undefined;
    case 'state_tax':
      return line.method === 'annual_estimate' || line.method === 'federal_estimate' ? 'estimate' : undefined;
    default:
      return undefined;
  }
}
