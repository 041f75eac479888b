import { useNavigation } from '@react-navigation/native';

import { showToast } from '@/components/ui';
import { MAXIMUM_WHEEL_COUNT } from '@/domain/schedule/wheel';
import { wheelsRecord } from '@/store/schedule/schedule';

import { WHEEL_LIMIT_MESSAGE } from '../wheel-errors';

/** Returns a function that opens the editor for a new wheel or for a copy of one, or explains the limit. */
export function useAddWheel(): (copiedWheelId?: string) => void {
  const navigation = useNavigation();
  return (copiedWheelId) => {
    if (wheelsRecord.getValue().length >= MAXIMUM_WHEEL_COUNT) showToast(WHEEL_LIMIT_MESSAGE);
    else navigation.navigate('WheelEditor', { copiedWheelId });
  };
}
