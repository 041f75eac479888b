import { StyleSheet } from 'react-native';

import { Card, CardHeader, NumberField, Row, Text } from '@/components/ui';
import { MAXIMUM_BALANCE_HOURS, MINIMUM_BALANCE_HOURS } from '@/domain/leave/leave-settings';
import { validateExtraHours, type ExtraHours } from '@/domain/pay/extra-hours';
import { resolveExtraHours } from '@/domain/statement/compare-statement';
import { useScheduledHours } from '@/store/statements/comparison';

import type { StatementFormProps } from '../hooks/use-statement-form';
import { EXTRA_HOURS_KINDS } from '../line-texts';

const LEAVE_FIELDS = [
  { name: 'annualHours', label: 'Annual leave' },
  { name: 'sickHours', label: 'Sick leave' },
] as const;

export function LeaveFields({ form: { draft, changeField, trackField } }: StatementFormProps) {
  return (
    <Card>
      <CardHeader title="Ending leave balances" icon="sunny-outline" />
      <Row wrap align="flex-start">
        {LEAVE_FIELDS.map(({ name, label }) => (
          <NumberField
            key={name}
            label={label}
            unit="h"
            placeholder={draft.leave[name] === 0 ? '0' : 'Optional'}
            value={draft.leave[name] ?? 0}
            minimum={MINIMUM_BALANCE_HOURS}
            maximum={MAXIMUM_BALANCE_HOURS}
            onChange={(hours) => changeField(`leave.${name}`, hours || undefined)}
            onErrorChange={trackField(name)}
            style={styles.field}
          />
        ))}
      </Row>
    </Card>
  );
}

export function ExtraHoursFields({ form: { draft, changeField, trackField } }: StatementFormProps) {
  const extraHours = resolveExtraHours(draft.extraHours, useScheduledHours(draft.periodEnd ?? undefined));

  function validateHours(kind: keyof ExtraHours, hours: number) {
    const error = validateExtraHours({ ...extraHours, [kind]: hours })[kind];
    return error?.code === 'too_many' ? `At most ${error.maximumHours} fit in a pay period.` : undefined;
  }

  return (
    <Card>
      <CardHeader title="Premium hours" icon="moon-outline" />
      <Text variant="caption" color="textMuted">
        The estimate pays these hours. They follow your schedule unless you or the PDF set them.
      </Text>
      <Row wrap align="flex-start">
        {EXTRA_HOURS_KINDS.map(({ kind, label }) => (
          <NumberField
            key={kind}
            label={label}
            unit="h"
            value={extraHours[kind]}
            maximum={Infinity}
            validate={(hours) => validateHours(kind, hours)}
            onChange={(hours) => changeField(`extraHours.${kind}`, hours)}
            onErrorChange={trackField(kind)}
            style={styles.field}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexBasis: '40%' } });
