import { z } from 'zod';

import { townReferenceSchema } from '../geography/town-reference';
import { stateCodeSchema } from '../tables/common-schemas';
import { getStateTaxRules } from '../tables/selectors';
import type { Tables } from '../tables/tables-schema';

export const MAXIMUM_TYPED_LOCAL_PERCENT = 10;

export const taxLocationSchema = z.object({
  homeStateCode: stateCodeSchema,
  workStateCode: stateCodeSchema,
  homeTown: townReferenceSchema.optional(),
  workTown: townReferenceSchema.optional(),
  /** An address can lie in several jurisdictions, such as a city and a school district. */
  homeLocalCodes: z.array(z.string()).default([]),
  workLocalCodes: z.array(z.string()).default([]),
  /** A further local tax. 0 records the answer that an unlisted town has none. */
  typedLocalPercent: z.number().min(0).max(MAXIMUM_TYPED_LOCAL_PERCENT).optional(),
  /** Whether the employee filed the form that moves withholding to the home state, where that is a choice. */
  withholdsForHomeState: z.boolean().default(true),
});

export type TaxLocation = z.infer<typeof taxLocationSchema>;

/** How the work state treats a resident of the home state. */
type StateRelation =
  | 'same_state'
  /** The work state may not tax nonresidents at all. */
  | 'nonresidents_exempt'
  | 'reciprocity'
  | 'work_state_untaxed'
  | 'work_state_taxes';

export function getStateRelation(tables: Tables, year: number, location: TaxLocation): StateRelation {
  const { homeStateCode, workStateCode } = location;
  if (homeStateCode === workStateCode) return 'same_state';
  const rules = getStateTaxRules(tables, year);
  const agreement = rules.reciprocity[workStateCode];
  if (agreement?.exemptsAllNonresidents) return 'nonresidents_exempt';
  if (agreement?.exemptResidentStates.includes(homeStateCode)) return 'reciprocity';
  return rules.annualTax[workStateCode] ? 'work_state_taxes' : 'work_state_untaxed';
}

/** The state or territory whose income tax payroll withholds. */
export function getWithholdingStateCode(tables: Tables, year: number, location: TaxLocation): string {
  switch (getStateRelation(tables, year, location)) {
    case 'same_state':
    case 'nonresidents_exempt':
      return location.homeStateCode;
    case 'reciprocity':
    case 'work_state_untaxed':
      return location.withholdsForHomeState ? location.homeStateCode : location.workStateCode;
    case 'work_state_taxes':
      return location.workStateCode;
  }
}
