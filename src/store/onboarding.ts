import { z } from 'zod';

import { DEFAULT_PAYROLL_PROVIDER, payrollProviderSchema } from '@/domain/dates/pay-dates';
import { positionSchema } from '@/domain/pay/position';
import { filingStatusSchema, retirementPlanSchema } from '@/domain/tables/common-schemas';
import { REST_OF_US_CODE } from '@/domain/tables/pay-table-schema';
import { taxLocationSchema } from '@/domain/tax/tax-location';

import { createStoredRecord } from './persistence/stored-record';

export const onboardingDraftSchema = z.object({
  stepIndex: z.int().min(0).max(3),
  position: positionSchema,
  workplaceQuery: z.string(),
  hasChosenWorkplace: z.boolean(),
  /** Null until a town, an area or the user has named a state. */
  taxLocation: taxLocationSchema.nullable(),
  filingStatus: filingStatusSchema,
  retirementPlan: retirementPlanSchema,
  payrollProvider: payrollProviderSchema,
});

export type OnboardingDraft = z.infer<typeof onboardingDraftSchema>;

export const onboardingRecord = createStoredRecord({
  name: 'onboarding',
  label: 'Setup progress',
  schema: onboardingDraftSchema,
  defaultValue: {
    stepIndex: 0,
    position: positionSchema.parse({ grade: 11, step: 1, localityCode: REST_OF_US_CODE }),
    workplaceQuery: '',
    hasChosenWorkplace: false,
    taxLocation: null,
    filingStatus: 'single',
    retirementPlan: 'FERS_FRAE',
    payrollProvider: DEFAULT_PAYROLL_PROVIDER,
  },
  isDeviceState: true,
});
