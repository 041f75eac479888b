import { EmptyState } from '@/components/ui';

export function NoWheels({ onAdd }: { onAdd: () => void }) {
  return (
    <EmptyState
      icon="sync-outline"
      title="No wheels yet"
      message="Enter your rotation once, and see your shifts, days off and premium pay years ahead."
      action={{ label: 'Create a wheel', onPress: onAdd }}
    />
  );
}
