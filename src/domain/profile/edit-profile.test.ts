import { SAMPLE_PROFILES } from '../../../dev/samples/profiles';
import { changeDraftJob, resolveProfileDraft } from './edit-profile';

/** GS-12 step 4 since 2025-01-12. */
const saved = SAMPLE_PROFILES.arlington.profile;
const promotedJob = { ...saved, position: { ...saved.position, grade: 13, step: 1 } };
const promotedDraft = changeDraftJob(saved, saved, promotedJob);

test('another grade drops the saved step date', () => {
  expect(promotedDraft.lastStepIncreaseDate).toBeUndefined();
});

test('returning to the saved grade and step restores the step date', () => {
  expect(changeDraftJob(saved, promotedDraft, saved).lastStepIncreaseDate).toBe('2025-01-12');
});

test('a date entered before the grade is changed is kept', () => {
  const draft = { ...saved, lastStepIncreaseDate: '2027-01-10' };
  expect(changeDraftJob(saved, draft, promotedJob).lastStepIncreaseDate).toBe('2027-01-10');
});

test('a dated promotion keeps the saved position for earlier periods', () => {
  const draft = { ...promotedDraft, lastStepIncreaseDate: '2027-01-10' };
  expect(resolveProfileDraft(saved, draft).previousPosition).toEqual(saved.position);
});

test('a grade corrected with the same date has no previous position', () => {
  const draft = { ...promotedDraft, lastStepIncreaseDate: '2025-01-12' };
  expect(resolveProfileDraft(saved, draft).previousPosition).toBeUndefined();
});
