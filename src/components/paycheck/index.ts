export * from './explain-line';
export * from './explain-salary';
export type { DeductionSection, EditTarget, Explanation } from './explanation';
export * from './explanation-sheet';
export * from './line-labels';
export * from './line-row';
export * from './shortfall-notice';
