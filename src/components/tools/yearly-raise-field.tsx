import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { formatPercent } from '@/components/format';
import { Button, NumberField, SelectButton, Sheet } from '@/components/ui';
import { MAXIMUM_YEARLY_RAISE_PERCENT } from '@/domain/career/career-settings';
import { careerRecord, updateCareerSettings } from '@/store/planning/career';

import { RecentRaiseChips } from './recent-raise-chips';

/** Edits the January raise that Career and every tool assume. */
export function YearlyRaiseField(buttonProps: { variant?: 'inset' | 'card'; style?: StyleProp<ViewStyle> }) {
  const [isOpen, setIsOpen] = useState(false);
  const raisePercent = careerRecord.useSelector((settings) => settings.yearlyRaisePercent);
  const changeRaise = (yearlyRaisePercent: number) => updateCareerSettings({ yearlyRaisePercent });
  return (
    <>
      <SelectButton
        {...buttonProps}
        label="Yearly raise"
        valueText={formatPercent(raisePercent)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Yearly raise"
        subtitle="Career and the tools all use it. At 0%, they show today’s pay tables."
      >
        <NumberField
          label="Raise each January"
          unit="%"
          value={raisePercent}
          onChange={changeRaise}
          maximum={MAXIMUM_YEARLY_RAISE_PERCENT}
        />
        <RecentRaiseChips value={raisePercent} onChange={changeRaise} />
        <Button label="Done" onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}

/** The assumption about future pay, in the words that every tool uses. */
export function describeYearlyRaise(yearlyRaisePercent: number, payTableYear: number): string {
  return yearlyRaisePercent === 0
    ? `Pay stays on the ${payTableYear} tables, with no January raises.`
    : `The ${payTableYear} pay tables and the pay cap rise ${formatPercent(yearlyRaisePercent)} each January.`;
}
