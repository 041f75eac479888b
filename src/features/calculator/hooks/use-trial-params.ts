import { useNavigation, useRoute, type NavigationProp, type RouteProp } from '@react-navigation/native';
import { useEffect } from 'react';
import { z } from 'zod';

import { civilDateSchema } from '@/domain/dates/civil-date';
import { extraHoursSchema } from '@/domain/pay/extra-hours';

import { resetTrial, updateTrial } from '../trial-store';

const receivedHoursSchema = z.object({ extraHours: extraHoursSchema, periodStartDate: civilDateSchema });

export type CalculatorParams = Partial<z.infer<typeof receivedHoursSchema>> & { clearsTrial?: boolean };

/** Starts a new trial when another screen asks, with any hours it sent. A deep link can supply any text, so they are validated. */
export function useTrialParams(): void {
  const navigation = useNavigation<NavigationProp<ReactNavigation.TabParamList, 'Calculator'>>();
  const { params } = useRoute<RouteProp<ReactNavigation.TabParamList, 'Calculator'>>();

  useEffect(() => {
    const { data } = receivedHoursSchema.safeParse(params);
    if (!data && !params?.clearsTrial) return;
    resetTrial();
    if (data) updateTrial(data);
    navigation.setParams({ extraHours: undefined, periodStartDate: undefined, clearsTrial: undefined });
  }, [navigation, params]);
}
