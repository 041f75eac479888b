import { useMemo } from 'react';

import { calculateSteadyPay, type SteadyPay } from '@/domain/comparison/steady-pay';
import type { PayInputs } from '@/domain/paycheck/paycheck';
import { useToday } from '@/store/clock';

export function useSteadyPay(inputs: PayInputs): SteadyPay {
  const today = useToday();
  return useMemo(() => calculateSteadyPay(inputs, today), [inputs, today]);
}
