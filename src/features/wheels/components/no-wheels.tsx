import { EmptyState } from '@/components/ui';

export function NoWheels({ onAdd }: { onAdd: () => void }) {
  return (
    <EmptyState
      icon="sync-outline"
      title="No wheels yet"
      message="Build your rotation once to see every shift, day off and hour of premium pay for years ahead."
      action={{ label: 'Create a wheel', onPress: onAdd }}
    />
  );
}
