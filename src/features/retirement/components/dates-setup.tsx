import { Card, EmptyState, Screen, type IconName } from '@/components/ui';

import { DatesForm } from './dates-form';

/** What a retirement tool shows until the profile has its dates. */
export function DatesSetup({ title, icon }: { title: string; icon: IconName }) {
  return (
    <Screen title={title}>
      <EmptyState
        icon={icon}
        title="Start with two dates"
        message="Enter them once for every retirement tool. They stay on this phone."
      />
      <Card>
        <DatesForm submitLabel="Show my estimate" />
      </Card>
    </Screen>
  );
}
