import type { z } from 'zod';

import type { CycleParseError } from '@/domain/schedule/parse-cycle';
import {
  MAXIMUM_CYCLE_LENGTH,
  MAXIMUM_NAME_LENGTH,
  MAXIMUM_SHIFT_CODE_LENGTH,
  MAXIMUM_SHIFT_HOURS,
  MAXIMUM_WHEEL_COUNT,
  type Shift,
} from '@/domain/schedule/wheel';

export const WHEEL_LIMIT_MESSAGE = `You can keep up to ${MAXIMUM_WHEEL_COUNT} wheels. Delete one to make room for another.`;

export const WHEEL_ERRORS = {
  name_empty: 'Enter a name.',
  name_too_long: `Use ${MAXIMUM_NAME_LENGTH} characters or fewer.`,
  code_invalid: `Use 1 to ${MAXIMUM_SHIFT_CODE_LENGTH} letters or digits, starting with a letter.`,
  code_duplicate: 'This wheel already uses that code. Choose another.',
  hours_not_positive: 'Enter how many hours the shift lasts.',
  hours_above_day: `A shift can’t be longer than ${MAXIMUM_SHIFT_HOURS} hours.`,
  cycle_empty: 'The cycle has no shifts yet. Choose a shift, then tap the days you work.',
  cycle_too_long: `A cycle can be at most ${MAXIMUM_CYCLE_LENGTH} days.`,
  cycle_unknown_code: 'The cycle uses a shift that this wheel doesn’t have.',
} as const;

/** The message for the first issue of the field named `fieldName`. */
export function getFieldError(error: z.ZodError | undefined, fieldName: string): string | undefined {
  const messagesByCode: Record<string, string> = WHEEL_ERRORS;
  const issue = error?.issues.find(({ path }) => path[0] === fieldName);
  return issue && messagesByCode[issue.message];
}

const MAXIMUM_QUOTED_LENGTH = 20;

export function describeCycleError(error: CycleParseError, shifts: readonly Shift[]): string {
  switch (error.code) {
    case 'cycle_empty':
      return 'The cycle is empty. Type one code for each day, like D D N N off off.';
    case 'cycle_too_long':
      return `That is ${error.dayCount ?? 'too many'} days. ${WHEEL_ERRORS.cycle_too_long}`;
    case 'cycle_unknown_code': {
      const codes = shifts.map((shift) => shift.code).join(', ');
      return `“${error.text.slice(0, MAXIMUM_QUOTED_LENGTH)}” isn’t one of this wheel’s shifts. Use ${codes} or OFF, or add the shift first.`;
    }
  }
}
