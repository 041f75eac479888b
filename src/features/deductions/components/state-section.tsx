import { formatMoney } from '@/components/format';
import { getLineLabel } from '@/components/paycheck';
import { TaxLocationEditor } from '@/components/tax-location';
import {
  Card,
  CardHeader,
  ListGroup,
  ListRow,
  Notice,
  SectionHeader,
  SelectField,
  StepperRow,
  SwitchRow,
} from '@/components/ui';
import type { StateTaxLine } from '@/domain/paycheck/lines';
import { findLine } from '@/domain/paycheck/paycheck';
import { MAXIMUM_ALLOWANCE_COUNT, type StateForm } from '@/domain/profile/deductions';
import { getStateName } from '@/domain/tables/selectors';
import type { StateTaxFormula } from '@/domain/tables/state-tax-schema';
import { getWithholdingStateCode } from '@/domain/tax/tax-location';

import type { DraftProps } from '../hooks/use-deductions-draft';
import { AmountField } from './amount-field';
import { DeductionCard } from './deduction-card';

interface StateFieldsProps extends DraftProps {
  line: StateTaxLine;
  onChange: (changes: Partial<StateForm>) => void;
}

function FormulaFields({
  draft,
  line: { form },
  formula,
  onChange,
}: StateFieldsProps & { formula: StateTaxFormula }) {
  const { allowanceLabel, additionalAllowanceLabel } = formula;
  const scheduleOptions = Object.entries(formula.schedules).flatMap(([value, { label }]) =>
    label ? [{ value, label }] : [],
  );
  const defaultScheduleId = formula.defaultSchedule[draft.deductions.w4.filingStatus];
  return (
    <>
      {scheduleOptions.length > 1 && (
        <SelectField
          label="Withhold as"
          options={scheduleOptions}
          value={scheduleOptions.find(({ value }) => value === form.scheduleId)?.value ?? defaultScheduleId}
          onChange={(scheduleId) => onChange({ scheduleId })}
        />
      )}
      {allowanceLabel && (
        <StepperRow
          label={allowanceLabel}
          value={form.allowanceCount}
          maximum={MAXIMUM_ALLOWANCE_COUNT}
          onChange={(allowanceCount) => onChange({ allowanceCount })}
        />
      )}
      {additionalAllowanceLabel && (
        <StepperRow
          label={additionalAllowanceLabel}
          value={form.additionalAllowanceCount}
          maximum={MAXIMUM_ALLOWANCE_COUNT}
          onChange={(additionalAllowanceCount) => onChange({ additionalAllowanceCount })}
        />
      )}
      <AmountField
        draft={draft}
        label="Extra state withholding"
        unit="a paycheck"
        value={form.extraWithholding}
        onChange={(extraWithholding) => onChange({ extraWithholding })}
      />
    </>
  );
}

function TerritoryFields({ draft, line, onChange }: StateFieldsProps) {
  const { typedWithholding } = line.form;
  return (
    <>
      <SwitchRow
        title="Use the amount on my statement"
        isOn={typedWithholding !== undefined}
        onChange={(isOn) => onChange({ typedWithholding: isOn ? line.amount : undefined })}
      />
      {typedWithholding !== undefined && (
        <AmountField
          draft={draft}
          label="Tax each paycheck"
          value={typedWithholding}
          onChange={(amount) => onChange({ typedWithholding: amount })}
        />
      )}
    </>
  );
}

function StateTaxCard({ draft, line }: Omit<StateFieldsProps, 'onChange'>) {
  const { state, form, formula, method } = line;
  const changeForm = (changes: Partial<StateForm>) =>
    draft.changeDeductions({
      stateForms: { ...draft.deductions.stateForms, [state.code]: { ...form, ...changes } },
    });
  if (method === 'no_wage_tax') return <Notice tone="success" message={`${state.name} doesn’t tax wages.`} />;

  const hasFormula = method === 'formula' && formula !== undefined;
  const formDescription =
    formula?.certificate && `Copy the Form ${formula.certificate} that you gave payroll.`;
  const territoryDescription = `It replaces federal withholding. There is no payroll formula on file for ${state.name}, so the amount is an estimate until you type yours.`;
  return (
    <DeductionCard
      title={`${state.name} tax`}
      icon="flag-outline"
      description={hasFormula ? formDescription : territoryDescription}
      paycheck={draft.paycheck}
      kinds={['state_tax']}
    >
      {hasFormula ? (
        <FormulaFields key={state.code} draft={draft} line={line} formula={formula} onChange={changeForm} />
      ) : (
        <TerritoryFields key={state.code} draft={draft} line={line} onChange={changeForm} />
      )}
    </DeductionCard>
  );
}

export function StateSection({ draft }: DraftProps) {
  const { tables, paycheck } = draft;
  const { taxLocation } = draft.profile;
  const stateLine = findLine(paycheck, 'state_tax');
  const stateName = getStateName(tables, getWithholdingStateCode(tables, draft.payYear.year, taxLocation));
  const localLines = paycheck.deductions.filter(
    ({ kind }) => kind === 'local_tax' || kind === 'state_wage_tax',
  );
  return (
    <>
      <Card>
        <CardHeader title="Where you live and work" icon="location-outline" />
        <TaxLocationEditor
          value={taxLocation}
          onChange={(location) => draft.changeProfile({ taxLocation: location })}
          onErrorChange={draft.trackField('typedLocalPercent')}
        />
      </Card>
      {stateLine ? (
        <StateTaxCard draft={draft} line={stateLine} />
      ) : (
        <Notice message={`In ${stateName}, payroll withholds federal income tax only.`} />
      )}
      {localLines.length > 0 && (
        <>
          <SectionHeader title="Local tax each paycheck" />
          <ListGroup>
            {localLines.map((line) => (
              <ListRow key={line.id} title={getLineLabel(line)} value={formatMoney(line.amount)} />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}
