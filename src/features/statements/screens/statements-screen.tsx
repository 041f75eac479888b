import { EmptyState, Screen } from '@/components/ui';

export function StatementsScreen() {
  return (
    <Screen title="Check a statement">
      <EmptyState
        icon="document-text-outline"
        title="No statements yet"
        message="Compare an Earnings and Leave Statement with the estimate, line by line."
      />
    </Screen>
  );
}
