import { StackActions, useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  DateField,
  MoneyField,
  Row,
  Screen,
  showToast,
  UnsavedChangesGuard,
} from '@/components/ui';
import { addYears } from '@/domain/dates/civil-date';
import { getPayPeriod } from '@/domain/dates/pay-periods';
import { MAXIMUM_STATEMENT_AMOUNT_CENTS } from '@/domain/statement/statement';
import { playSuccessHaptic } from '@/services/haptics';
import { useToday } from '@/store/clock';
import { saveStatement, useStatement } from '@/store/statements/statements';

import { ImportNotice, SumCheck } from '../components/editor-notices';
import { ExtraHoursFields, LeaveFields } from '../components/hours-fields';
import { LineFields } from '../components/line-fields';
import { useStatementForm, type StatementFormProps } from '../hooks/use-statement-form';
import { convertDraft, type StatementDraft } from '../statement-form';

const MAXIMUM_AGE_YEARS = 20;

const TOTAL_FIELDS = [
  { name: 'gross', label: 'Gross pay' },
  { name: 'net', label: 'Net pay' },
] as const;

function SummaryFields({ form: { draft, errors, changeField, trackField } }: StatementFormProps) {
  const today = useToday();
  return (
    <Card>
      <DateField
        label="Pay period end"
        value={draft.periodEnd ?? undefined}
        minimumDate={addYears(today, -MAXIMUM_AGE_YEARS)}
        maximumDate={getPayPeriod(today).endDate}
        error={errors.periodEnd?.message}
        onChange={(date) => changeField('periodEnd', date ?? null)}
        onErrorChange={trackField('periodEnd')}
      />
      <Row wrap align="flex-start">
        {TOTAL_FIELDS.map(({ name, label }) => (
          <MoneyField
            key={name}
            label={label}
            value={draft[name]}
            maximum={MAXIMUM_STATEMENT_AMOUNT_CENTS}
            error={errors[name]?.message}
            onChange={(amount) => changeField(name, amount)}
            onErrorChange={trackField(name)}
            style={styles.total}
          />
        ))}
      </Row>
    </Card>
  );
}

export function StatementEditorScreen() {
  const navigation = useNavigation();
  const { params } = useRoute<RouteProp<Pick<ReactNavigation.RootParamList, 'StatementEditor'>>>();
  const savedStatement = useStatement(params?.statementId);
  const parsedStatement = params?.parsedStatement;
  const form = useStatementForm(savedStatement, parsedStatement);
  const [isSaved, setIsSaved] = useState(false);
  const isNew = savedStatement === undefined;
  const statementId = form.draft.id;

  // An edited statement returns to its result through the guard; a new one has no result screen yet.
  useEffect(() => {
    if (isSaved && isNew) navigation.dispatch(StackActions.replace('StatementResult', { statementId }));
  }, [isSaved, isNew, navigation, statementId]);

  function storeDraft(draft: StatementDraft) {
    saveStatement(convertDraft(draft));
    playSuccessHaptic();
    setIsSaved(true);
  }

  function showFirstError({ periodEnd, gross, net }: typeof form.errors) {
    showToast((periodEnd ?? gross ?? net)?.message ?? 'Check the amounts.');
  }

  function submitForm() {
    if (form.hasInvalidText) showToast('Fix the field marked in red first.');
    else void form.handleSubmit(storeDraft, showFirstError)();
  }

  const hasEntries = form.isDirty || form.hasInvalidText || parsedStatement !== undefined;
  return (
    <Screen
      title={parsedStatement ? 'Review the lines' : 'Statement lines'}
      footer={
        <>
          <SumCheck amounts={form.draft} />
          <Button label="Save and compare" onPress={submitForm} />
        </>
      }
    >
      {parsedStatement && <ImportNotice statement={parsedStatement} />}
      <SummaryFields form={form} />
      <LineFields form={form} />
      <LeaveFields form={form} />
      <ExtraHoursFields form={form} />
      <UnsavedChangesGuard hasUnsavedChanges={hasEntries && !isSaved} isSaved={isSaved && !isNew} />
    </Screen>
  );
}

const styles = StyleSheet.create({ total: { flexGrow: 1, flexBasis: '40%' } });
