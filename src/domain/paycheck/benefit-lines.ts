import {
  calculateFegliBasic,
  calculateFegliOptionA,
  calculateFegliOptionB,
  calculateFegliOptionC,
  getFegliAge,
  type FegliCost,
} from '../benefits/fegli';
import { findFehbEnrollment } from '../benefits/fehb';
import { getAccountLimit, type PretaxAccount } from '../benefits/pretax-accounts';
import { getAgeAtYearEnd, type TspContributions } from '../benefits/tsp';
import { roundCents, type Cents } from '../money/cents';
import type { AccountLine, DeductionLine, FegliLine, FersLine, TspLine } from './lines';
import type { PaycheckContext } from './paycheck';

function createAccountLine(
  context: PaycheckContext,
  kind: AccountLine['kind'],
  account: PretaxAccount,
): AccountLine {
  const { rules, deductions, profile, year, yearToDate } = context;
  const annualLimit = getAccountLimit(
    rules,
    account,
    deductions.hsaCoverage,
    getAgeAtYearEnd(profile.birthDate, year),
  );
  const elected = deductions[account];
  const yearToDateContributions = yearToDate[account];
  const amount = Math.min(elected, Math.max(0, annualLimit - yearToDateContributions)) as Cents;
  return {
    id: kind,
    kind,
    category: 'insurance',
    amount,
    account,
    elected,
    annualLimit,
    yearToDateContributions,
  };
}

/** FEHB, dental, vision, FSA and HSA: the deductions that reduce both income tax and FICA wages. */
export function createPretaxBenefitLines(context: PaycheckContext): DeductionLine[] {
  const { fehb, dentalPremium, visionPremium, healthCareFsa, dependentCareFsa, hsa } = context.deductions;
  const lines: DeductionLine[] = [];
  if (fehb.source !== 'none') {
    // New premiums start with the first full pay period of January, as the leave year does.
    const enrollment =
      fehb.source === 'plan'
        ? findFehbEnrollment(context.tables, fehb.enrollmentCode, context.payday.period.leaveYear)
        : undefined;
    const amount = enrollment?.premium ?? fehb.typedPremium;
    lines.push({ id: 'fehb', kind: 'fehb', category: 'insurance', amount, enrollment });
  }
  if (dentalPremium > 0)
    lines.push({ id: 'dental', kind: 'dental', category: 'insurance', amount: dentalPremium });
  if (visionPremium > 0)
    lines.push({ id: 'vision', kind: 'vision', category: 'insurance', amount: visionPremium });
  if (healthCareFsa > 0) lines.push(createAccountLine(context, 'health_care_fsa', 'healthCareFsa'));
  if (dependentCareFsa > 0) lines.push(createAccountLine(context, 'dependent_care_fsa', 'dependentCareFsa'));
  if (hsa > 0) lines.push(createAccountLine(context, 'hsa', 'hsa'));
  return lines;
}

export function createFegliLines(context: PaycheckContext, insuredSalary: Cents): FegliLine[] {
  const { hasBasic, hasOptionA, optionBMultiple, optionCMultiple } = context.deductions.fegli;
  if (!hasBasic) return [];

  const rules = context.rules.fegli;
  const { birthDate } = context.profile;
  const bandAge = getFegliAge(birthDate, context.payday.period.startDate);
  const age = birthDate === undefined ? undefined : bandAge;
  const lines: FegliLine[] = [];
  const addLine = (kind: FegliLine['kind'], cost: FegliCost) =>
    lines.push({ id: kind, kind, category: 'insurance', amount: cost.premium, insuredSalary, age, cost });

  addLine('fegli_basic', calculateFegliBasic(rules, insuredSalary));
  if (hasOptionA) addLine('fegli_option_a', calculateFegliOptionA(rules, bandAge));
  if (optionBMultiple > 0) {
    addLine('fegli_option_b', calculateFegliOptionB(rules, bandAge, optionBMultiple, insuredSalary));
  }
  if (optionCMultiple > 0) addLine('fegli_option_c', calculateFegliOptionC(rules, bandAge, optionCMultiple));
  return lines;
}

/** 5 U.S.C. 8422(a). */
export function createFersLine({ rules, profile }: PaycheckContext, basicPay: Cents): FersLine {
  const { retirementPlan: plan, isSpecialCategory } = profile;
  const rate = rules.fersContribution[isSpecialCategory ? 'specialCategory' : 'regular'][plan];
  const amount = roundCents(basicPay * rate);
  return {
    id: 'fers',
    kind: 'fers',
    category: 'retirement',
    amount,
    plan,
    isSpecialCategory,
    basicPay,
    rate,
  };
}

/** An elected contribution keeps its line, at 0, after the annual limit stops it. */
export function createTspLines(
  context: PaycheckContext,
  basicPay: Cents,
  contributions: TspContributions,
): TspLine[] {
  const election = context.deductions.tsp;
  const lines: TspLine[] = [];
  const addLine = (kind: TspLine['kind'], amount: Cents) =>
    lines.push({ id: kind, kind, category: 'retirement', amount, basicPay, election, contributions });

  if (contributions.elected.traditional > 0) addLine('tsp_traditional', contributions.traditional);
  if (contributions.elected.roth > 0 || contributions.roth > 0) addLine('tsp_roth', contributions.roth);
  return lines;
}
