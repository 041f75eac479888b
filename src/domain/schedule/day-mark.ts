import { z } from 'zod';

import { civilDateSchema } from '../dates/civil-date';
import { MAXIMUM_SHIFT_HOURS } from './wheel';

export const MAXIMUM_NOTE_LENGTH = 200;
export const MARK_KINDS = ['annual', 'sick', 'holiday', 'short', 'custom'] as const;

export const dayMarkSchema = z.object({
  id: z.string(),
  date: civilDateSchema,
  kind: z.enum(MARK_KINDS),
  /** Hours of leave for `annual` and `sick`; hours worked for `short`. A holiday covers the whole shift. */
  hours: z.number().min(0).max(MAXIMUM_SHIFT_HOURS),
  /** Leave for the whole shift, whose charge follows the shift's length when the schedule changes. */
  isFullDay: z.boolean().optional(),
  note: z.string().max(MAXIMUM_NOTE_LENGTH),
});

export type DayMark = z.infer<typeof dayMarkSchema>;
export type MarkKind = DayMark['kind'];
export type LeaveKind = Extract<MarkKind, 'annual' | 'sick'>;

export function isLeaveKind(kind: MarkKind): kind is LeaveKind {
  return kind === 'annual' || kind === 'sick';
}
