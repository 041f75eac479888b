import {
  formatCount,
  formatDate,
  formatDollarsChange,
  formatMoney,
  formatRelativeDay,
  formatWeekdayDate,
} from '@/components/format';
import { getUpcomingStep, type UpcomingStep } from '@/domain/career/upcoming-step';
import {
  addDays,
  countDaysBetween,
  getYear,
  toLocalDateTime,
  type CivilDate,
} from '@/domain/dates/civil-date';
import { DAYS_PER_PAY_PERIOD } from '@/domain/dates/pay-periods';
import { calculatePayYear } from '@/domain/paycheck/pay-year';
import type { Paycheck, PayInputs } from '@/domain/paycheck/paycheck';
import type { Entitlement } from '@/services/billing';
import type { WidgetColors, WidgetEntry, WidgetSummary } from '@/services/widget/widget';
import { getPremiumStatus } from '@/store/entitlement';
import { darkPalette, lightPalette, type Palette } from '@/theme/palette';

/** How long the widget stays right without the app being opened. */
const COVERED_DAY_COUNT = 90;

function getWidgetColors({ hero, text, textMuted, accent, success }: Palette): WidgetColors {
  return { background: hero, text, textMuted, accent, success };
}

const COLORS = { dark: getWidgetColors(darkPalette), light: getWidgetColors(lightPalette) };

function createPromptEntry(date: CivilDate, caption: string): WidgetEntry {
  return { date, paycheck: { label: 'Next paycheck', figure: 'GradeStep', caption } };
}

export function createEmptyWidgetSummary(today: CivilDate): WidgetSummary {
  return { colors: COLORS, entries: [createPromptEntry(today, 'Open the app to set up your pay')] };
}

function describePaycheck({ net, payday: { payDate } }: Paycheck, date: CivilDate, hidesAmounts: boolean) {
  const dateText = formatWeekdayDate(payDate);
  const relativeText = formatRelativeDay(payDate, date);
  return hidesAmounts
    ? { label: 'Next paycheck', figure: dateText, caption: `Pay day is ${relativeText}` }
    : { label: 'Next paycheck', figure: formatMoney(net), caption: `${dateText} · ${relativeText}` };
}

function describeStep(
  step: UpcomingStep,
  date: CivilDate,
  isPremium: boolean,
  hidesAmounts: boolean,
): WidgetEntry['stepIncrease'] {
  const label = 'Step increase';
  if (!isPremium)
    return { label, figure: 'Premium', caption: 'Unlock the countdown in the app', summary: '' };
  if (step.status !== 'scheduled') {
    return step.status === 'maximum_step'
      ? { label, figure: 'Step 10', caption: 'You’re at the maximum step', summary: 'Maximum step' }
      : { label, figure: 'Add a date', caption: 'Open the app to start the countdown', summary: '' };
  }
  const stepText = `Step ${step.nextStep}`;
  const remainingDays = countDaysBetween(date, step.eligibleDate);
  if (remainingDays <= 0)
    return {
      label: stepText,
      figure: 'Due now',
      caption: 'Open the app to confirm it',
      summary: `${stepText} is due`,
    };
  const daysText = formatCount(remainingDays, 'day');
  const raiseText = hidesAmounts ? '' : ` · ${formatDollarsChange(step.annualRaise)}`;
  return {
    label: stepText,
    figure: daysText,
    caption: formatDate(step.eligibleDate) + raiseText,
    summary: `${stepText} in ${daysText}`,
  };
}

interface WidgetOptions {
  today: CivilDate;
  entitlement: Entitlement;
  hidesAmounts: boolean;
}

/** One entry for each covered day, then a last one that asks for the app to be opened. */
export function createWidgetSummary(
  inputs: PayInputs,
  { today, entitlement, hidesAmounts }: WidgetOptions,
): WidgetSummary {
  const endDate = addDays(today, COVERED_DAY_COUNT);
  const years = new Set([getYear(today), getYear(addDays(endDate, DAYS_PER_PAY_PERIOD))]);
  const paychecks = [...years].flatMap((year) => calculatePayYear(inputs, year).paychecks);
  const step = getUpcomingStep(inputs.tables, inputs.profile, today);

  function createEntry(date: CivilDate): WidgetEntry {
    const paycheck = paychecks.find(({ payday }) => payday.payDate >= date);
    if (!paycheck || date === endDate) return createPromptEntry(date, 'Open the app to refresh');
    const isPremium = getPremiumStatus(entitlement, toLocalDateTime(date, 0).getTime()) === 'active';
    return {
      date,
      paycheck: describePaycheck(paycheck, date, hidesAmounts),
      stepIncrease: describeStep(step, date, isPremium, hidesAmounts),
    };
  }

  const laterEntries = Array.from({ length: COVERED_DAY_COUNT }, (_, index) =>
    createEntry(addDays(today, index + 1)),
  );
  return { colors: COLORS, entries: [createEntry(today), ...laterEntries] };
}
