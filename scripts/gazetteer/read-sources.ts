import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';
import { z } from 'zod';

const SOURCE_DIRECTORY = path.join(__dirname, '../../data/towns');

const nameSchema = z.string().regex(/^[^\t\n]+$/);
const listSchema = z.string().transform((text) => text.split('|').filter(Boolean));

function readRows<Schema extends z.ZodType>(fileName: string, rowSchema: Schema): z.output<Schema>[] {
  const rows: unknown[] = parse(readFileSync(path.join(SOURCE_DIRECTORY, fileName)), { columns: true });
  return rows.map((row, index) => {
    const result = rowSchema.safeParse(row);
    if (!result.success) throw new Error(`${fileName} line ${index + 2}: ${z.prettifyError(result.error)}`);
    return result.data;
  });
}

/** Reads data/towns. Throws for a malformed row, or for a state code or county FIPS code that is not defined. */
export function readSources() {
  const states = readRows('states.csv', z.object({ code: z.string().regex(/^[A-Z]{2}$/), name: nameSchema }));
  const stateCodeSchema = z.enum(states.map((state) => state.code));

  const counties = readRows(
    'counties.csv',
    z.object({ fips: z.string().regex(/^\d{5}$/), name: nameSchema, state: stateCodeSchema }),
  );
  const fipsCodes = new Set(counties.map((county) => county.fips));
  const fipsSchema = z.string().refine((fips) => fipsCodes.has(fips), 'FIPS code is not in counties.csv');

  const towns = readRows(
    'towns.csv',
    z.object({
      name: nameSchema,
      state_code: stateCodeSchema,
      county_fips: listSchema.pipe(z.array(fipsSchema).min(1)),
      population: z.string().regex(/^\d*$/).transform(Number),
      place_type: z.string().min(1),
      alternate_names: listSchema,
    }),
  );
  const zipCodes = readRows(
    'zip_codes.csv',
    z.object({
      zip_code: z.string().regex(/^\d{5}$/),
      county_fips: fipsSchema,
      other_county_fips: listSchema.pipe(z.array(fipsSchema)),
      postal_name: nameSchema.or(z.literal('')),
    }),
  );
  return { states, counties, towns, zipCodes };
}
