import type { ExtraHours } from '../../pay/extra-hours';
import { MAXIMUM_DEDUCTION_NAME_LENGTH } from '../../profile/deductions';
import type { DeductionCode, StatementLine } from '../statement';

export type StatementLayout = 'dfas' | 'nfc' | 'employee_express' | 'unknown';

/** `totals` follows the deductions; `ignored` is the employer's contributions and the remarks. */
export type Section = 'summary' | 'earnings' | 'deductions' | 'totals' | 'leave' | 'ignored';

/** The first matching pattern wins, so a specific label precedes the labels that it contains. */
type Patterns<Value> = readonly (readonly [Value, RegExp])[];

const LAYOUT_PATTERNS: Patterns<StatementLayout> = [
  ['dfas', /CIVILIAN LEAVE AND EARNINGS STATEMENT/],
  ['nfc', /STATEMENT OF EARNINGS AND LEAVE|\bAD-334\b|HOURS & GROSS PAY/],
  ['employee_express', /EMPLOYEE EXPRESS|YOUR PAY CONSISTS OF|CURRENT PPD/],
];

const SECTION_PATTERNS: Patterns<Section> = [
  [
    'ignored',
    /PAID BY (THE )?(GOV|EMPLOYER|AGENCY)|^(EMPLOYER|AGENCY|GOVERNMENT)\b.*(CONTRIBUTION|BENEFIT|PAID|TAXES|SHARE)|^(REMARKS|MESSAGES)\b/,
  ],
  ['earnings', /^(CURRENT |RETROACTIVE )?EARNINGS( AND DEDUCTIONS)?$/],
  [
    'deductions',
    /^((PRE|POST|AFTER|BEFORE)[- ]TAX |OTHER |EMPLOYEE )?(DEDUCTIONS|TAXES|WITHHOLDINGS)( \(?CONT(INUED|\.)?\)?)?$/,
  ],
  ['leave', /^(YEAR TO DATE )?LEAVE( STATUS| BALANCES)?$/],
  ['summary', /^(YOUR PAY CONSISTS OF|BASIC INFORMATION|TAX INFORMATION)/],
];

/** These lines get a fixed name, because the printed one can name a bank or a person. */
const OTHER_DEDUCTION_PATTERNS: Patterns<string> = [
  ['TSP loan', /(TSP|THRIFT).*LOAN/],
  ['Allotment', /ALLOT|CHKING|CHECKING|\bBANK\b|CREDIT UNION|\bFCU\b/],
  ['Union dues', /UNION|\bDUES\b/],
  ['Charity', /CHARIT|\bCFC\b/],
  ['Garnishment', /GARNISH|CHILD SUP|ALIMONY|\bLEVY\b/],
  ['Military deposit', /MILITARY|\bMIL DEP/],
  ['Long-term care', /LONG.TERM CARE|\bF?LTC/],
];

const DEDUCTION_PATTERNS: Patterns<DeductionCode> = [
  ['tsp_roth', /\bROTH\b/],
  ['tsp_traditional', /\bTSP\b|THRIFT/],
  ['fegli_options', /\bOPT.*FEGLI|FEGLI.*(\bOPT|STANDARD|ADDITIONAL|FAMILY)/],
  ['fegli_basic', /FEGLI|LIFE INS/],
  ['social_security', /OASDI|SOCIAL SECURITY/],
  ['medicare', /MEDICARE/],
  ['fers', /RETIRE|\bFERS\b/],
  ['federal_tax', /\bFED(ERAL)?\b.*(TAX|WITHH)|TAX,? FED/],
  ['local_tax', /\b(LOCAL|CITY|COUNTY)\b.*TAX|TAX,? LOC/],
  ['state_tax', /\b(STATE|ST)\b.*(TAX|WITHH)|TAX,? STATE/],
  ['dental_vision', /DENTAL.*VISION/],
  ['dental', /DENTAL/],
  ['vision', /\bVISION/],
  ['dependent_care_fsa', /(FSA|FLEXIBLE SPENDING).*\b(DC|DEP)|DEPENDENT CARE|\bDCFSA/],
  ['health_care_fsa', /FSA\b|FLEXIBLE SPENDING/],
  ['hsa', /\bHSA\b|HEALTH SAVINGS/],
  ['fehb', /FEHB|HEALTH (BENEFIT|INS)/],
];

/** Totals, rates, elections and employer contributions, whose labels resemble those of deductions. */
const NON_DEDUCTION_PATTERN =
  /TOTAL|^DEDUCTIONS$|WAGES|SALARY|\bRATE\b|CUMULATIVE|AMT\/%|BALANCE|TSP BASIC|MATCHING|EMPLOYER|\bAGENCY\b|\b(NAME|SSN|ADDRESS|ROUTING)\b/;

const HOURS_PATTERNS: Patterns<keyof ExtraHours> = [
  ['night', /NIGHT/],
  ['sunday', /SUNDAY/],
  ['holiday', /HOLIDAY (PREM|WORK)/],
  // An FLSA line repeats the hours of its overtime line.
  ['overtime', /^(?!.*FLSA).*OVERTIME/],
];

const TOTAL_PATTERNS: Patterns<'gross' | 'net' | 'deductions'> = [
  ['gross', /^(?!.*(YTD|YEAR|TAXABLE))(.*GROSS (PAY|EARNINGS)|(TOTAL )?GROSS:?$)/],
  ['net', /^(?!.*(YTD|YEAR)).*(NET PAY|TAKE.HOME PAY)/],
  ['deductions', /TOTAL DEDUCTIONS/],
];

function findMatch<Value>(patterns: Patterns<Value>, text: string): Value | undefined {
  return patterns.find(([, pattern]) => pattern.test(text))?.[0];
}

export const findLayout = (text: string) => findMatch(LAYOUT_PATTERNS, text);
export const findSection = (text: string) => findMatch(SECTION_PATTERNS, text);
export const findHoursKind = (label: string) => findMatch(HOURS_PATTERNS, label);
export const findTotalKind = (label: string) => findMatch(TOTAL_PATTERNS, label);

/** Drops every word with a digit, which removes item codes and account numbers. */
function cleanLabel(label: string): string {
  return label
    .split(' ')
    .filter((word) => !/\d/.test(word))
    .join(' ')
    .slice(0, MAXIMUM_DEDUCTION_NAME_LENGTH);
}

/** Undefined when `label` does not name a deduction. */
export function classifyDeduction(label: string): Omit<StatementLine, 'amount'> | undefined {
  if (NON_DEDUCTION_PATTERN.test(label)) return undefined;
  const otherLabel = findMatch(OTHER_DEDUCTION_PATTERNS, label);
  if (otherLabel) return { code: 'other', label: otherLabel };
  const code = findMatch(DEDUCTION_PATTERNS, label);
  return code ? { code } : { code: 'unclassified', label: cleanLabel(label) };
}
