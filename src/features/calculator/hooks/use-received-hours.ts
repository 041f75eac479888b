import { useNavigation, useRoute, type NavigationProp, type RouteProp } from '@react-navigation/native';
import { useEffect } from 'react';
import { z } from 'zod';

import { civilDateSchema } from '@/domain/dates/civil-date';

import { updateTrial } from '../trial-store';

const premiumHoursSchema = z.object({
  nightHours: z.number().nonnegative(),
  sundayHours: z.number().nonnegative(),
  holidayHours: z.number().nonnegative(),
  periodStartDate: civilDateSchema,
});

export type PremiumHoursParam = z.infer<typeof premiumHoursSchema>;

/** Moves the hours that the schedule sent into the trial. A deep link can supply any text, so they are validated. */
export function useReceivedHours(): void {
  const navigation = useNavigation<NavigationProp<ReactNavigation.TabParamList, 'Calculator'>>();
  const premiumHours = useRoute<RouteProp<ReactNavigation.TabParamList, 'Calculator'>>().params?.premiumHours;

  useEffect(() => {
    const { data } = premiumHoursSchema.safeParse(premiumHours);
    if (!data) return;
    updateTrial({
      job: undefined,
      periodStartDate: data.periodStartDate,
      extraHours: { overtime: 0, night: data.nightHours, sunday: data.sundayHours, holiday: data.holidayHours },
    });
    navigation.setParams({ premiumHours: undefined });
  }, [navigation, premiumHours]);
}
