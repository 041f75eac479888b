import { showToast } from '@/components/ui';
import { applyJob, type Job } from '@/domain/profile/profile';
import { profileRecord, useProfile } from '@/store/profile';

import { updateTrial } from '../trial-store';

/** Returns the function that puts a job in the profile, ends the trial and offers Undo. */
export function useMakeCurrent(): (job: Job) => void {
  const profile = useProfile();
  return (job) => {
    profileRecord.setValue(applyJob(profile, job));
    updateTrial({ job: undefined });
    showToast('Your profile now uses this position', {
      label: 'Undo',
      onPress: () => profileRecord.setValue(profile),
    });
  };
}
