import { applyJob, isSameGradeAndStep, type Job, type Profile } from './profile';

/** `draft` in `job`. The step date of `saved` belongs to its grade and step only; a newly entered date is kept. */
export function changeDraftJob(saved: Profile, draft: Profile, job: Job): Profile {
  const changedDraft = applyJob(draft, job);
  if (isSameGradeAndStep(job.position, draft.position)) return changedDraft;
  const enteredDate =
    draft.lastStepIncreaseDate === saved.lastStepIncreaseDate ? undefined : draft.lastStepIncreaseDate;
  const savedDate = isSameGradeAndStep(job.position, saved.position) ? saved.lastStepIncreaseDate : undefined;
  return { ...changedDraft, lastStepIncreaseDate: enteredDate ?? savedDate };
}

/** The profile to save. After a dated promotion or step increase, the position of `saved` pays the earlier periods. */
export function resolveProfileDraft(saved: Profile, draft: Profile): Profile {
  const { position, lastStepIncreaseDate } = draft;
  if (isSameGradeAndStep(position, saved.position)) {
    return { ...draft, previousPosition: saved.previousPosition };
  }
  const isHigher =
    position.grade === saved.position.grade
      ? position.step > saved.position.step
      : position.grade > saved.position.grade;
  const isLater =
    lastStepIncreaseDate !== undefined &&
    (saved.lastStepIncreaseDate === undefined || lastStepIncreaseDate > saved.lastStepIncreaseDate);
  return isHigher && isLater ? { ...draft, previousPosition: saved.position } : draft;
}
