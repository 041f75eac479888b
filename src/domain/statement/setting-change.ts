import type { CivilDate } from '../dates/civil-date';
import type { Cents } from '../money/cents';
import { changeStep } from '../pay/salary';
import type { PayInputs } from '../paycheck/paycheck';
import {
  DEFAULT_STATE_FORM,
  type Deductions,
  type FegliElection,
  type StateForm,
} from '../profile/deductions';
import { applyJob, type Profile } from '../profile/profile';
import type { FilingStatus, RetirementPlan } from '../tables/common-schemas';
import { getPayTable } from '../tables/selectors';

export type AmountSetting = 'dentalPremium' | 'visionPremium' | 'healthCareFsa' | 'dependentCareFsa' | 'hsa';

/** A new value for one setting of the profile or the deductions. */
export type SettingChange =
  | { kind: 'step'; step: number; periodStartDate: CivilDate }
  | { kind: 'fers'; retirementPlan: RetirementPlan; isSpecialCategory: boolean }
  | { kind: 'tsp_percent'; traditionalPercent: number; rothPercent: number }
  | { kind: 'tsp_amount'; traditionalAmount: Cents; rothAmount: Cents }
  | { kind: 'fehb'; premium: Cents }
  | { kind: 'amount'; setting: AmountSetting; amount: Cents }
  | { kind: 'fegli'; election: FegliElection }
  | { kind: 'filing_status'; filingStatus: FilingStatus; hasMultipleJobs: boolean }
  | { kind: 'federal_extra'; extraWithholding: Cents }
  | { kind: 'state_allowances'; stateCode: string; allowanceCount: number }
  | { kind: 'state_extra'; stateCode: string; extraWithholding: Cents }
  | { kind: 'other_deductions'; otherDeductions: Deductions['otherDeductions'] };

/** A period before the last step increase says nothing about the current step, so only the earlier one changes. */
function applyStep({ tables, profile }: PayInputs, step: number, periodStartDate: CivilDate): Profile {
  const { lastStepIncreaseDate, previousPosition, position, taxLocation } = profile;
  const payTable = getPayTable(tables, periodStartDate);
  if (lastStepIncreaseDate !== undefined && periodStartDate < lastStepIncreaseDate) {
    return { ...profile, previousPosition: changeStep(payTable, previousPosition ?? position, step) };
  }
  return applyJob(profile, { position: changeStep(payTable, position, step), taxLocation });
}

export function applySettingChange(inputs: PayInputs, change: SettingChange): PayInputs {
  const { profile, deductions } = inputs;
  const { tsp, fehb, w4, stateForms } = deductions;
  const changeDeductions = (changes: Partial<Deductions>) => ({
    ...inputs,
    deductions: { ...deductions, ...changes },
  });
  const changeStateForm = (stateCode: string, changes: Partial<StateForm>) =>
    changeDeductions({
      stateForms: {
        ...stateForms,
        [stateCode]: { ...DEFAULT_STATE_FORM, ...stateForms[stateCode], ...changes },
      },
    });

  switch (change.kind) {
    case 'step':
      return { ...inputs, profile: applyStep(inputs, change.step, change.periodStartDate) };
    case 'fers': {
      const { retirementPlan, isSpecialCategory } = change;
      return { ...inputs, profile: { ...profile, retirementPlan, isSpecialCategory } };
    }
    case 'tsp_percent': {
      const { traditionalPercent, rothPercent } = change;
      return changeDeductions({ tsp: { ...tsp, mode: 'percent', traditionalPercent, rothPercent } });
    }
    case 'tsp_amount': {
      const { traditionalAmount, rothAmount } = change;
      return changeDeductions({ tsp: { ...tsp, mode: 'amount', traditionalAmount, rothAmount } });
    }
    case 'fehb':
      return changeDeductions({
        fehb: { ...fehb, source: change.premium > 0 ? 'typed' : 'none', typedPremium: change.premium },
      });
    case 'amount':
      return changeDeductions({ [change.setting]: change.amount });
    case 'fegli':
      return changeDeductions({ fegli: change.election });
    case 'filing_status': {
      const { filingStatus, hasMultipleJobs } = change;
      return changeDeductions({ w4: { ...w4, filingStatus, hasMultipleJobs } });
    }
    case 'federal_extra':
      return changeDeductions({ w4: { ...w4, extraWithholding: change.extraWithholding } });
    case 'state_allowances':
      return changeStateForm(change.stateCode, { allowanceCount: change.allowanceCount });
    case 'state_extra':
      return changeStateForm(change.stateCode, { extraWithholding: change.extraWithholding });
    case 'other_deductions':
      return changeDeductions({ otherDeductions: change.otherDeductions });
  }
}
