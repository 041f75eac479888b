import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  CardHeader,
  Column,
  IconButton,
  ListGroup,
  ListRow,
  MoneyField,
  Notice,
  Row,
  Sheet,
  showToast,
  SwitchRow,
} from '@/components/ui';
import { ZERO_CENTS, type Cents } from '@/domain/money/cents';
import {
  DEDUCTION_CODES,
  MAXIMUM_LINE_COUNT,
  MAXIMUM_STATEMENT_AMOUNT_CENTS,
  type DeductionCode,
  type StatementLine,
} from '@/domain/statement/statement';
import { spacing } from '@/theme';

import type { StatementFormProps } from '../hooks/use-statement-form';
import { CODE_LABELS, getStatementLineLabel } from '../line-texts';

const SELECTABLE_CODES = DEDUCTION_CODES.filter((code) => code !== 'unclassified');
const MINIMUM_REFUND_CENTS = -MAXIMUM_STATEMENT_AMOUNT_CENTS as Cents;

export function LineFields({ form: { control, draft, changeField, trackField } }: StatementFormProps) {
  const { fields, append, insert, remove, update } = useFieldArray({ control, name: 'lines' });
  // The index of the line being classified, or 'new' for a line being added.
  const [sheetTarget, setSheetTarget] = useState<number | 'new'>();
  const targetLine = typeof sheetTarget === 'number' ? draft.lines[sheetTarget] : undefined;
  // The decimal keypad has no minus key, so negative amounts are opt-in.
  const hasRefund = draft.lines.some(({ amount }) => amount < 0);
  const [allowsRefunds, setAllowsRefunds] = useState(hasRefund);

  function selectCode(code: DeductionCode) {
    const line: StatementLine = {
      code,
      label: code === 'other' ? CODE_LABELS.other : undefined,
      amount: targetLine?.amount ?? ZERO_CENTS,
    };
    if (typeof sheetTarget === 'number') update(sheetTarget, line);
    else append(line);
    setSheetTarget(undefined);
  }

  function removeLine(index: number, line: StatementLine) {
    remove(index);
    if (line.amount !== 0) showToast('Line removed', { label: 'Undo', onPress: () => insert(index, line) });
  }

  return (
    <Card>
      <CardHeader title="Deductions" icon="remove-circle-outline" />
      {fields.map((field, index) => {
        const line = draft.lines[index];
        if (!line) return null;
        const label = getStatementLineLabel(field);
        return (
          <Column key={field.id} gap={spacing.sm}>
            <Row gap={0} align="flex-start">
              <MoneyField
                label={label}
                value={line.amount}
                minimum={allowsRefunds ? MINIMUM_REFUND_CENTS : undefined}
                maximum={MAXIMUM_STATEMENT_AMOUNT_CENTS}
                onChange={(amount) => changeField(`lines.${index}.amount`, amount)}
                onErrorChange={trackField(field.id)}
                style={styles.amount}
              />
              <Column style={styles.removeButton}>
                <IconButton
                  icon="trash-outline"
                  size={20}
                  color="textMuted"
                  accessibilityLabel={`Remove ${label}`}
                  onPress={() => removeLine(index, line)}
                />
              </Column>
            </Row>
            {field.code === 'unclassified' && (
              <Notice
                tone="warning"
                message="This line wasn’t recognized. It counts under Other deductions until you choose."
                action={{ label: 'Choose what it is', onPress: () => setSheetTarget(index) }}
              />
            )}
          </Column>
        );
      })}
      {fields.length < MAXIMUM_LINE_COUNT && (
        <Button
          variant="secondary"
          icon="add"
          label="Add a deduction"
          onPress={() => setSheetTarget('new')}
        />
      )}
      {!hasRefund && (
        <SwitchRow
          title="A line is negative, like a refund"
          emphasis="muted"
          isOn={allowsRefunds}
          onChange={setAllowsRefunds}
        />
      )}
      <Sheet
        isOpen={sheetTarget !== undefined}
        onClose={() => setSheetTarget(undefined)}
        title={targetLine ? 'What is this line?' : 'Add a deduction'}
        subtitle={targetLine?.label}
      >
        <ListGroup variant="inset">
          {SELECTABLE_CODES.map((code) => (
            <ListRow
              key={code}
              title={CODE_LABELS[code]}
              hasChevron={false}
              onPress={() => selectCode(code)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  amount: { flex: 1 },
  // Centres the button on the input, below the field's label.
  removeButton: { marginTop: 26, marginRight: -spacing.sm, marginLeft: spacing.xs },
});
