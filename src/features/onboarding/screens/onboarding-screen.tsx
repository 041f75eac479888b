import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

import { formatDollars, formatMoney } from '@/components/format';
import { formatGradeAndStep } from '@/components/position/position-texts';
import { Button, Column, Row, Screen, Text } from '@/components/ui';
import type { CivilDate } from '@/domain/dates/civil-date';
import { getNextPayday } from '@/domain/dates/pay-dates';
import { calculateSalary } from '@/domain/pay/salary';
import { calculatePaycheckInYear } from '@/domain/paycheck/paycheck-sequence';
import { getPayTable } from '@/domain/tables/selectors';
import type { Tables } from '@/domain/tables/tables-schema';
import { useToday } from '@/store/clock';
import type { OnboardingDraft } from '@/store/onboarding';
import { useTables } from '@/store/tables/active-tables';
import { spacing } from '@/theme';

import { HomeStep } from '../components/home-step';
import { OnboardingHeader } from '../components/onboarding-header';
import { PositionStep } from '../components/position-step';
import { WithholdingStep } from '../components/withholding-step';
import { WorkplaceStep } from '../components/workplace-step';
import { resolveDraft, useOnboardingForm } from '../hooks/use-onboarding-form';
import { WORKPLACE_STEP_INDEX } from '../onboarding-form';

const STEPS = [
  {
    title: 'Know every paycheck',
    subtitle: 'Start with your grade and step, or with the ones in your job offer.',
    Step: PositionStep,
  },
  { title: 'Where do you work?', subtitle: 'Locality pay follows your duty station.', Step: WorkplaceStep },
  { title: 'Where do you live?', subtitle: 'This sets your state and local tax.', Step: HomeStep },
  { title: 'What comes out?', subtitle: 'Your filing status, pension and pay day.', Step: WithholdingStep },
] as const;

/** The salary until the tax location is known, and the take-home pay afterwards. */
function getLiveFigure(tables: Tables, draft: OnboardingDraft, today: CivilDate) {
  const result = draft.stepIndex > WORKPLACE_STEP_INDEX ? resolveDraft(draft) : undefined;
  if (result) {
    const paycheck = calculatePaycheckInYear(
      { tables, ...result },
      getNextPayday(today, draft.payrollProvider),
    );
    return { label: 'Take-home each paycheck', value: formatMoney(paycheck.net) };
  }
  const { annualRate, source } = calculateSalary(getPayTable(tables, today), draft.position);
  const workplaceText = draft.hasChosenWorkplace ? 'here' : 'in Rest of US';
  return {
    label: `${formatGradeAndStep(draft.position)} ${workplaceText}${source === 'special_rate' ? ', special rate' : ''}`,
    value: formatDollars(annualRate),
  };
}

export function OnboardingScreen() {
  const tables = useTables();
  const today = useToday();
  const { draft, errors, changeDraft, submitStep } = useOnboardingForm(STEPS.length);
  const { stepIndex } = draft;
  const { title, subtitle, Step } = STEPS[stepIndex] ?? STEPS[0];
  const liveFigure = getLiveFigure(tables, draft, today);
  const goBack = stepIndex > 0 ? () => changeDraft({ stepIndex: stepIndex - 1 }) : undefined;

  const handleBackPress = useEffectEvent(() => {
    goBack?.();
    return goBack !== undefined;
  });
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
    return () => subscription.remove();
  }, [isFocused]);

  return (
    <Screen
      scrollKey={stepIndex}
      header={<OnboardingHeader stepNumber={stepIndex + 1} stepCount={STEPS.length} onBack={goBack} />}
      footer={
        <>
          <Row justify="space-between" accessible aria-live="polite">
            <Text variant="caption" color="textMuted" style={{ flexShrink: 1 }}>
              {liveFigure.label}
            </Text>
            <Text variant="figure">{liveFigure.value}</Text>
          </Row>
          <Button
            label={stepIndex === STEPS.length - 1 ? 'See my paycheck' : 'Continue'}
            onPress={() => void submitStep()}
          />
        </>
      }
    >
      <Column gap={spacing.xs} style={{ marginTop: spacing.md }}>
        <Text variant="title" role="heading">
          {title}
        </Text>
        <Text color="textMuted">{subtitle}</Text>
      </Column>
      <Step draft={draft} errors={errors} payTable={getPayTable(tables, today)} onChange={changeDraft} />
    </Screen>
  );
}
