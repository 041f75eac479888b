import type { CivilDate } from '../dates/civil-date';
import { assumeRaise } from '../pay/raise';
import type { PayInputs } from '../paycheck/paycheck';
import { getPayTable } from '../tables/selectors';
import type { Tables } from '../tables/tables-schema';

const RECENT_RAISE_COUNT = 3;

/** The latest published base raises, newest first. */
export function listRecentRaises(tables: Tables): Tables['raiseHistory'] {
  return [...tables.raiseHistory].sort((left, right) => right.year - left.year).slice(0, RECENT_RAISE_COUNT);
}

/** `inputs` on today's pay table with every base rate raised by `raisePercent`. The pay cap stays. */
export function applyRaise(inputs: PayInputs, raisePercent: number, today: CivilDate): PayInputs {
  const payTable = getPayTable(inputs.tables, today);
  const { tables, position } = assumeRaise(inputs.tables, payTable, inputs.profile.position, raisePercent);
  return { ...inputs, tables, profile: { ...inputs.profile, position } };
}
