import { enterText, press } from '../../preview/actions';
import type { Scene } from '../scene';

const SAVINGS = 'deductions';
const INSURANCE = 'deductions?section=insurance';
const STATE = 'deductions?section=state';

export const scenes: Scene[] = [
  { name: 'deductions-savings', path: SAVINGS },
  {
    name: 'deductions-limit',
    path: SAVINGS,
    sample: 'nearRetirement',
    height: 1400,
    async prepare(page) {
      await press(page, 'Year to date and catch-up', /^I changed my TSP/, 'Dollar amount');
      await enterText(page, 'Traditional', '3000');
    },
  },
  {
    name: 'deductions-shortfall',
    path: SAVINGS,
    date: '2027-01-10',
    async prepare(page) {
      await press(page, 'Dollar amount');
      await enterText(page, 'Roth', '4000');
      await enterText(page, 'Traditional', 'abc');
    },
  },
  { name: 'deductions-unsaved', path: SAVINGS, prepare: (page) => press(page, 'Increase Roth', 'Back') },
  { name: 'deductions-insurance-empty', path: INSURANCE, sample: 'applicant' },
  {
    name: 'deductions-insurance',
    path: INSURANCE,
    sample: 'nearRetirement',
    date: '2027-01-10',
    height: 1950,
    async prepare(page) {
      await press(page, 'Increase Option C', 'Add a deduction');
      await enterText(page, 'Deduction 1', 'Union dues');
      await enterText(page, 'Union dues each paycheck', '22.50');
      await enterText(page, 'Health care FSA', '140');
    },
  },
  { name: 'deductions-w4', path: 'deductions?section=w4', sample: 'maryland', height: 1400 },
  { name: 'deductions-state', path: STATE, sample: 'maryland', height: 1050 },
  {
    name: 'deductions-state-gap',
    path: STATE,
    sample: 'applicant',
    height: 1250,
    async prepare(page) {
      await press(page, /^Home town/);
      await enterText(page, 'Town, county or ZIP code', 'riverside oh');
      await page
        .getByRole('radio', { name: /^Riverside, OH/ })
        .first()
        .click();
    },
  },
  {
    name: 'deductions-jurisdictions',
    path: STATE,
    sample: 'maryland',
    prepare: (page) => press(page, /^Home county/),
  },
  { name: 'pay-year-changes', path: 'pay-year', sample: 'nearRetirement', height: 1300 },
  { name: 'pay-year-paycheck', path: 'pay-year', prepare: (page) => press(page, /^Fri, Oct 9/) },
  {
    name: 'pay-year-explanation',
    path: 'pay-year',
    prepare: (page) => press(page, /^Fri, Oct 9/, /^Federal income tax/),
  },
  {
    name: 'explanation-state',
    path: 'calculator',
    sample: 'maryland',
    prepare: (page) => press(page, /^Maryland income tax/),
  },
  {
    name: 'explanation-local',
    path: 'calculator',
    sample: 'maryland',
    prepare: (page) => press(page, /^Montgomery County tax/),
  },
  {
    name: 'explanation-fegli',
    path: 'calculator',
    sample: 'nearRetirement',
    prepare: (page) => press(page, /^FEGLI Option B/),
  },
  { name: 'explanation-salary', path: 'calculator', prepare: (page) => press(page, /^Salary/) },
  {
    name: 'explanation-year',
    path: 'calculator',
    sample: 'nearRetirement',
    prepare: (page) => press(page, 'Year', /^Traditional TSP/),
  },
];
