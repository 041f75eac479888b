import { formatMoney, formatNumber, formatWeekdayDate } from '@/components/format';
import { OvertimeRuleSwitches } from '@/components/position/pay-details-field';
import { Button, Card, NumberField, Row, Sheet, Text } from '@/components/ui';
import { hasExtraHours, NO_EXTRA_HOURS, validateExtraHours, type ExtraHours } from '@/domain/pay/extra-hours';

import type { Calculation } from '../hooks/use-calculation';
import { updateTrial } from '../trial-store';

const FIELD_LABELS: Record<keyof ExtraHours, string> = {
  overtime: 'Overtime hours',
  night: 'Night hours',
  sunday: 'Sunday hours',
  holiday: 'Holiday hours',
};

const FIELD_NAMES = Object.keys(FIELD_LABELS) as (keyof ExtraHours)[];

export function summarizeExtraHours(hours: ExtraHours): string {
  const usedNames = FIELD_NAMES.filter((name) => hours[name] > 0);
  const [firstName] = usedNames;
  if (!firstName) return 'None';
  const firstText = `${formatNumber(hours[firstName])} ${firstName === 'sunday' ? 'Sunday' : firstName}`;
  return usedNames.length === 1 ? firstText : `${firstText}…`;
}

/** The message for `hours` after an edit of `editedName`, which can also invalidate the night hours. */
function getErrorMessage(hours: ExtraHours, editedName: keyof ExtraHours): string | undefined {
  const errors = validateExtraHours(hours);
  const error = errors[editedName];
  if (error?.code === 'too_many') return `At most ${error.maximumHours} fit in this pay period.`;
  if (editedName === 'overtime' && errors.night) return 'Lower the night hours first.';
  return undefined;
}

interface ExtraHoursSheetProps {
  isOpen: boolean;
  onClose: () => void;
  calculation: Calculation;
}

export function ExtraHoursSheet({ isOpen, onClose, calculation: { job, paycheck } }: ExtraHoursSheetProps) {
  const hours = paycheck.extraHours;
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Extra hours"
      subtitle={`Only for the paycheck of ${formatWeekdayDate(paycheck.payday.payDate)}. Night is 6 p.m. to 6 a.m.`}
    >
      <Card variant="hero">
        <Row justify="space-between" wrap>
          <Text color="textMuted">Take-home</Text>
          <Text variant="figure" accessibilityLiveRegion="polite">
            {formatMoney(paycheck.net)}
          </Text>
        </Row>
      </Card>
      <Row wrap align="flex-start">
        {FIELD_NAMES.map((name) => (
          <NumberField
            key={name}
            label={FIELD_LABELS[name]}
            value={hours[name]}
            maximum={Infinity}
            validate={(value) => getErrorMessage({ ...hours, [name]: value }, name)}
            onChange={(value) => updateTrial({ extraHours: { ...hours, [name]: value } })}
            style={{ flexGrow: 1, flexBasis: '40%' }}
          />
        ))}
      </Row>
      <OvertimeRuleSwitches
        position={job.position}
        onChange={(position) => updateTrial({ job: { ...job, position } })}
      />
      <Button label="Done" onPress={onClose} />
      {hasExtraHours(hours) && (
        <Button
          variant="link"
          label="Clear hours"
          onPress={() => updateTrial({ extraHours: NO_EXTRA_HOURS, periodStartDate: undefined })}
        />
      )}
    </Sheet>
  );
}
