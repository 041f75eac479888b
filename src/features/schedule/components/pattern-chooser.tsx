import { useNavigation } from '@react-navigation/native';

import { usePremiumAction } from '@/components/premium/use-premium-action';
import { SegmentedControl } from '@/components/ui';
import type { ScheduleType } from '@/domain/schedule/schedule';
import { useIsPremium } from '@/store/entitlement';
import { changePattern, scheduleRecord, wheelsRecord } from '@/store/schedule/schedule';
import { selectWheel } from '@/store/schedule/wheels';

const PATTERN_OPTIONS: readonly { value: ScheduleType; label: string }[] = [
  { value: 'r58', label: '5/8' },
  { value: 'aws410', label: '4×10' },
  { value: 'aws549', label: '5/4/9' },
  { value: 'wheel', label: 'Wheel' },
];

export function PatternChooser({ type }: { type: ScheduleType }) {
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const runPremiumAction = usePremiumAction();

  function selectPattern(selectedType: ScheduleType) {
    if (selectedType !== 'wheel') return changePattern({ type: selectedType });
    const wheels = wheelsRecord.getValue();
    const wheel = wheels.find(({ id }) => id === scheduleRecord.getValue().wheelId) ?? wheels[0];
    if (wheel) selectWheel(wheel.id);
    else navigation.navigate('Wheels');
  }

  return (
    <SegmentedControl
      accessibilityLabel="Work schedule"
      options={PATTERN_OPTIONS.map((option) =>
        isPremium || option.value === 'r58' ? option : { ...option, icon: 'lock-closed' as const },
      )}
      value={type}
      onChange={(selectedType) => {
        if (selectedType !== type) runPremiumAction(() => selectPattern(selectedType));
      }}
    />
  );
}
