import { z } from 'zod';

import { deductionsSchema, type FegliElection } from '@/domain/profile/deductions';
import { profileSchema } from '@/domain/profile/profile';

export function hasFegliOptions({
  hasBasic,
  hasOptionA,
  optionBMultiple,
  optionCMultiple,
}: FegliElection): boolean {
  return hasBasic && (hasOptionA || optionBMultiple > 0 || optionCMultiple > 0);
}

const otherDeductionsSchema = deductionsSchema.shape.otherDeductions.unwrap();

/** The stored schemas, plus the rules that an unfinished draft can break. */
export const deductionsFormSchema = z
  .object({
    profile: profileSchema,
    deductions: deductionsSchema.extend({
      otherDeductions: z.array(
        otherDeductionsSchema.element.extend({
          name: z.string().trim().min(1, 'Name this deduction, or remove it.'),
        }),
      ),
    }),
  })
  .superRefine(({ profile, deductions: { fegli, fehb } }, context) => {
    if (hasFegliOptions(fegli) && profile.birthDate === undefined) {
      const message = 'Enter your birth date. The options are priced by age.';
      context.addIssue({ code: 'custom', path: ['profile', 'birthDate'], message });
    }
    if (fehb.source === 'plan' && fehb.enrollmentCode === undefined) {
      const message = 'Choose your plan, or type its premium.';
      context.addIssue({ code: 'custom', path: ['deductions', 'fehb', 'enrollmentCode'], message });
    }
  });

export type DeductionsFormValues = z.output<typeof deductionsFormSchema>;
