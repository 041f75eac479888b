import { useMemo, useState } from 'react';

import type { CivilDate } from '@/domain/dates/civil-date';
import { getPayPeriodStart } from '@/domain/dates/pay-periods';
import { BUILT_IN_SHIFTS, resizeCycle, type Wheel } from '@/domain/schedule/wheel';
import { useToday } from '@/store/clock';
import { createId } from '@/store/create-id';
import { wheelsRecord } from '@/store/schedule/schedule';

const DEFAULT_CYCLE_LENGTH = 14;
const CREW_LETTERS = [...'ABCDEFGHIJKLMNOPQ'];

/** `cycle` may be longer than `cycleLength`: days beyond the length are kept, so that retyping it loses none. */
export type WheelDraft = Wheel & { cycleLength: number };

export interface WheelEditorParams {
  wheelId?: string;
  copiedWheelId?: string;
}

function createUnusedName(wheels: readonly Wheel[]): string {
  return (
    CREW_LETTERS.map((letter) => `Crew ${letter}`).find((name) =>
      wheels.every((wheel) => wheel.name !== name),
    ) ?? ''
  );
}

function createInitialWheel({ wheelId, copiedWheelId }: WheelEditorParams, today: CivilDate): Wheel {
  const wheels = wheelsRecord.getValue();
  const editedWheel = wheels.find(({ id }) => id === wheelId);
  if (editedWheel) return editedWheel;
  const template = wheels.find(({ id }) => id === copiedWheelId) ?? {
    startDate: getPayPeriodStart(today),
    cycle: resizeCycle([], DEFAULT_CYCLE_LENGTH),
    shifts: [...BUILT_IN_SHIFTS],
    worksHolidays: true,
  };
  return { ...template, id: createId(), name: createUnusedName(wheels) };
}

export function useWheelDraft(params: WheelEditorParams) {
  const today = useToday();
  const [initialWheel] = useState(() => createInitialWheel(params, today));
  const [draft, setDraft] = useState<WheelDraft>({ ...initialWheel, cycleLength: initialWheel.cycle.length });
  const wheel = useMemo((): Wheel => {
    const { cycleLength, ...fields } = draft;
    return { ...fields, cycle: resizeCycle(draft.cycle, cycleLength) };
  }, [draft]);

  return {
    draft,
    wheel,
    initialWheel,
    isChanged: JSON.stringify(wheel) !== JSON.stringify(initialWheel),
    updateDraft: (changes: Partial<WheelDraft>) => setDraft((current) => ({ ...current, ...changes })),
  };
}
