import { roundToWholeDollars, ZERO_CENTS, type Cents } from '../money/cents';
import { findLine, type PayInputs } from '../paycheck/paycheck';
import { MAXIMUM_FEGLI_MULTIPLE, type FegliElection } from '../profile/deductions';
import { filingStatusSchema, retirementPlanSchema } from '../tables/common-schemas';
import { MAXIMUM_STEP } from '../tables/pay-table-schema';
import type { ComparisonRow, RowCode, StatementComparison } from './compare-statement';
import type { AmountSetting, SettingChange } from './setting-change';
import type { Statement } from './statement';

const MAXIMUM_SEARCHED_ALLOWANCE_COUNT = 10;

const AMOUNT_SETTINGS: Partial<Record<RowCode, AmountSetting>> = {
  dental: 'dentalPremium',
  vision: 'visionPremium',
  health_care_fsa: 'healthCareFsa',
  dependent_care_fsa: 'dependentCareFsa',
  hsa: 'hsa',
};

export interface CauseContext {
  inputs: PayInputs;
  statement: Statement;
  comparison: StatementComparison;
}

function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

function getStatementAmount({ comparison }: CauseContext, code: RowCode): Cents {
  return comparison.rows.find((row) => row.code === code)?.statementAmount ?? ZERO_CENTS;
}

function listTspChanges(context: CauseContext): SettingChange[] {
  const traditional = getStatementAmount(context, 'tsp_traditional');
  const roth = getStatementAmount(context, 'tsp_roth');
  const getPercent = (amount: Cents) =>
    Math.round((100 * amount) / context.comparison.paycheck.retirementBasicPay);
  return [
    { kind: 'tsp_percent', traditionalPercent: getPercent(traditional), rothPercent: getPercent(roth) },
    {
      kind: 'tsp_amount',
      traditionalAmount: roundToWholeDollars(traditional),
      rothAmount: roundToWholeDollars(roth),
    },
  ];
}

/** Elections with the fewest changed options come first. The options are priced by age, so they need a birth date. */
function listFegliChanges(context: CauseContext): SettingChange[] {
  const { profile, deductions } = context.inputs;
  const hasBasic = getStatementAmount(context, 'fegli_basic') > 0;
  const hasOptions = getStatementAmount(context, 'fegli_options') > 0;
  if (!hasOptions) {
    return [
      { kind: 'fegli', election: { hasBasic, hasOptionA: false, optionBMultiple: 0, optionCMultiple: 0 } },
    ];
  }
  if (profile.birthDate === undefined) return [];

  const countChangedOptions = (election: FegliElection) =>
    (['hasOptionA', 'optionBMultiple', 'optionCMultiple'] as const).filter(
      (option) => election[option] !== deductions.fegli[option],
    ).length;
  const multiples = listIntegers(0, MAXIMUM_FEGLI_MULTIPLE);
  return [false, true]
    .flatMap((hasOptionA) =>
      multiples.flatMap((optionBMultiple) =>
        multiples.map((optionCMultiple) => ({ hasBasic, hasOptionA, optionBMultiple, optionCMultiple })),
      ),
    )
    .sort((left, right) => countChangedOptions(left) - countChangedOptions(right))
    .map((election) => ({ kind: 'fegli', election }));
}

/** Extra withholding is elected in whole dollars; with cents it would fit any difference. */
function listFederalChanges({ inputs }: CauseContext, { difference }: ComparisonRow): SettingChange[] {
  return [
    ...[false, true].flatMap((hasMultipleJobs) =>
      filingStatusSchema.options.map((filingStatus): SettingChange => ({
        kind: 'filing_status',
        filingStatus,
        hasMultipleJobs,
      })),
    ),
    {
      kind: 'federal_extra',
      extraWithholding: roundToWholeDollars(inputs.deductions.w4.extraWithholding + difference),
    },
  ];
}

function listStateChanges({ comparison }: CauseContext, { difference }: ComparisonRow): SettingChange[] {
  const line = findLine(comparison.paycheck, 'state_tax');
  if (!line) return [];
  const stateCode = line.state.code;
  return [
    ...listIntegers(0, MAXIMUM_SEARCHED_ALLOWANCE_COUNT).map((allowanceCount): SettingChange => ({
      kind: 'state_allowances',
      stateCode,
      allowanceCount,
    })),
    {
      kind: 'state_extra',
      stateCode,
      extraWithholding: roundToWholeDollars(line.form.extraWithholding + difference),
    },
  ];
}

/** Empty when the user already has other deductions, whose names must not be overwritten. */
function listOtherDeductionChanges({ inputs, statement }: CauseContext): SettingChange[] {
  if (inputs.deductions.otherDeductions.length > 0) return [];
  const otherDeductions = statement.lines
    .filter(({ code }) => code === 'other' || code === 'unclassified')
    .map(({ label = '', amount }, index) => ({ id: `${statement.id}-${index}`, name: label, amount }));
  return [{ kind: 'other_deductions', otherDeductions }];
}

/** The changes that might explain `row`, most likely first. They are neither validated nor confirmed. */
export function listCandidateChanges(context: CauseContext, row: ComparisonRow): SettingChange[] {
  const amount = row.statementAmount ?? ZERO_CENTS;
  switch (row.code) {
    case 'gross': {
      const periodStartDate = context.comparison.paycheck.payday.period.startDate;
      return listIntegers(1, MAXIMUM_STEP).map((step) => ({ kind: 'step', step, periodStartDate }));
    }
    case 'fers':
      return [false, true].flatMap((isSpecialCategory) =>
        retirementPlanSchema.options.map((retirementPlan) => ({
          kind: 'fers',
          retirementPlan,
          isSpecialCategory,
        })),
      );
    case 'tsp_traditional':
    case 'tsp_roth':
      return listTspChanges(context);
    case 'fehb':
      return [{ kind: 'fehb', premium: amount }];
    case 'fegli_basic':
    case 'fegli_options':
      return listFegliChanges(context);
    case 'federal_tax':
      return listFederalChanges(context, row);
    case 'state_tax':
      return listStateChanges(context, row);
    case 'other':
      return listOtherDeductionChanges(context);
    default: {
      const setting = AMOUNT_SETTINGS[row.code];
      return setting ? [{ kind: 'amount', setting, amount }] : [];
    }
  }
}
