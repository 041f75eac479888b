import type { z } from 'zod';

import { getNextPayday } from '@/domain/dates/pay-dates';
import type { positionSchema } from '@/domain/pay/position';
import type { Paycheck, PayInputs } from '@/domain/paycheck/paycheck';
import { deductionsSchema } from '@/domain/profile/deductions';
import { profileSchema } from '@/domain/profile/profile';
import type { taxLocationSchema } from '@/domain/tax/tax-location';
import { bundledTables } from '@/store/tables/bundled-tables';

export interface PayInputOverrides {
  position?: Partial<z.input<typeof positionSchema>>;
  taxLocation?: Partial<z.input<typeof taxLocationSchema>>;
  profile?: Partial<z.input<typeof profileSchema>>;
  deductions?: z.input<typeof deductionsSchema>;
}

/** A GS-12 step 4 who lives and works in Virginia, in the Washington locality, with the default deductions. */
export function createPayInputs({
  position,
  taxLocation,
  profile,
  deductions,
}: PayInputOverrides = {}): PayInputs {
  return {
    tables: bundledTables,
    profile: profileSchema.parse({
      position: { grade: 12, step: 4, localityCode: 'DCB', ...position },
      taxLocation: { homeStateCode: 'VA', workStateCode: 'VA', ...taxLocation },
      ...profile,
    }),
    deductions: deductionsSchema.parse(deductions ?? {}),
  };
}

/** Friday 2026-03-13, on the 2026 pay and tax tables. */
export const MARCH_2026_PAYDAY = getNextPayday('2026-03-13', 'dfas_friday');

/** The amount of each line in cents, by line id. */
export function getLineAmounts({ earnings, deductions }: Paycheck): Record<string, number> {
  return Object.fromEntries([...earnings, ...deductions].map((line) => [line.id, line.amount]));
}
