import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Divider, IconButton, InputAccessory, Text, TextField } from '@/components/ui';
import { ZERO_CENTS } from '@/domain/money/cents';
import {
  MAXIMUM_DEDUCTION_NAME_LENGTH,
  MAXIMUM_OTHER_DEDUCTION_COUNT,
  type Deductions,
} from '@/domain/profile/deductions';
import { createId } from '@/store/create-id';
import { spacing } from '@/theme';

import type { DraftProps } from '../hooks/use-deductions-draft';
import { AmountField } from './amount-field';
import { DeductionCard } from './deduction-card';

type OtherDeduction = Deductions['otherDeductions'][number];

export function OtherDeductionsCard({ draft }: DraftProps) {
  const items = draft.deductions.otherDeductions;
  const changeItems = (otherDeductions: OtherDeduction[]) => draft.changeDeductions({ otherDeductions });
  const changeItem = (id: string, changes: Partial<OtherDeduction>) =>
    changeItems(items.map((item) => (item.id === id ? { ...item, ...changes } : item)));

  return (
    <DeductionCard
      title="Other deductions"
      icon="receipt-outline"
      description="Union dues, a TSP loan or allotments, after tax."
      paycheck={draft.paycheck}
      kinds={['other']}
    >
      {items.map(({ id, name, amount }, index) => (
        <Fragment key={id}>
          {index > 0 && <Divider />}
          <TextField
            label={`Deduction ${index + 1}`}
            placeholder="Name, such as Union dues"
            value={name}
            onChangeText={(text) => changeItem(id, { name: text })}
            maxLength={MAXIMUM_DEDUCTION_NAME_LENGTH}
            error={draft.errors.deductions?.otherDeductions?.[index]?.name?.message}
            trailing={
              <InputAccessory>
                <IconButton
                  icon="trash-outline"
                  size={20}
                  color="danger"
                  accessibilityLabel={`Remove ${name || `deduction ${index + 1}`}`}
                  onPress={() => changeItems(items.filter((item) => item.id !== id))}
                />
              </InputAccessory>
            }
          />
          <AmountField
            draft={draft}
            name={id}
            label={`${name.trim() || 'Amount'} each paycheck`}
            value={amount}
            onChange={(nextAmount) => changeItem(id, { amount: nextAmount })}
          />
        </Fragment>
      ))}
      {items.length < MAXIMUM_OTHER_DEDUCTION_COUNT ? (
        <Button
          variant="link"
          icon="add"
          label="Add a deduction"
          onPress={() => changeItems([...items, { id: createId(), name: '', amount: ZERO_CENTS }])}
          style={styles.link}
        />
      ) : (
        <Text variant="caption" color="textMuted">
          You can list {MAXIMUM_OTHER_DEDUCTION_COUNT} deductions. Combine two to add another.
        </Text>
      )}
    </DeductionCard>
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-start', marginVertical: -spacing.sm } });
