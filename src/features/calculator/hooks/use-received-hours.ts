import { useNavigation, useRoute, type NavigationProp, type RouteProp } from '@react-navigation/native';
import { useEffect } from 'react';
import { z } from 'zod';

import { civilDateSchema } from '@/domain/dates/civil-date';
import { extraHoursSchema } from '@/domain/pay/extra-hours';

import { updateTrial } from '../trial-store';

const receivedHoursSchema = z.object({ extraHours: extraHoursSchema, periodStartDate: civilDateSchema });

export type CalculatorParams = Partial<z.infer<typeof receivedHoursSchema>>;

/** Moves the hours that the schedule sent into the trial. A deep link can supply any text, so they are validated. */
export function useReceivedHours(): void {
  const navigation = useNavigation<NavigationProp<ReactNavigation.TabParamList, 'Calculator'>>();
  const { params } = useRoute<RouteProp<ReactNavigation.TabParamList, 'Calculator'>>();

  useEffect(() => {
    const { data } = receivedHoursSchema.safeParse(params);
    if (!data) return;
    updateTrial({ ...data, job: undefined });
    navigation.setParams({ extraHours: undefined, periodStartDate: undefined });
  }, [navigation, params]);
}
