import { useMemo } from 'react';

import {
  comparisonSettingsSchema,
  DEFAULT_COMPARISON_SETTINGS,
  type ComparisonSettings,
  type JobChoice,
} from '@/domain/comparison/comparison-settings';
import { suggestSecondJob } from '@/domain/comparison/position-comparison';
import { comparePrivateSector } from '@/domain/comparison/private-sector';
import { applyRaise, listRecentRaises } from '@/domain/comparison/raise-comparison';
import type { PayInputs } from '@/domain/paycheck/paycheck';
import { applyJob } from '@/domain/profile/profile';

import { useToday } from '../clock';
import { createStoredRecord } from '../persistence/stored-record';
import { savedPositionsRecord } from '../positions';
import { useCurrentPayInputs } from '../profile';

const CURRENT_JOB: JobChoice = { source: { kind: 'current' } };

export const comparisonsRecord = createStoredRecord({
  name: 'comparisons',
  label: 'Pay comparisons',
  schema: comparisonSettingsSchema,
  defaultValue: DEFAULT_COMPARISON_SETTINGS,
});

export function updateComparisonSettings(changes: Partial<ComparisonSettings>): void {
  comparisonsRecord.updateValue((settings) => ({ ...settings, ...changes }));
}

export function useRaise(): { raisePercent: number; inputs: PayInputs; raisedInputs: PayInputs } {
  const inputs = useCurrentPayInputs();
  const today = useToday();
  const typedPercent = comparisonsRecord.useSelector((settings) => settings.raisePercent);
  const raisePercent = typedPercent ?? listRecentRaises(inputs.tables)[0]?.baseRaisePercent ?? 0;
  const raisedInputs = useMemo(() => applyRaise(inputs, raisePercent, today), [inputs, raisePercent, today]);
  return { raisePercent, inputs, raisedInputs };
}

export interface ComparedJob {
  choice: JobChoice;
  /** The name of a saved position. */
  savedLabel: string | undefined;
  /** The user's own details in this job. */
  inputs: PayInputs;
}

export type JobSlot = 'firstJob' | 'secondJob' | 'federalJob';

/**
 * The job chosen for `slot`. Without a choice, or once the chosen position is deleted, it is the current job; the second
 * job is then a saved position that differs from it, or a suggestion.
 */
export function useComparedJob(slot: JobSlot): ComparedJob {
  const inputs = useCurrentPayInputs();
  const today = useToday();
  const savedPositions = savedPositionsRecord.useValue();
  const storedChoice = comparisonsRecord.useSelector((settings) => settings[slot]);

  return useMemo(() => {
    const { tables, profile } = inputs;
    const findSaved = ({ source }: JobChoice) =>
      savedPositions.find(({ id }) => source.kind === 'saved' && id === source.id);

    function getDefaultChoice(): JobChoice {
      if (slot !== 'secondJob') return CURRENT_JOB;
      const { grade, step, localityCode } = profile.position;
      const other = savedPositions.find(
        ({ position }) =>
          position.grade !== grade || position.step !== step || position.localityCode !== localityCode,
      );
      return {
        source: other
          ? { kind: 'saved', id: other.id }
          : { kind: 'entered', job: suggestSecondJob(tables, profile, today) },
      };
    }

    const isUsable = storedChoice && (storedChoice.source.kind !== 'saved' || findSaved(storedChoice));
    const choice = isUsable ? storedChoice : getDefaultChoice();
    const saved = findSaved(choice);
    const job = choice.source.kind === 'entered' ? choice.source.job : saved;
    const jobProfile = job ? { ...applyJob(profile, job), fullPerformanceGrade: undefined } : profile;
    const fullPerformanceGrade = choice.fullPerformanceGrade ?? jobProfile.fullPerformanceGrade;
    return {
      choice,
      savedLabel: saved?.label,
      inputs: { ...inputs, profile: { ...jobProfile, fullPerformanceGrade } },
    };
  }, [inputs, today, savedPositions, storedChoice, slot]);
}

export function usePrivateSectorComparison() {
  const job = useComparedJob('federalJob');
  const today = useToday();
  const offer = comparisonsRecord.useSelector((settings) => settings.privateOffer);
  const comparison = useMemo(
    () => comparePrivateSector(job.inputs, offer, today),
    [job.inputs, offer, today],
  );
  return { job, offer, comparison };
}
