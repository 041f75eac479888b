import type { z } from 'zod';

import { careerSettingsSchema } from '@/domain/career/career-settings';
import { projectCareer } from '@/domain/career/projection';
import { createRetirementOutlook, type RetirementOutlook } from '@/domain/retirement/outlook';
import { retirementSettingsSchema } from '@/domain/retirement/retirement-settings';

import { createPayInputs, type PayInputOverrides } from './pay-inputs';

interface OutlookOverrides extends PayInputOverrides {
  settings?: z.input<typeof retirementSettingsSchema>;
  yearlyRaisePercent?: number;
}

/**
 * On 2027-01-01, an employee at step 10 with a salary of $104,350 ($4,000 a paycheck), born 1980-06-15 and hired
 * 2005-01-01.
 */
export function createOutlook({
  settings = {},
  yearlyRaisePercent,
  ...overrides
}: OutlookOverrides = {}): RetirementOutlook {
  const inputs = createPayInputs({
    ...overrides,
    position: { step: 10, salaryOverride: 104_350_00, ...overrides.position },
    profile: { birthDate: '1980-06-15', serviceComputationDate: '2005-01-01', ...overrides.profile },
  });
  const careerSettings = careerSettingsSchema.parse({ yearlyRaisePercent });
  const career = projectCareer(inputs.tables, inputs.profile, careerSettings, '2027-01-01');
  const outlook = createRetirementOutlook(inputs, career, retirementSettingsSchema.parse(settings), 0);
  if (!outlook) throw new Error('birthDate or serviceComputationDate is not a possible date.');
  return outlook;
}
