import { z } from 'zod';

import { jobSchema, type Job } from '@/domain/profile/profile';

import { createId } from './create-id';
import { createStoredRecord } from './persistence/stored-record';

export const MAXIMUM_POSITION_LABEL_LENGTH = 60;

const savedPositionSchema = jobSchema.extend({
  id: z.string().min(1),
  label: z.string().min(1).max(MAXIMUM_POSITION_LABEL_LENGTH),
});

export type SavedPosition = z.infer<typeof savedPositionSchema>;

/** Newest first. The current position is not flagged: it is the one whose job equals the profile's. */
export const savedPositionsRecord = createStoredRecord({
  name: 'positions',
  label: 'Saved positions',
  schema: z.array(savedPositionSchema),
  defaultValue: [],
  countEntries: (positions) => positions.length,
});

export function savePosition(label: string, { position, taxLocation }: Job): void {
  savedPositionsRecord.updateValue((positions) => [
    { id: createId(), label, position, taxLocation },
    ...positions,
  ]);
}

export function renamePosition(id: string, label: string): void {
  savedPositionsRecord.updateValue((positions) =>
    positions.map((position) => (position.id === id ? { ...position, label } : position)),
  );
}

/** Returns the function that undoes the deletion. */
export function deletePosition(deletedPosition: SavedPosition): () => void {
  const index = savedPositionsRecord.getValue().findIndex(({ id }) => id === deletedPosition.id);
  savedPositionsRecord.updateValue((positions) => positions.filter(({ id }) => id !== deletedPosition.id));
  return () =>
    savedPositionsRecord.updateValue((positions) => [
      ...positions.slice(0, index),
      deletedPosition,
      ...positions.slice(index),
    ]);
}
