import { useNavigation } from '@react-navigation/native';

import { Badge, Icon, ListGroup, ListRow, SectionHeader } from '@/components/ui';
import { usePremiumStatus } from '@/store/entitlement';

const TRACKERS = [
  {
    icon: 'calendar-outline',
    tone: 'accent',
    title: 'Pay period tracker',
    subtitle: 'The period number and day',
  },
  {
    icon: 'timer-outline',
    tone: 'success',
    title: 'Step countdown',
    subtitle: 'Days to go, and the raise in dollars',
  },
  {
    icon: 'sunny-outline',
    tone: 'violet',
    title: 'Leave balances',
    subtitle: 'Annual and sick, with use-or-lose',
  },
] as const;

export function LockedTrackers() {
  const navigation = useNavigation();
  const hasLapsed = usePremiumStatus() === 'lapsed';
  return (
    <>
      <SectionHeader
        title={hasLapsed ? 'Premium has ended. Your entries are kept.' : 'Countdowns and trackers'}
        trailing={!hasLapsed && <Badge label="Premium" tone="violet" icon="sparkles" />}
      />
      <ListGroup>
        {TRACKERS.map((tracker) => (
          <ListRow
            key={tracker.title}
            {...tracker}
            accessibilityLabel={`${tracker.title}, locked. ${tracker.subtitle}`}
            hasChevron={false}
            trailing={<Icon name="lock-closed" size={16} color="textMuted" />}
            onPress={() => navigation.navigate('Paywall')}
          />
        ))}
      </ListGroup>
    </>
  );
}
