import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { formatMoney } from '@/components/format';
import { PaycheckNotices } from '@/components/pay-summary/paycheck-notices';
import { ExplanationSheet, type EditTarget, type Explanation } from '@/components/paycheck';
import { PositionEditor } from '@/components/position/position-editor';
import { Deferred, IconButton, Screen, SelectButton } from '@/components/ui';
import type { TaxLocation } from '@/domain/tax/tax-location';
import { updateProfile } from '@/store/profile';

import { CalculatorLinks } from '../components/calculator-links';
import { ExtraHoursSheet, summarizeExtraHours } from '../components/extra-hours-sheet';
import { PayBreakdown } from '../components/pay-breakdown';
import { TakeHomeCard } from '../components/take-home-card';
import { TrialNotice } from '../components/trial-notice';
import { useCalculation } from '../hooks/use-calculation';
import { useTrialParams } from '../hooks/use-trial-params';
import { getPeriodSplit, PERIOD_TEXTS, type Period } from '../period';
import { resetTrial, updateTrial } from '../trial-store';

export function CalculatorScreen() {
  const navigation = useNavigation();
  const calculation = useCalculation();
  const { job, isProfileJob, payTable, paycheck } = calculation;
  const [period, setPeriod] = useState<Period>('paycheck');
  const [explanation, setExplanation] = useState<Explanation>();
  const [isEditingHours, setIsEditingHours] = useState(false);
  useTrialParams();
  useEffect(() => resetTrial, []);

  /** A local tax that the user's own job lacks is a fault of the profile, not a trial. */
  function fillLocalTaxGap(taxLocation: TaxLocation) {
    if (isProfileJob) updateProfile({ taxLocation });
    updateTrial({ job: isProfileJob ? undefined : { ...job, taxLocation } });
  }

  function editTarget(target: EditTarget) {
    if (target === 'hours') setIsEditingHours(true);
    else if (target !== 'position') navigation.navigate('Deductions', { section: target });
  }

  return (
    <Screen
      title="Calculator"
      summary={{
        label: PERIOD_TEXTS[period].takeHome,
        value: formatMoney(getPeriodSplit(calculation, period).net),
      }}
      actions={
        <>
          <IconButton
            icon="bookmark-outline"
            accessibilityLabel="Saved positions"
            onPress={() => navigation.navigate('Positions')}
          />
          <IconButton
            icon="share-outline"
            accessibilityLabel="Share a pay summary"
            onPress={() => navigation.navigate('ShareSummary', { paycheck })}
          />
        </>
      }
    >
      <TakeHomeCard calculation={calculation} period={period} onChangePeriod={setPeriod} />
      <PositionEditor
        value={job}
        payTable={payTable}
        onChange={(changedJob) => updateTrial({ job: changedJob })}
      >
        {(fieldStyle) => (
          <SelectButton
            label="Extra hours"
            valueText={summarizeExtraHours(paycheck.extraHours)}
            onPress={() => setIsEditingHours(true)}
            style={fieldStyle}
          />
        )}
      </PositionEditor>
      <Deferred>{!isProfileJob && <TrialNotice job={job} />}</Deferred>
      <PaycheckNotices job={job} paycheck={paycheck} onChangeTaxLocation={fillLocalTaxGap} />
      <Deferred>
        <PayBreakdown calculation={calculation} period={period} onExplain={setExplanation} />
      </Deferred>
      <CalculatorLinks calculation={calculation} />
      <ExtraHoursSheet
        isOpen={isEditingHours}
        onClose={() => setIsEditingHours(false)}
        calculation={calculation}
      />
      <ExplanationSheet
        explanation={explanation}
        onClose={() => setExplanation(undefined)}
        onEdit={editTarget}
        canEdit={(target) => target !== 'position'}
      />
    </Screen>
  );
}
