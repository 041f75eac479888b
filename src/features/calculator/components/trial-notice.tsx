import { Notice } from '@/components/ui';
import type { Job } from '@/domain/profile/profile';

import { useMakeCurrent } from '../hooks/use-make-current';
import { updateTrial } from '../trial-store';

export function TrialNotice({ job }: { job: Job }) {
  const makeCurrent = useMakeCurrent();
  return (
    <Notice
      icon="flask"
      message="You’re trying out another position. Your own profile hasn’t changed."
      action={{ label: 'Back to my position', onPress: () => updateTrial({ job: undefined }) }}
      secondaryAction={{ label: 'Make it mine', onPress: () => makeCurrent(job) }}
    />
  );
}
