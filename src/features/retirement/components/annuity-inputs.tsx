import { formatAmount, formatRate } from '@/components/format';
import { Card, MoneyField, SelectField, SwitchRow } from '@/components/ui';
import { roundToWholeDollars, ZERO_CENTS } from '@/domain/money/cents';
import type { Annuity } from '@/domain/retirement/annuity';
import { calculateHigh3 } from '@/domain/retirement/high-3';
import type { RetirementOutlook } from '@/domain/retirement/outlook';
import { RETIREMENT_LIMITS } from '@/domain/retirement/retirement-settings';
import { updateRetirementSettings } from '@/store/planning/retirement';
import { useLeaveBalances } from '@/store/trackers/leave';

import { LeaveHoursField } from './leave-hours-field';
import { FactsRow, RetirementDateField, SocialSecurityField } from './shared-inputs';

const SURVIVOR_LABELS = [
  ['full', 'Full'],
  ['partial', 'Partial'],
  ['none', 'None'],
] as const;

export function AnnuityInputs({
  outlook,
  annuity,
}: {
  outlook: RetirementOutlook;
  annuity: Annuity | undefined;
}) {
  const { settings, career } = outlook;
  const projectedHigh3 = roundToWholeDollars(calculateHigh3(outlook.salaryPath, outlook.retirementDate));
  const survivorOptions = SURVIVOR_LABELS.map(([value, label]) => {
    const { reduction, survivorFraction } = career.rules.retirement.survivorElections[value];
    const description =
      reduction === 0
        ? 'Payments end with your life'
        : `You get ${formatRate(reduction)} less; your spouse gets ${formatRate(survivorFraction)}`;
    return { value, label, description };
  });

  return (
    <Card>
      <RetirementDateField outlook={outlook} />
      {annuity?.canPostpone && (
        <SwitchRow
          title="Postpone the start"
          subtitle="Wait for payments to begin, and avoid the age reduction."
          isOn={settings.postponesStart}
          onChange={(postponesStart) => updateRetirementSettings({ postponesStart })}
        />
      )}
      <MoneyField
        label="High-3 salary"
        hint="The average of your three best years. Leave it blank to use the projection."
        placeholder={`${formatAmount(projectedHigh3).replace('.00', '')} projected`}
        value={settings.high3 ?? ZERO_CENTS}
        onChange={(high3) => updateRetirementSettings({ high3: high3 || undefined })}
        maximum={RETIREMENT_LIMITS.high3}
      />
      <LeaveHoursField
        label="Sick leave at retirement"
        typedHours={settings.sickLeaveHours}
        trackedHours={useLeaveBalances().sickHours}
        trackedDescription="of sick leave today"
        maximum={RETIREMENT_LIMITS.sickLeaveHours}
        onChange={(sickLeaveHours) => updateRetirementSettings({ sickLeaveHours })}
      />
      <SocialSecurityField />
      <SelectField
        label="Survivor annuity"
        description="If you’re married, anything less than full needs your spouse’s consent."
        options={survivorOptions}
        value={outlook.survivorElection}
        onChange={(survivorElection) => updateRetirementSettings({ survivorElection })}
      />
      <FactsRow outlook={outlook} />
    </Card>
  );
}
