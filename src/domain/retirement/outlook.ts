import memoizeOne from 'memoize-one';

import { estimateSalaryHistory, projectSalaryPath } from '../career/career-pay';
import type { Career } from '../career/projection';
import type { SalaryPath } from '../career/salary-path';
import { addYears, countFullYearsBetween, type CivilDate } from '../dates/civil-date';
import { getAnniversary, getLaterDate } from '../dates/date-bounds';
import { getNextPayday } from '../dates/pay-dates';
import { roundCents, type Cents } from '../money/cents';
import type { PayInputs } from '../paycheck/paycheck';
import { calculatePaycheckInYear } from '../paycheck/paycheck-sequence';
import { calculateAnnuity, type Annuity, type SurvivorElection } from './annuity';
import { checkBirthDate, checkSeparationDate, checkServiceDate, MAXIMUM_WORKING_AGE } from './date-checks';
import { getDateAtAge, getFullEligibility, type Eligibility, type RetirementFacts } from './eligibility';
import { calculateHigh3 } from './high-3';
import type { RetirementSettings } from './retirement-settings';

/** What the retirement tools share, with every default resolved. */
export interface RetirementOutlook {
  inputs: PayInputs;
  career: Career;
  settings: RetirementSettings;
  facts: RetirementFacts;
  /** Recent and projected pay, with availability pay. */
  salaryPath: SalaryPath;
  fullEligibility: Eligibility;
  retirementDate: CivilDate;
  sickLeaveHours: number;
  survivorElection: SurvivorElection;
  /** What the paychecks before the next one contributed in its year. */
  yearToDateTsp: Cents;
}

/** `date` if it is still a possible separation date, otherwise `defaultDate` or today, whichever is later. */
export function resolveSeparationDate(
  date: CivilDate | undefined,
  defaultDate: CivilDate,
  facts: Partial<RetirementFacts>,
  today: CivilDate,
): CivilDate {
  return date && !checkSeparationDate(date, facts, today) ? date : getLaterDate(defaultDate, today);
}

/** The slow part of an outlook, which no retirement setting changes. */
const getPayOutlook = memoizeOne((inputs: PayInputs, career: Career, birthDate: CivilDate) => {
  const nextPayday = getNextPayday(career.today, inputs.profile.payrollProvider);
  return {
    salaryPath: [
      ...estimateSalaryHistory(career, inputs.tables.raiseHistory),
      ...projectSalaryPath(career, addYears(birthDate, MAXIMUM_WORKING_AGE)),
    ],
    yearToDateTsp: calculatePaycheckInYear(inputs, nextPayday).tsp.yearToDateContributions,
  };
});

/** Undefined until the profile has a possible birth date and service date. */
export function createRetirementOutlook(
  inputs: PayInputs,
  career: Career,
  settings: RetirementSettings,
  trackedSickLeaveHours: number,
): RetirementOutlook | undefined {
  const { today, rules } = career;
  const { birthDate, serviceComputationDate, isSpecialCategory } = inputs.profile;
  const serviceDate = settings.retirementServiceDate ?? serviceComputationDate;
  if (
    !birthDate ||
    !serviceDate ||
    checkBirthDate(birthDate, today) ||
    checkServiceDate(serviceDate, birthDate)
  ) {
    return undefined;
  }

  const facts = { birthDate, serviceDate, isSpecialCategory, militaryYears: settings.militaryYears };
  const fullEligibility = getFullEligibility(facts, rules);
  const isMarried = inputs.deductions.w4.filingStatus === 'married_joint';
  return {
    inputs,
    career,
    settings,
    facts,
    ...getPayOutlook(inputs, career, birthDate),
    fullEligibility,
    retirementDate: resolveSeparationDate(settings.retirementDate, fullEligibility.date, facts, today),
    sickLeaveHours: settings.sickLeaveHours ?? Math.max(0, trackedSickLeaveHours),
    survivorElection: settings.survivorElection ?? (isMarried ? 'full' : 'none'),
  };
}

/** A typed high-3 belongs to the retirement date; for another date it changes in proportion to the projection. */
export function estimateAnnuity(
  outlook: RetirementOutlook,
  separationDate: CivilDate,
  hasEarlyOffer = false,
): Annuity | undefined {
  const { facts, settings, salaryPath, sickLeaveHours, survivorElection } = outlook;
  const typedFactor = settings.high3
    ? settings.high3 / calculateHigh3(salaryPath, outlook.retirementDate)
    : 1;
  return calculateAnnuity(
    {
      facts,
      separationDate,
      high3: roundCents(calculateHigh3(salaryPath, separationDate) * typedFactor),
      sickLeaveHours,
      survivorElection,
      postponesStart: settings.postponesStart,
      hasEarlyOffer,
      monthlyBenefitAt62: settings.monthlyBenefitAt62,
    },
    outlook.career.rules,
  );
}

const LAST_COMPARED_AGE = 67;

/** The annuity for the retirement date, and for the birthday of each other age from the earliest immediate annuity. */
export function listAnnuitiesByAge(outlook: RetirementOutlook): Annuity[] {
  const { facts, career, retirementDate, fullEligibility } = outlook;
  const getAgeOn = (date: CivilDate) => countFullYearsBetween(facts.birthDate, date);
  const retirementAge = getAgeOn(retirementDate);
  const mraAge = getAgeOn(getDateAtAge(facts.birthDate, 'mra', career.rules));
  const firstAge = Math.min(retirementAge, mraAge, getAgeOn(fullEligibility.date));

  const annuities: Annuity[] = [];
  for (let age = firstAge; age <= Math.max(retirementAge, LAST_COMPARED_AGE); age++) {
    const date = age === retirementAge ? retirementDate : getAnniversary(facts.birthDate, age);
    const annuity = date >= career.today ? estimateAnnuity(outlook, date) : undefined;
    if (annuity) annuities.push(annuity);
  }
  return annuities;
}
