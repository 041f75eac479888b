import { useNavigation } from '@react-navigation/native';

import { formatDate } from '@/components/format';
import { Button, Card, CardHeader, showToast, Text } from '@/components/ui';
import { confirmStepIncrease, type ScheduledStep } from '@/domain/career/upcoming-step';
import { playSuccessHaptic } from '@/services/haptics';
import { profileRecord, usePayInputs } from '@/store/profile';

export function StepConfirmation({ step }: { step: ScheduledStep }) {
  const navigation = useNavigation();
  const { tables, profile } = usePayInputs();

  function confirmStep() {
    playSuccessHaptic();
    profileRecord.setValue(confirmStepIncrease(tables, profile, step));
    showToast(`You’re now at step ${step.nextStep}`, {
      label: 'Undo',
      onPress: () => profileRecord.setValue(profile),
    });
  }

  return (
    <Card>
      <CardHeader icon="ribbon-outline" title={`Did you reach step ${step.nextStep}?`} />
      <Text color="textMuted">
        Your waiting period ended, and the raise takes effect {formatDate(step.effectiveDate)}. Your paychecks
        from that pay period on already include it.
      </Text>
      <Button label={`Yes, I’m at step ${step.nextStep}`} onPress={confirmStep} />
      <Button variant="link" label="No, change the date" onPress={() => navigation.navigate('Reminders')} />
    </Card>
  );
}
