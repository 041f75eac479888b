import { useNavigation } from '@react-navigation/native';

import { formatDate } from '@/components/format';
import { ListRow } from '@/components/ui';
import { fromLocalDateTime } from '@/domain/dates/civil-date';
import { entitlementRecord, usePremiumStatus } from '@/store/entitlement';

export function PlanRow() {
  const navigation = useNavigation();
  const status = usePremiumStatus();
  const { plan, trial, expiresAt } = entitlementRecord.useValue();
  const endDate = expiresAt && formatDate(fromLocalDateTime(new Date(expiresAt)));

  if (status === 'active') {
    const periodText = trial ? `Free trial until ${endDate}` : `Paid through ${endDate}`;
    return (
      <ListRow
        icon="sparkles-outline"
        tone="violet"
        title={plan ? `Premium, ${plan} plan` : 'Premium'}
        subtitle={[endDate && `${periodText}.`, 'Change or cancel it in your app store account.']
          .filter(Boolean)
          .join(' ')}
      />
    );
  }
  return (
    <ListRow
      icon="sparkles-outline"
      tone="violet"
      title={status === 'lapsed' ? 'Premium has ended' : 'Free plan'}
      subtitle={
        status === 'lapsed'
          ? 'Your entries are kept. Renew to use them.'
          : 'See Premium or restore a purchase'
      }
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}
