import { formatDollars, formatMonthDay } from '@/components/format';
import { Disclosure, SwitchRow } from '@/components/ui';
import { CATCH_UP_AGE, getAgeAtYearEnd } from '@/domain/benefits/tsp';
import { getYear } from '@/domain/dates/civil-date';
import { toCents, type Cents } from '@/domain/money/cents';
import { MAXIMUM_ANNUAL_AMOUNT_CENTS } from '@/domain/profile/deductions';

import type { DraftProps } from '../hooks/use-deductions-draft';
import { AmountField } from './amount-field';
import { DraftBirthDateField } from './draft-birth-date-field';

/** The optional facts that decide when the annual limit is reached. */
export function TspLimitDetails({ draft }: DraftProps) {
  const { paycheck, payYear, rules } = draft;
  const { tsp } = draft.deductions;
  const { payDate } = paycheck.payday;
  const hasTypedAmount = tsp.yearToDate !== undefined && getYear(tsp.yearToDate.beforeDate) === payYear.year;
  const contributedSoFar = paycheck.tsp.yearToDateContributions;
  const rothThreshold = formatDollars(toCents(rules.tsp.rothCatchUpPriorYearWageThreshold));

  function changeYearToDate(amount: Cents | undefined) {
    const yearToDate = amount === undefined ? undefined : { amount, beforeDate: payDate };
    draft.changeDeductions({ tsp: { ...tsp, yearToDate } });
  }

  return (
    <Disclosure title="Year to date and catch-up" icon="calendar-outline">
      <SwitchRow
        title="I changed my TSP this year"
        subtitle={
          hasTypedAmount
            ? 'Earlier paychecks use the amount below.'
            : `Otherwise we count ${formatDollars(contributedSoFar)} so far.`
        }
        isOn={hasTypedAmount}
        onChange={(isOn) => changeYearToDate(isOn ? contributedSoFar : undefined)}
      />
      {hasTypedAmount && (
        <AmountField
          draft={draft}
          label="Contributed so far"
          hint={`Traditional plus Roth before ${formatMonthDay(payDate)}, from your last statement. Leave out the agency’s part.`}
          value={tsp.yearToDate?.beforeDate === payDate ? tsp.yearToDate.amount : contributedSoFar}
          onChange={changeYearToDate}
          maximum={MAXIMUM_ANNUAL_AMOUNT_CENTS}
        />
      )}
      <DraftBirthDateField draft={draft} />
      {getAgeAtYearEnd(draft.profile.birthDate, payYear.year) >= CATCH_UP_AGE && (
        <SwitchRow
          title={`I earned over ${rothThreshold} in ${payYear.year - 1}`}
          subtitle="If so, your catch-up contributions must be Roth."
          isOn={paycheck.tsp.isRothCatchUpRequired}
          onChange={(isRothCatchUpRequired) =>
            draft.changeDeductions({ tsp: { ...tsp, isRothCatchUpRequired } })
          }
        />
      )}
    </Disclosure>
  );
}
