import { z } from 'zod';

import { countyFipsSchema, stateCodeSchema } from '../tables/common-schemas';

/** A town, installation or county as stored: the one county that the user chose for it. */
export const townReferenceSchema = z.object({
  name: z.string().min(1),
  stateCode: stateCodeSchema,
  countyFips: countyFipsSchema,
});

export type TownReference = z.infer<typeof townReferenceSchema>;
