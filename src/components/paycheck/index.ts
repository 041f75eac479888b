// Named exports let Metro defer each module until its first use; `export *` would evaluate them all.
export { explainLine, explainLineTotal } from './explain-line';
export { explainSalary, getSpecialRateName, type SalaryPart } from './explain-salary';
export type { DeductionSection, EditTarget, Explanation } from './explanation';
export { ExplanationSheet } from './explanation-sheet';
export {
  CATEGORY_TONES,
  FEHB_ENROLLMENT_LABELS,
  FILING_STATUS_LABELS,
  FILING_STATUS_OPTIONS,
  LINE_KIND_LABELS,
  RETIREMENT_PLAN_LABELS,
  getLineLabel,
} from './line-labels';
export { LineRow } from './line-row';
export { ShortfallNotice } from './shortfall-notice';
